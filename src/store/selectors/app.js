import { weakMapMemoize } from '@reduxjs/toolkit';

import { createCodedError, serializeError } from '@repositories/errors.js';
import { countOutboxItems, getGuide, getValue } from '@repositories/storage/tables.js';
import { GUIDE_DOWNLOAD_ID } from '@sync/guideDownload.js';

const IDLE_DOWNLOAD = { state: 'idle', progress: 0, error: null };
const UNREADABLE_DOWNLOAD = {
  state: 'failed',
  progress: 0,
  error: serializeError(createCodedError('storage_failed', 'The downloaded file is unreadable')),
};

export const selectSession = (state) => state.session;
export const selectPreferences = (state) => state.preferences;
export const selectLanguageCode = (state) =>
  state.preferences.language ?? state.system.languageCode;
export const selectOpenStep = (state) => getValue(state.tables, 'openStep');
export const selectIsOnline = (state) => state.activity.isOnline;
export const selectUnsentCount = (state) => countOutboxItems(state.tables);
export const selectUnreadableRowCount = (state) => Object.keys(state.tables.unreadableRows).length;
export const selectNotices = (state) => state.activity.notices;
export const selectGuide = (state) => getGuide(state.tables);

export const selectGuideSection = (state, sectionId) =>
  selectGuide(state)?.sections.find(({ id }) => id === sectionId);

/** A path whose document did not load at launch shows as a failed download. */
function selectDownload({ activity, tables }, downloadId, documentPath) {
  const isUnreadable = documentPath && !tables.documents[documentPath];
  return activity.downloads[downloadId] ?? (isUnreadable ? UNREADABLE_DOWNLOAD : IDLE_DOWNLOAD);
}

export const selectGuideDownload = (state) =>
  selectDownload(state, GUIDE_DOWNLOAD_ID, getValue(state.tables, 'guidePath'));

const replaceProgress = weakMapMemoize((download, { progress }) => ({ ...download, progress }));

/** The guide's images are most of a first download, so their progress stands for the install's. */
export function selectInstallDownload(state, installId) {
  const download = selectDownload(state, installId, state.tables.installs[installId]?.bundlePath);
  const guideDownload = selectGuideDownload(state);
  const isWaitingForGuide = [download, guideDownload].every((each) => each.state === 'downloading');
  return isWaitingForGuide ? replaceProgress(download, guideDownload) : download;
}
