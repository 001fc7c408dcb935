import { selectSendFailure } from '@store/selectors';

import { useDeepSelector } from './useDeepSelector';
import { useSyncConditionText } from './useSyncConditionText';

/** Returns why the outbox items that match `isOwnItem` are not being sent, or null if nothing failed. */
export function useSendFailureText(installId, isOwnItem) {
  const getConditionText = useSyncConditionText();
  const condition = useDeepSelector((state) => selectSendFailure(state, installId, isOwnItem));
  if (!condition) return null;
  const { title, message } = getConditionText(condition);
  return `${title} ${message}`;
}
