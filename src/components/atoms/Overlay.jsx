import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { OverlayContext } from '@context/OverlayContext';
import { useAnnouncement } from '@hooks/useAnnouncement';

/**
 * The base of sheets, dialogs and viewers. Opening it closes the keyboard and announces `title`;
 * Android's back button, the backdrop and leaving the screen call `onDismiss`. Render it only while
 * it is open.
 */
const Overlay = ({ title, onDismiss, style, contentContainerStyle, children }) => {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const id = useId();
  const { openIds, setOpenIds } = useContext(OverlayContext);
  const isCovered = openIds.slice(0, -1).includes(id);
  useAnnouncement(title);

  // A layout effect runs before the portal mounts its content, so `autoFocus` there still works.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [id, setOpenIds]);

  // Dismisses on blur, because the portal renders above every screen, including the next one.
  useEffect(() => navigation.addListener('blur', onDismiss), [navigation, onDismiss]);

  return (
    <Portal>
      <View collapsable={false} aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t('dismiss')}
          style={style}
          contentContainerStyle={contentContainerStyle}
        >
          {children}
        </Modal>
      </View>
    </Portal>
  );
};

export default Overlay;
