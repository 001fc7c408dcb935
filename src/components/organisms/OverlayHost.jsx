import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayContext } from '@context/OverlayContext';
import { useTapGuard } from '@context/TapGuardContext';

/**
 * Renders each `Overlay` above its children, and hides them from screen readers while one is open.
 * Paper's modal does not: Android has no modal views, and iOS hides only a modal view's siblings.
 */
const OverlayHost = ({ children }) => {
  const [openIds, setOpenIds] = useState([]);
  const overlays = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  const { guardLastTouch } = useTapGuard();

  useLayoutEffect(guardLastTouch, [guardLastTouch, openIds]);

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={openIds.length > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  );
};

export default OverlayHost;
