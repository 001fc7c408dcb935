import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSyncConditionText } from '@hooks/useSyncConditionText';
import { selectSyncStatus } from '@store/selectors';

/** Returns why a queued question or message is not being sent, or null while nothing has failed. */
export function useSendFailureText({ installId, status }) {
  const getConditionText = useSyncConditionText();
  const [condition] = useSelector((state) => selectSyncStatus(state, installId)).conditions;
  if (status !== 'pending_send' || !condition?.error) return null;
  const { title, message } = getConditionText(condition);
  return `${title} ${message}`;
}

/** Returns what happens next to a question that waits, or null when it has a reply or is closed. */
export function useStatusHint(question) {
  const { t } = useTranslation('questions');
  const failureText = useSendFailureText(question);
  const { status, closedAt } = question;
  if (closedAt || status === 'replied') return null;
  return failureText ?? t(`statusHint.${status}`);
}
