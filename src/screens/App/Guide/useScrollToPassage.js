import { useEffect, useRef, useState } from 'react';

/** The share of the viewport that shows the text before the passage. */
const PRECEDING_CONTENT_RATIO = 0.25;

/**
 * Scrolls a direct child of a ScrollView into view. One that is already in view stays where it is,
 * which keeps the section's title and safety callout on screen.
 */
export function useScrollToPassage() {
  const scrollViewRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [passageLayout, setPassageLayout] = useState({ y: 0, height: 0 });
  const { y, height } = passageLayout;
  const isBelowViewport = viewportHeight > 0 && y + height > viewportHeight;
  const offset = isBelowViewport ? y - viewportHeight * PRECEDING_CONTENT_RATIO : 0;

  useEffect(() => {
    if (offset > 0) scrollViewRef.current.scrollTo({ y: offset });
  }, [offset]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    },
    onPassageLayout: ({ nativeEvent }) => setPassageLayout(nativeEvent.layout),
  };
}
