import { createSlice } from '@reduxjs/toolkit';

/** The phone's own settings, as they were at launch. */
const systemSlice = createSlice({
  name: 'system',
  initialState: { languageCode: null },
  reducers: {},
});

export default systemSlice.reducer;
