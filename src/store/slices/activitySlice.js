import { createSlice, nanoid } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice.js';

const initialState = {
  isOnline: true,
  /** Why the latest pull failed, or null. */
  pullError: null,
  /** The share of each in-flight item that has been sent, from 0 to 1, by item id. */
  sendProgress: {},
  /** Running and failed downloads, by install id or `GUIDE_DOWNLOAD_ID`. */
  downloads: {},
  notices: [],
};

/** Transient sync state, which is not persisted. */
const activitySlice = createSlice({
  name: 'activity',
  initialState,
  reducers: {
    connectionChanged(activity, { payload: isOnline }) {
      activity.isOnline = isOnline;
      if (isOnline) activity.pullError = null;
    },
    pullSucceeded(activity) {
      activity.pullError = null;
    },
    pullFailed(activity, { payload: error }) {
      activity.pullError = error;
    },

    itemsStarted(activity, { payload: itemIds }) {
      for (const itemId of itemIds) activity.sendProgress[itemId] = 0;
    },
    uploadProgressed(activity, { payload: { itemId, progress } }) {
      if (itemId in activity.sendProgress) activity.sendProgress[itemId] = progress;
    },
    itemsFinished(activity, { payload: itemIds }) {
      for (const itemId of itemIds) delete activity.sendProgress[itemId];
    },

    downloadProgressed(activity, { payload: { id, progress } }) {
      activity.downloads[id] = { state: 'downloading', progress, error: null };
    },
    downloadFailed(activity, { payload: { id, error } }) {
      activity.downloads[id] = { state: 'failed', progress: 0, error };
    },
    downloadFinished(activity, { payload: id }) {
      delete activity.downloads[id];
    },
    /** A pull has brought these up to date, so an earlier failure no longer applies. */
    downloadsPulled({ downloads }, { payload: ids }) {
      for (const id of ids) if (downloads[id]?.state === 'failed') delete downloads[id];
    },

    noticeAdded: {
      prepare: (notice) => ({ payload: { id: nanoid(), ...notice } }),
      reducer({ notices }, { payload: notice }) {
        const isRepeat =
          notice.type === 'storage_full' && notices.some(({ type }) => type === notice.type);
        if (!isRepeat) notices.push(notice);
      },
    },
    noticeDismissed(activity, { payload: noticeId }) {
      activity.notices = activity.notices.filter(({ id }) => id !== noticeId);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const activityActions = activitySlice.actions;
export default activitySlice.reducer;
