import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '@components/atoms/Button';
import ConfirmDialog from '@components/molecules/ConfirmDialog';
import Notice from '@components/molecules/Notice';
import { useAction } from '@hooks/useAction';
import { needsAttention, useSyncConditionText } from '@hooks/useSyncConditionText';
import { selectHasDraftText, selectKeptQuestionCount, selectSyncStatus } from '@store/selectors';
import { signOut } from '@store/thunks';

import DiscardAllButton from './DiscardAllButton';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const runAction = useAction();
  const getConditionText = useSyncConditionText();
  const { unsentCount, conditions } = useSelector((state) => selectSyncStatus(state));
  const keptQuestionCount = useSelector(selectKeptQuestionCount);
  const hasDraftText = useSelector(selectHasDraftText);
  const isSendingByItself = unsentCount > 0 && !needsAttention(conditions[0]);
  const rejectedCount = conditions.find(({ type }) => type === 'rejected')?.count;
  const notices = conditions
    .filter(needsAttention)
    .map((condition) => <Notice key={condition.type} {...getConditionText(condition)} />);

  const handleViewItems = () => {
    onClose();
    navigation.navigate('Outbox');
  };
  const handleViewSites = () => {
    onClose();
    navigation.navigate('Main', { screen: 'Sites' }, { pop: true });
  };
  const handleSignOut = () => {
    onClose();
    runAction(signOut());
  };

  const missing = conditions.find(({ type }) => type === 'missing');
  if (missing) {
    const { title, message } = getConditionText(missing);
    return (
      <ConfirmDialog
        isVisible
        title={title}
        message={message}
        confirmLabel={t('records:missing.showSites')}
        cancelLabel={t('common:close')}
        onConfirm={handleViewSites}
        onCancel={onClose}
      />
    );
  }
  return unsentCount > 0 ? (
    <ConfirmDialog
      isVisible
      title={t('signOutBlocked.title')}
      message={
        isSendingByItself
          ? t('signOutBlocked.message', { count: unsentCount })
          : t('syncStatus:unsentCount', { count: unsentCount })
      }
      confirmLabel={t('signOutBlocked.action')}
      cancelLabel={t('common:close')}
      onConfirm={handleViewItems}
      onCancel={onClose}
    >
      {notices}
      {rejectedCount && <DiscardAllButton count={rejectedCount} />}
    </ConfirmDialog>
  ) : (
    <ConfirmDialog
      isVisible
      title={t('signOutConfirm.title')}
      message={
        conditions.length + keptQuestionCount > 0 || hasDraftText
          ? t('syncStatus:signOutAnyway')
          : t('signOutConfirm.message')
      }
      confirmLabel={t('signOut')}
      onConfirm={handleSignOut}
      onCancel={onClose}
    >
      {notices}
      {keptQuestionCount > 0 && (
        <Notice
          tone="warning"
          message={t('questions:signOutWarning', { count: keptQuestionCount })}
        />
      )}
      {hasDraftText && <Notice tone="warning" message={t('questions:signOutDraftWarning')} />}
    </ConfirmDialog>
  );
};

/** Confirms before signing out. Sign-out is blocked while the phone has the only copy of any work. */
const SignOutButton = ({ style }) => {
  const { t } = useTranslation('auth');
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        variant="outlined"
        icon={faArrowRightFromBracket}
        label={t('signOut')}
        onPress={() => setIsDialogOpen(true)}
        style={style}
      />
      {isDialogOpen && <SignOutDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
};

export default SignOutButton;
