import { useRef } from 'react';

/**
 * Returns ScrollView props that scroll to the end once, when content is added while `shouldReveal`
 * is true. Later growth, as from typing, leaves the position alone.
 */
export function useRevealEnd(shouldReveal) {
  const ref = useRef(null);
  const isRevealedRef = useRef(false);

  const onContentSizeChange = () => {
    if (shouldReveal && !isRevealedRef.current) ref.current.scrollToEnd();
    isRevealedRef.current = shouldReveal;
  };
  return { ref, onContentSizeChange };
}
