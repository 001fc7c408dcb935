import { configureStore } from '@reduxjs/toolkit';

import { createDiagnosticLog } from './diagnosticLog.js';
import activity from './slices/activitySlice.js';
import preferences from './slices/preferencesSlice.js';
import session from './slices/sessionSlice.js';
import system from './slices/systemSlice.js';
import tables from './slices/tablesSlice.js';

/**
 * Creates the app's store. Dispatch `launchApp()` to load the stored data and start syncing.
 * @param {object} dependencies the API client, the socket client and the adapters
 */
export function createStore(dependencies) {
  /** What the thunks keep between calls: the launch in progress, and the open account. */
  const runtime = { launch: null, openAccount: null };
  const diagnosticLog = createDiagnosticLog(dependencies.clock);

  return configureStore({
    reducer: { session, preferences, system, tables, activity },
    preloadedState: { system: { languageCode: dependencies.system.getLanguageCode() } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...dependencies, runtime, diagnosticLog } },
        // Both checks walk every downloaded bundle on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(diagnosticLog.middleware),
  });
}
