import { getMediaKey } from '@domain/media-key.js';
import { upgradeBundle } from '@repositories/storage/migration.js';
import { writeSession } from '@repositories/storage/settings.js';
import { createOfflineError } from '@services/api/errors.js';

import { createBundleWrites } from './apiWrites.js';
import { createClientError } from './bundleEdits.js';
import { SAMPLE_PICTURE, SAMPLE_SIGNATURE } from './images.js';
import { createQuestionCalls } from './questions.js';

export { createClientError };

export const FAKE_TECHNICIAN = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Dana Whitfield',
  email: 'dana@example.com',
  role: 'technician',
  orgId: '00000000-0000-4000-8000-000000000002',
};

const copyJson = (value) => JSON.parse(JSON.stringify(value ?? null));
const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value)]));

/** Stores a session, so that the next `launchApp` starts signed in. */
export function storeFakeSession({ keyValueStorage }, technician = FAKE_TECHNICIAN) {
  return writeSession(keyValueStorage, { technician });
}

/**
 * Creates an API client with canned responses. It remembers writes, so that a pull returns them.
 * Assign to any method to override it.
 * @param {object} options
 * @param {object} options.adapters while its `connectivity` is offline, so is the fake
 * @param {string[]} [options.rejectedSerials] the serials that commissioning rejects
 * @param {(key: string) => string} [options.getGuideImageBase64]
 * @param {(remoteKey: string) => string} [options.getMediaUri] returns a `data:` URI
 */
export function createFakeApi({
  adapters: { connectivity, files, clock },
  technician = FAKE_TECHNICIAN,
  bundles = [],
  guide = null,
  questions = [],
  rejectedSerials = [],
  getGuideImageBase64 = () => SAMPLE_SIGNATURE.base64Png,
  getMediaUri = () => SAMPLE_PICTURE.uri,
}) {
  const server = copyJson({ bundles: bundles.map(upgradeBundle), guide, questions });
  const expiryListeners = new Set();
  const getNow = () => new Date(clock.now()).toISOString();
  const getGuideVersion = () => server.guide?.version ?? null;

  function findBundle(installId) {
    const bundle = server.bundles.find(({ install }) => install.id === installId);
    if (bundle) return bundle;
    throw createClientError(404, 'install_not_found', 'This install isn’t assigned to you.');
  }

  /** Lets `changeBundle` change the server's copy in place, as a new revision. */
  function updateBundle(installId, changeBundle) {
    const bundle = findBundle(installId);
    bundle.install.revision += 1;
    changeBundle(bundle);
  }

  const createWrite = (write) => (request) => {
    const bundle = findBundle(request.installId);
    return { ...write(bundle, request), revision: bundle.install.revision };
  };

  const calls = {
    ...mapValues(createBundleWrites({ rejectedSerials, getNow }), createWrite),
    createSession: () => technician,
    getTechnician: () => technician,
    getInstalls: () => ({
      installs: server.bundles.map(({ install }) => install),
      guideVersion: getGuideVersion(),
    }),
    getBundle: (installId) => ({ ...findBundle(installId), guideVersion: getGuideVersion() }),
    getInstallStatus: (installId) => findBundle(installId).install,
    getCheckIns(installId) {
      const boundIds = findBundle(installId).devices.map((device) => device.platformDeviceId);
      const isBound = ({ platformDeviceId }) => boundIds.includes(platformDeviceId);
      return {
        isConnected: Boolean(server.checkIns),
        checkedAt: getNow(),
        checkIns: server.checkIns?.filter(isBound) ?? [],
      };
    },
    getGuide() {
      if (server.guide) return server.guide;
      throw createClientError(
        404,
        'guide_not_found',
        'The install guide hasn’t been published yet.',
      );
    },
    downloadGuideImage: ({ key, path }) => files.writeBase64(path, getGuideImageBase64(key)),
    downloadMedia: ({ installId, mediaId, path }) =>
      files.importFile(getMediaUri(getMediaKey(installId, mediaId)), path),
    ...createQuestionCalls({ server, technician, findBundle, getNow }),
  };

  const requireConnection = (call) => async (request) => {
    if (!(await connectivity.checkIsOnline())) throw createOfflineError();
    return copyJson(await call(request));
  };

  return {
    ...mapValues(calls, requireConnection),
    withTemplateVersion() {
      return this;
    },
    checkHealth: () => connectivity.checkIsOnline(),
    getAuthorizationUrl: () => 'https://lineset.example/auth/authorize',
    getAccessToken: async () => 'fake-access-token',
    getMediaSource: async (remoteKey) => ({ uri: getMediaUri(remoteKey) }),
    endSession: async () => {},
    subscribeToSessionExpiry(listener) {
      expiryListeners.add(listener);
      return () => expiryListeners.delete(listener);
    },

    // The real client has none of these. They let a test act as the office.
    server,
    updateBundle,
    expireSession: () => expiryListeners.forEach((listener) => listener()),
  };
}
