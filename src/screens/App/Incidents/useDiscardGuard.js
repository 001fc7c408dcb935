import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the technician leaves a form that has unsaved input.
 * @returns {{ allowExit: () => void, dialogProps: object }} call `allowExit` before navigating after
 *   a save; `dialogProps` is for a ConfirmDialog
 */
export function useDiscardGuard(hasUnsavedInput, onDiscard) {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const isExitAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isExitAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const allowExit = () => {
    isExitAllowedRef.current = true;
  };

  const dialogProps = {
    isVisible: blockedAction !== null,
    isDestructive: true,
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    onConfirm: () => {
      onDiscard?.();
      navigation.dispatch(blockedAction);
    },
    onCancel: () => setBlockedAction(null),
  };
  return { allowExit, dialogProps };
}
