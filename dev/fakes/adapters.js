import { createManualClock } from './clock.js';
import { createFakeFiles } from './files.js';
import { createFakeKeyValueStorage, createFakeSecureStorage } from './storage.js';
import { createFakeAppLifecycle, createFakeConnectivity } from './subscriptions.js';
import { createFakeTransfer } from './transfer.js';
import { createFakeCamera, createFakeSignaturePad } from './views.js';

const AUTHORIZATION_RESULT = {
  type: 'success',
  code: 'fake-authorization-code',
  codeVerifier: 'fake-code-verifier',
  redirectUri: 'lineset://auth',
};

export function createFakeBrowserSignIn(result = AUTHORIZATION_RESULT) {
  return { authorize: async () => result };
}

export function createFakeHaptics() {
  const events = [];
  const createRecorder = (event) => async () => {
    events.push(event);
  };
  return {
    events,
    notifySuccess: createRecorder('success'),
    notifyError: createRecorder('error'),
    notifySelection: createRecorder('selection'),
  };
}

export function createFakeSystem({ languageCode = 'en', temperatureUnit = '°C' } = {}) {
  const openedTargets = [];
  const sharedTexts = [];
  return {
    openedTargets,
    sharedTexts,
    appVersion: '1.0.0',
    platformName: 'fake',
    getLanguageCode: () => languageCode,
    getTemperatureUnit: () => temperatureUnit,
    getTimeZone: () => 'America/Los_Angeles',
    async openSettings() {
      openedTargets.push('settings');
    },
    async openUrl(url) {
      openedTargets.push(url);
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
    async openMaps(address) {
      openedTargets.push(`maps:${address}`);
    },
    async openDialer(phoneNumber) {
      openedTargets.push(`tel:${phoneNumber}`);
    },
  };
}

/**
 * Creates an in-memory fake of every adapter. Each entry of `overrides` replaces one adapter.
 * @param {object} [overrides]
 */
export function createFakeAdapters(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    files,
    secureStorage: createFakeSecureStorage(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeAppLifecycle(),
    transfer: createFakeTransfer({ files }),
    browserSignIn: createFakeBrowserSignIn(),
    camera: createFakeCamera(),
    imageResizer: { resizePhoto: async ({ uri }) => ({ uri }) },
    signaturePad: createFakeSignaturePad(),
    haptics: createFakeHaptics(),
    system: createFakeSystem(),
    clock: createManualClock(),
    createId: () => globalThis.crypto.randomUUID(),
    ...overrides,
  };
}
