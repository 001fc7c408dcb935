import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAction } from '@hooks/useAction';
import { markReplyRead } from '@store/thunks';

/** Marks a conversation's latest reply read while its screen is focused. */
export function useMarkReplyRead({ id, isUnread, repliedAt }) {
  const runAction = useAction();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && isUnread) runAction(markReplyRead({ questionId: id, repliedAt }));
  }, [isFocused, isUnread, id, repliedAt, runAction]);
}
