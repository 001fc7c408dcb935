import { useRef } from 'react';

/**
 * Scrolls a virtualized list to its real end. The list grows as it renders the rows on the way, so
 * it is kept at the end until the technician drags it.
 * @returns {{ listProps: object, scrollToEnd: () => void, scrollToTop: () => void }}
 */
export function useScrollToEnd() {
  const listRef = useRef(null);
  const contentHeightRef = useRef(0);
  const isKeptAtEndRef = useRef(false);

  const scrollToEnd = () => {
    isKeptAtEndRef.current = true;
    listRef.current?.scrollToOffset({ offset: contentHeightRef.current });
  };

  const scrollToTop = () => {
    isKeptAtEndRef.current = false;
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  const listProps = {
    ref: listRef,
    onContentSizeChange(_width, height) {
      contentHeightRef.current = height;
      if (isKeptAtEndRef.current) scrollToEnd();
    },
    onScrollBeginDrag() {
      isKeptAtEndRef.current = false;
    },
  };
  return { listProps, scrollToEnd, scrollToTop };
}
