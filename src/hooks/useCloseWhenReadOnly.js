import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Closes a screen whose input can no longer be saved. The screen below it says why.
 * @param {() => void} allowExit from `useDiscardGuard`
 */
export function useCloseWhenReadOnly(isEditable, allowExit) {
  const navigation = useNavigation();
  const shouldClose = useIsFocused() && !isEditable;
  const closeScreen = useEffectEvent(() => {
    allowExit();
    navigation.goBack();
  });

  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose]);
}
