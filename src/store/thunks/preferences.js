import { measureAccountFiles } from '@repositories/storage/mediaFiles.js';
import { writePreferences } from '@repositories/storage/settings.js';
import { putValue } from '@repositories/storage/tables.js';

import { preferencesChanged } from '../slices/preferencesSlice.js';
import { createAccountThunk } from './accountThunk.js';

/** @param {{ name: 'theme' | 'language' | 'temperatureUnit', value: string | null }} preference */
export const setPreference =
  ({ name, value }) =>
  async (dispatch, getState, { keyValueStorage }) => {
    await writePreferences(keyValueStorage, { ...getState().preferences, [name]: value });
    dispatch(preferencesChanged({ [name]: value }));
  };

/** Resolves to `{ photoBytes, guideBytes, totalBytes }`. */
export const measureStorage = createAccountThunk(({ account }) => measureAccountFiles(account));

/** Takes `{ installId, deviceId, stepId }`, or null when the technician leaves the survey. */
export const rememberOpenStep = createAccountThunk(({ account }, openStep) =>
  account.database.update(() => [putValue('openStep', openStep)]),
);
