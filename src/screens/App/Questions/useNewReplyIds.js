import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAction } from '@hooks/useAction';
import { markRepliesRead } from '@store/thunks';

/**
 * Marks replies read while the screen is focused, and returns the ids of the questions whose reply
 * was unread during this visit, so that they stay marked as new until the technician leaves.
 */
export function useNewReplyIds(questions, installId) {
  const runAction = useAction();
  const isFocused = useIsFocused();
  const [newReplyIds, setNewReplyIds] = useState([]);
  const unreadIds = questions.filter(({ isUnread }) => isUnread).map(({ id }) => id);
  const unreadCount = unreadIds.length;

  const addedIds = unreadIds.filter((id) => !newReplyIds.includes(id));
  if (isFocused && addedIds.length > 0) setNewReplyIds([...newReplyIds, ...addedIds]);
  if (!isFocused && newReplyIds.length > 0) setNewReplyIds([]);

  useEffect(() => {
    if (isFocused && unreadCount > 0) runAction(markRepliesRead({ installId }));
  }, [isFocused, unreadCount, installId, runAction]);

  return newReplyIds;
}
