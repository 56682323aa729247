import {createSlice} from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: {current: null, isSigningIn: false, isSignInAvailable: true},
  reducers: {
    signInUnavailable: (state) => {
      state.isSignInAvailable = false;
    },
    signInStarted: (state) => {
      state.isSigningIn = true;
    },
    signInFinished: (state) => {
      state.isSigningIn = false;
    },
    sessionSaved: (state, {payload: session}) => {
      state.current = session;
    },
    sessionEnded: (state) => {
      state.current = null;
    },
  },
});

export const {
  signInUnavailable,
  signInStarted,
  signInFinished,
  sessionSaved,
  sessionEnded,
} = sessionSlice.actions;

/** `{userId, email, operatorId, expiresAt}`, or null for a guest. */
export const selectSession = (state) => state.session.current;

export const selectUserId = (state) => selectSession(state)?.userId ?? null;

/** Only staff get a session. It outlasts `expiresAt`, so staff can work offline. */
export const selectIsStaff = (state) => selectSession(state) !== null;

export const selectIsSigningIn = (state) => state.session.isSigningIn;

/** False in a build without Firebase settings. */
export const selectIsSignInAvailable = (state) =>
  state.session.isSignInAvailable;

export default sessionSlice.reducer;
