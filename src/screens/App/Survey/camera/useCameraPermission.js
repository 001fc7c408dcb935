import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAdapters } from '@context/AdaptersContext';

/**
 * Reads the camera permission on focus, and again when the app returns from the system settings.
 * @returns {{ permission: 'granted' | 'denied' | 'undetermined' | null,
 *   requestPermission: () => Promise<void> }} `permission` is `null` until it is read
 */
export function useCameraPermission() {
  const { camera, appLifecycle } = useAdapters();
  const [permission, setPermission] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => camera.getPermission().then(setPermission);
      readPermission();
      return appLifecycle.subscribe((isActive) => isActive && readPermission());
    }, [camera, appLifecycle]),
  );

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
