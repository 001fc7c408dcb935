import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useAdapters } from '@context/AdaptersContext';
import { isInstallApproved } from '@domain/install-status';
import { selectHasSyncConditions, selectIsOnline, selectNotices } from '@store/selectors';
import { dismissNotice } from '@store/thunks';
import { showToast } from '@utils/toast';

import { describeNotice } from './describeNotice';
import { isNoticeOnScreen } from './isNoticeOnScreen';

function useNoticeToasts() {
  const { t } = useTranslation('common');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const notice = useSelector((state) => selectNotices(state)[0]);

  const presentNotice = useEffectEvent(() => {
    if (notice.type === 'device_commissioned') haptics.notifySuccess();
    if (notice.type === 'commission_failed') haptics.notifyError();
    if (notice.type === 'flag_added') haptics.notifyError();
    if (notice.type === 'status_changed') {
      if (isInstallApproved(notice.status)) haptics.notifySuccess();
      else haptics.notifyError();
    }
    const toast = describeNotice(notice, store.getState(), t);
    if (toast && isNoticeOnScreen(notice, navigation.getCurrentRoute())) {
      AccessibilityInfo.announceForAccessibility(toast.message);
    } else if (toast) {
      const { action, ...content } = toast;
      showToast({ ...content, onPress: action && (() => navigation.dispatch(action)) });
    }
    dispatch(dismissNotice(notice.id));
  });

  useEffect(() => {
    if (notice) presentNotice();
  }, [notice]);
}

/** Announces connectivity changes, and that the items queued offline have been sent. */
function useSyncAnnouncements() {
  const { t } = useTranslation('common');
  const isOnline = useSelector(selectIsOnline);
  const hasUnsentItems = useSelector(selectHasSyncConditions);
  const previousIsOnline = useRef(isOnline);
  const hasOfflineBacklog = useRef(false);

  useEffect(() => {
    if (isOnline !== previousIsOnline.current) {
      AccessibilityInfo.announceForAccessibility(isOnline ? t('online') : t('offline'));
    } else if (isOnline && hasOfflineBacklog.current && !hasUnsentItems) {
      AccessibilityInfo.announceForAccessibility(t('allSent'));
    }
    previousIsOnline.current = isOnline;
    hasOfflineBacklog.current = hasUnsentItems && (hasOfflineBacklog.current || !isOnline);
  }, [isOnline, hasUnsentItems, t]);
}

/** Presents sync notices as toasts, haptics and announcements. It renders nothing. */
const SyncFeedback = () => {
  useNoticeToasts();
  useSyncAnnouncements();
  return null;
};

export default SyncFeedback;
