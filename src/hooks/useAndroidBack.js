import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of closing the focused screen. An open sheet still closes first. */
export function useAndroidBack(onBack, isEnabled = true) {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    let subscription;
    // Subscribes in a timeout because the newest listener runs first, and at launch the navigation
    // container subscribes after this effect.
    const timerId = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!navigation.isFocused()) return false;
        handleBack();
        return true;
      });
    });
    return () => {
      clearTimeout(timerId);
      subscription?.remove();
    };
  }, [isEnabled, navigation]);
}
