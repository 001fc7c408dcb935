import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the technician leaves a screen that has unsaved input.
 * @returns {{ allowExit: () => void, askBeforeExit: (navigate: () => void) => void,
 *   dialogProps: object }} `allowExit` precedes the navigation after a save. `askBeforeExit` is for
 *   an exit that keeps the route, which is not detected. `dialogProps` is for a ConfirmDialog.
 */
export function useDiscardGuard(hasUnsavedInput, onDiscard) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedExit, setBlockedExit] = useState(null);

  const askBeforeExit = (navigate) => setBlockedExit({ navigate });

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else askBeforeExit(() => navigation.dispatch(action));
  });

  const allowExit = () => {
    isExitAllowedRef.current = true;
  };

  const dialogProps = {
    isVisible: blockedExit !== null,
    isDestructive: true,
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    onConfirm: () => {
      onDiscard?.();
      allowExit();
      blockedExit.navigate();
    },
    onCancel: () => setBlockedExit(null),
  };
  return { allowExit, askBeforeExit, dialogProps };
}
