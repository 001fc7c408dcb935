import { createAction } from '@reduxjs/toolkit';

import { activityActions } from './slices/activitySlice.js';
import { loadFailed, sessionEnded, sessionStarted } from './slices/sessionSlice.js';
import { rowsChanged } from './slices/tablesSlice.js';

// The technician shares this log, so it must contain no token and no answer. Each event lists its
// fields by name. Only a storage error gives its message: others can quote a serial or a note.

const MAX_EVENT_COUNT = 200;
const STACK_FRAME_COUNT = 5;

export const renderFailed = createAction('diagnostics/renderFailed', (error) => ({
  payload: {
    name: error.name,
    frames: (error.stack ?? '').replace(error.message, '').split('\n').slice(1),
  },
}));

function describeFailedItems(changes) {
  const items = changes
    .filter(({ table, row, isRemoval }) => table === 'outbox' && !isRemoval && row.lastError)
    .map(({ row }) => row);
  if (items.length === 0) return null;
  const [{ installId, kind, attempts, lastError }] = items;
  return `send failed: ${items.length} × ${kind}, install ${installId}, attempt ${attempts}, ${lastError.code}`;
}

/** By action type. Each function takes the payload, and returns a line or null. */
const EVENT_FORMATTERS = {
  [loadFailed.type]: ({ code, message }) => `load failed: ${code}, ${message}`,
  [renderFailed.type]: ({ name, frames }) =>
    [`render failed: ${name}`, ...frames.slice(0, STACK_FRAME_COUNT)].join('\n'),
  [sessionStarted.type]: () => 'session started',
  [sessionEnded.type]: () => 'session ended',
  [activityActions.connectionChanged.type]: (isOnline) => (isOnline ? 'online' : 'offline'),
  [activityActions.pullFailed.type]: ({ code }) => `pull failed: ${code}`,
  [activityActions.downloadFailed.type]: ({ id, error }) => `download failed: ${id}, ${error.code}`,
  [activityActions.noticeAdded.type]: ({ type }) => `notice: ${type}`,
  [rowsChanged.type]: describeFailedItems,
};

/** Creates the list of this launch's latest events, and the middleware that fills it. */
export function createDiagnosticLog(clock) {
  let events = [];
  return {
    getEvents: () => events,

    middleware: () => (next) => (action) => {
      const text = EVENT_FORMATTERS[action.type]?.(action.payload);
      if (text) {
        const event = `${new Date(clock.now()).toISOString()} ${text}`;
        events = [...events, event].slice(-MAX_EVENT_COUNT);
      }
      return next(action);
    },
  };
}
