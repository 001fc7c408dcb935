import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  status: 'loading',
  technician: null,
  signInState: 'idle',
  /** The unsent items of the accounts that are not signed in, whose sessions expired. */
  expiredUnsentCount: 0,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    loadStarted: () => initialState,
    loadFailed: () => ({ ...initialState, status: 'load_failed' }),
    sessionStarted: (_session, { payload: { technician, expiredUnsentCount } }) => ({
      ...initialState,
      status: 'signed_in',
      technician,
      expiredUnsentCount,
    }),
    sessionEnded: (_session, { payload: { isExpired, expiredUnsentCount } }) => ({
      ...initialState,
      status: 'signed_out',
      signInState: isExpired ? 'expired' : 'idle',
      expiredUnsentCount,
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
