import { createStore } from '@store/index.js';
import { downloadInstall, launchApp, refreshAll } from '@store/thunks/index.js';

import { createFakeAdapters } from './adapters.js';
import { createFakeApi, storeFakeSession } from './api.js';
import { createFakeSocket } from './socket.js';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const EMPTY_GUIDE = { version: 1, sections: [], images: [] };

/**
 * Launches the real store over fakes. Other options go to `createFakeApi`.
 * @param {object} [options]
 * @param {object[]} [options.bundles] the technician's installs on the fake server
 * @param {boolean} [options.isDownloaded] whether they start ready offline
 * @param {object} [options.adapters] replacements for individual fake adapters
 * @param {object} [options.apiOverrides] replacements for individual API methods
 */
export async function launchFakeApp({
  bundles = [],
  guide = EMPTY_GUIDE,
  isSignedIn = true,
  isDownloaded = true,
  adapters: adapterOverrides,
  apiOverrides,
  ...apiOptions
} = {}) {
  const adapters = createFakeAdapters(adapterOverrides);
  const api = { ...createFakeApi({ adapters, bundles, guide, ...apiOptions }), ...apiOverrides };
  const socket = createFakeSocket();
  if (isSignedIn) await storeFakeSession(adapters, apiOptions.technician);

  const store = createStore({ api, socket, ...adapters });
  // The list is pulled a week earlier, when no sample install is due and downloads by itself.
  const listAgeMs = isDownloaded ? 0 : WEEK_MS;
  adapters.clock.shiftWallClock(-listAgeMs);
  await store.dispatch(launchApp());
  // An overridden `getInstalls` may never settle.
  if (isSignedIn && !apiOverrides?.getInstalls) await store.dispatch(refreshAll());
  adapters.clock.shiftWallClock(listAgeMs);
  for (const { install } of isSignedIn && isDownloaded ? bundles : []) {
    await store.dispatch(downloadInstall({ installId: install.id }));
  }
  return { store, adapters, api, socket };
}

/**
 * Returns the navigation state in which `routes` are stacked on Sites.
 * @param {{ name: string, params?: object }[]} routes
 */
export function createNavigationState(routes) {
  return { index: routes.length, routes: [{ name: 'Main' }, ...routes] };
}
