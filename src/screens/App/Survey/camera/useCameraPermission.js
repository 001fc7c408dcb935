import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAdapters } from '@context/AdaptersContext';

/** Reads the camera permission on focus, and again when the app returns from the system settings. */
function usePermissionListener(onRead) {
  const { camera, appLifecycle } = useAdapters();

  useFocusEffect(
    useCallback(() => {
      const readPermission = () => camera.getPermission().then(onRead);
      readPermission();
      return appLifecycle.subscribe((isActive) => isActive && readPermission());
    }, [camera, appLifecycle, onRead]),
  );
}

/**
 * @returns {{ permission: 'granted' | 'denied' | 'undetermined' | null,
 *   requestPermission: () => Promise<void> }} `permission` is `null` until it is read
 */
export function useCameraPermission() {
  const { camera } = useAdapters();
  const [permission, setPermission] = useState(null);
  usePermissionListener(setPermission);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}

/** Is false until a denial is read, so any other permission causes no second render. */
export function useIsCameraDenied() {
  const [isDenied, setIsDenied] = useState(false);
  usePermissionListener(useCallback((permission) => setIsDenied(permission === 'denied'), []));
  return isDenied;
}
