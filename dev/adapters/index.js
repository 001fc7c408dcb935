import { randomUUID } from 'expo-crypto';

import { appLifecycle } from '@adapters/appLifecycle';
import { createBrowserSignIn } from '@adapters/browserSignIn';
import { writeResizedPhoto } from '@adapters/imageResizer';
import { keyValueStorage } from '@adapters/keyValueStorage';
import { system } from '@adapters/system';

import { createFakeHaptics } from '../fakes/adapters';
import { getControls, previewCommands, subscribeToControl } from '../preview/controls';
import { camera } from './camera';
import { clock } from './clock';
import { files } from './files';
import { signaturePad } from './signaturePad';
import { transfer } from './transfer';

const secureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const getIsOnline = () => navigator.onLine && !getControls().isAirplaneMode;

const connectivity = {
  checkIsOnline: async () => getIsOnline(),
  subscribe(listener) {
    const notifyListener = () => listener(getIsOnline());
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    const unsubscribe = subscribeToControl('isAirplaneMode', notifyListener);
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

// On a phone, a permission changes in Settings, and the app then returns to the foreground.
const previewLifecycle = {
  subscribe(listener) {
    const unsubscribers = [
      appLifecycle.subscribe(listener),
      subscribeToControl('cameraPermission', () => listener(true)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

async function openMaps(address) {
  window.alert(`The phone's maps app opens at ${address}.`);
}

async function openSettings() {
  if (window.confirm('Phone settings: allow Lineset to use the camera?')) {
    previewCommands.setCameraPermission('granted');
  }
}

/** Stands in for the share sheet. */
async function shareText(text) {
  window.open(URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' })));
}

/** Creates the preview's adapters: the phone's own where its library runs in a browser. */
export function createBrowserAdapters() {
  return {
    keyValueStorage,
    files,
    secureStorage,
    connectivity,
    appLifecycle: previewLifecycle,
    transfer,
    browserSignIn: createBrowserSignIn({ redirectUri: `${location.origin}/auth.html` }),
    camera,
    // A browser has no original file to delete.
    imageResizer: { resizePhoto: writeResizedPhoto },
    signaturePad,
    haptics: createFakeHaptics(),
    system: { ...system, openMaps, openSettings, shareText },
    clock,
    createId: randomUUID,
  };
}
