import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { selectSyncStatus } from '@store/selectors';
import { retryOutboxItems } from '@store/thunks';
import { showToast } from '@utils/toast';

import { useErrorMessage } from './useErrorMessage';
import { useSyncConditionText } from './useSyncConditionText';

/**
 * Returns the props of a Retry button. It is busy until the attempts end, and a toast then says
 * how they went.
 * @param {{ installId?: string, itemIds?: string[] }} filter an omitted field matches every item
 */
export function useRetry(filter) {
  const { t } = useTranslation('syncStatus');
  const dispatch = useDispatch();
  const store = useStore();
  const getErrorMessage = useErrorMessage();
  const getConditionText = useSyncConditionText();
  const [isBusy, setIsBusy] = useState(false);

  const describeOutcome = () => {
    const { unsentCount, conditions } = selectSyncStatus(store.getState(), filter.installId);
    // A rejected submit leaves the outbox too.
    const isSent = unsentCount === 0 && !conditions.some(({ rejectedSubmit }) => rejectedSubmit);
    if (isSent) return { tone: 'success', message: t('retrySucceeded') };
    const [condition] = conditions;
    if (condition.type === 'offline') {
      return { tone: 'warning', message: getErrorMessage({ code: 'offline' }) };
    }
    const { tone, title } = getConditionText(condition);
    return { tone, message: title };
  };

  const handleRetry = async () => {
    setIsBusy(true);
    try {
      const { completion } = await dispatch(retryOutboxItems(filter));
      await completion;
      showToast(describeOutcome());
    } catch (error) {
      showToast({ tone: 'error', message: getErrorMessage(error) });
    }
    setIsBusy(false);
  };

  return { isBusy, onPress: handleRetry };
}
