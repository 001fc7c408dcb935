import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { findActiveIncident } from '@domain/incidents.js';
import { isInstallOpen } from '@domain/install-status.js';
import { isSubmitOutdated } from '@domain/submit.js';
import { canEditInstall } from '@repositories/readModels/localEvaluation.js';
import { getDeviceViews } from '@repositories/readModels/localView.js';
import { listMissingImages } from '@repositories/readModels/missingImages.js';
import { findSubmitRecord } from '@repositories/storage/records.js';
import {
  EMPTY_ARRAY,
  getBundle,
  getGuide,
  getOutboxItems,
  getValue,
} from '@repositories/storage/tables.js';

import { selectInstallDownload } from './app.js';

/**
 * An install as the screens show it: the server's summary, with these fields.
 * @typedef {object} InstallView
 * @property {boolean} offlineReady
 * @property {string | null} lastSyncedAt
 * @property {{ state: 'idle' | 'downloading' | 'failed', progress: number, error: object | null }} download
 * @property {boolean} isReassigned
 * @property {boolean} isMissing the server no longer has it, so this phone's copy is the only one
 * @property {{ itemCount: number, missingImageCount: number } | null} resend
 * @property {boolean} isOpen the technician may edit something
 * @property {{ state: 'none' | 'queued' | 'sending', canCancel: boolean, error: object | null }} submit
 */

/** A queued submit is `none` once another phone has submitted the install. */
function selectSubmitState({ tables, activity }, installId) {
  const record = findSubmitRecord(tables, installId);
  if (!record || !isInstallOpen(tables.installs[installId].summary.status)) return 'none';
  return record.itemId in activity.sendProgress ? 'sending' : 'queued';
}

/**
 * Returns the error of the last submit, until the install is submitted or reviewed another way.
 * `isCauseKnown` is false until a pull has brought the server's reason to the phone.
 */
function getSubmitError({ submitError, summary, bundlePath }) {
  if (!submitError || !isInstallOpen(summary.status)) return null;
  if (isSubmitOutdated(summary, submitError.reviewedAt)) return null;
  return { ...submitError, isCauseKnown: submitError.staleBundlePath !== bundlePath };
}

function selectIsOfflineReady({ tables }, installId) {
  const bundle = getBundle(tables, installId);
  return bundle !== null && (bundle.guideVersion === null || getGuide(tables) !== null);
}

const selectListedInstall = createSelector(
  [
    ({ tables }, installId) => tables.installs[installId],
    ({ tables }, installId) => findSubmitRecord(tables, installId),
    ({ tables }, installId) => canEditInstall(tables, installId),
    selectSubmitState,
    selectIsOfflineReady,
    selectInstallDownload,
  ],
  (install, submitRecord, isOpen, submitState, offlineReady, download) => ({
    ...install.summary,
    offlineReady,
    lastSyncedAt: install.lastSyncedAt,
    download,
    isReassigned: !install.isListed && (install.unlisting?.reason ?? 'reassigned') === 'reassigned',
    isMissing: install.unlisting?.reason === 'missing',
    resend: install.resend,
    isOpen,
    submit: {
      state: submitState,
      canCancel: submitRecord?.isStarted === false,
      error: submitRecord ? null : getSubmitError(install),
    },
  }),
);

/** Leaves out the devices that are not installed, as the server's `deviceCount` does. */
const selectDeviceCount = ({ tables }, installId) =>
  getDeviceViews(tables, installId)?.filter(
    ({ incidents }) => !findActiveIncident(incidents, 'not_installed'),
  ).length;

const selectInstallView = createSelector(
  [selectListedInstall, selectDeviceCount],
  (install, deviceCount) => ({
    ...install,
    deviceCount: deviceCount ?? install.deviceCount,
  }),
);

/** @returns {InstallView | undefined} */
export function selectInstall(state, installId) {
  return state.tables.installs[installId] && selectInstallView(state, installId);
}

/** @typedef {Omit<InstallView, 'lastSyncedAt' | 'download'>} InstallDetails */

/** Every pull changes these fields, and whole screens need not render for them. */
const omitPullFields = weakMapMemoize(
  ({ revision, revisionToken, lastSyncedAt, download, ...details }) => details,
);

/** @returns {InstallDetails | undefined} */
export function selectInstallDetails(state, installId) {
  const install = selectInstall(state, installId);
  return install && omitPullFields(install);
}

const getSortKey = ({ summary }) => summary.scheduledDate + summary.id;

/**
 * `deviceCount` is the server's, so that listing the installs at launch reads none of their devices.
 * @returns {InstallDetails[]} in scheduled order
 */
export const selectInstalls = createSelector(
  [({ tables }) => tables, ({ activity }) => activity],
  (tables, activity) =>
    Object.values(tables.installs)
      .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1))
      .map(({ id }) => omitPullFields(selectListedInstall({ tables, activity }, id))),
);

/** @returns {'loading' | 'failed' | 'loaded'} `loaded` once any list has been stored */
export function selectSiteListState({ tables, activity }) {
  if (getValue(tables, 'hasInstallList')) return 'loaded';
  return activity.pullError || !activity.isOnline ? 'failed' : 'loading';
}

/** Returns why the latest pull failed, or null. The offline banner covers a lost connection. */
export function selectPullError({ activity }) {
  return activity.isOnline ? activity.pullError : null;
}

/** It changes with each upload, so it is kept out of `selectInstall`, which whole screens select. */
export function selectInstallUnsentCount({ tables }, installId) {
  return getOutboxItems(tables, installId).length;
}

export function selectMissingImageCount({ tables }, installId) {
  return listMissingImages(tables, installId).length;
}

export function selectHistory({ tables }, installId) {
  return getBundle(tables, installId)?.history ?? EMPTY_ARRAY;
}
