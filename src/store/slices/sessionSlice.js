import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  status: 'loading',
  technician: null,
  signInState: 'idle',
  expiredUnsentCount: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStarted: () => initialState,
    loadFailed: () => ({ ...initialState, status: 'load_failed' }),
    sessionStarted: (_session, { payload: technician }) => ({
      ...initialState,
      status: 'signed_in',
      technician,
    }),
    /** The payload has `expiredUnsentCount` when the server, not the technician, ended it. */
    sessionEnded: (_session, { payload: expiry }) => ({
      ...initialState,
      status: 'signed_out',
      ...(expiry && { signInState: 'expired', expiredUnsentCount: expiry.expiredUnsentCount }),
    }),
    technicianChanged(session, { payload: technician }) {
      session.technician = technician;
    },
    signInStateChanged(session, { payload: signInState }) {
      session.signInState = signInState;
    },
  },
});

export const {
  loadStarted,
  loadFailed,
  sessionStarted,
  sessionEnded,
  technicianChanged,
  signInStateChanged,
} = sessionSlice.actions;
export default sessionSlice.reducer;
