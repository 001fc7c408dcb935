import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSendFailureText } from '@hooks/useSendFailureText';
import { selectInstall } from '@store/selectors';

/** Returns why a queued question or message is not being sent, or null while nothing has failed. */
export function useQuestionFailureText({ id, installId, status, messages }) {
  const isOwnItem = ({ payload }) => payload.id === id || payload.questionId === id;
  const failureText = useSendFailureText(installId, isOwnItem);
  const isQueued = status === 'pending_send' || messages.some(({ isUnsent }) => isUnsent);
  return isQueued ? failureText : null;
}

/** Returns what happens next to a question that waits, or null when it has a reply or is closed. */
export function useStatusHint(question) {
  const { t } = useTranslation('questions');
  const failureText = useQuestionFailureText(question);
  const { installId, status, closedAt } = question;
  const isReassigned = useSelector((state) => selectInstall(state, installId)?.isReassigned);
  if (closedAt || status === 'replied') return null;
  if (isReassigned && status === 'open') return t('survey:readOnly.reassigned');
  return failureText ?? t(`statusHint.${status}`);
}
