import { createSlice } from '@reduxjs/toolkit';

const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system', language: null, temperatureUnit: null },
  reducers: {
    preferencesChanged: (preferences, { payload }) => ({ ...preferences, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
export default preferencesSlice.reducer;
