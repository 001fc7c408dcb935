import { useEffect, useRef } from 'react';

/** Returns the ref of a ScrollView, which scrolls to `offset` whenever that changes to a number. */
export function useScrollToOffset(offset) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (offset !== null) scrollViewRef.current.scrollTo({ y: offset });
  }, [offset]);
  return scrollViewRef;
}
