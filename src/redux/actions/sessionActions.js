import {showNotice} from '../reducers/noticeReducer';
import {
  selectUserId,
  sessionEnded,
  sessionSaved,
  signInUnavailable,
  selectIsSigningIn,
  signInFinished,
  signInStarted,
} from '../reducers/sessionReducer';
import {cancelPole} from './poleActions';
import {createSignInError, findCredentialError} from './sessionErrors';
import {persist} from './storageActions';
import {startSync, watchNetwork} from './syncActions';
import {PROFILES} from './syncCollections';
import {loadRecords} from './syncRecordActions';

const SESSION_ENDING_CODES = ['sessionExpired', 'accountDisabled', 'notStaff'];

/** The account's records and pending writes stay stored for its next sign-in. */
export const signOut =
  () =>
  async (dispatch, getState, {firebase, storage, syncScheduler}) => {
    if (selectUserId(getState()) === null) {
      return;
    }
    syncScheduler.stop();
    dispatch(cancelPole());
    dispatch(sessionEnded());
    await Promise.all([
      dispatch(persist(storage.session.remove())),
      // It can time out behind the SDK's start-up, and then completes later.
      firebase.authentication.signOut().catch(() => {}),
    ]);
  };

const endRevokedSession = (userId) => async (dispatch, getState) => {
  if (selectUserId(getState()) === userId) {
    dispatch(
      showNotice({
        tone: 'warning',
        title: 'You were signed out',
        description:
          'Sign in again to share your changes. They stay on this phone until then.',
      }),
    );
    await dispatch(signOut());
  }
};

const refreshSession =
  (userId) =>
  async (dispatch, getState, {firebase, storage}) => {
    try {
      const session = await firebase.authentication.refreshSession();
      if (session.userId === userId && selectUserId(getState()) === userId) {
        dispatch(sessionSaved(session));
        await dispatch(persist(storage.session.set(session)));
      }
    } catch (error) {
      if (SESSION_ENDING_CODES.includes(error.code)) {
        await dispatch(endRevokedSession(userId));
      }
      throw error;
    }
  };

const startSession =
  (session) =>
  async (dispatch, getState, {firebase}) => {
    const {userId} = session;
    dispatch(sessionSaved(session));
    // Installations can number thousands, so start-up leaves them to the first pass.
    await dispatch(loadRecords(PROFILES));
    const stopWatching = firebase.authentication.watchUser((sdkUserId) => {
      if (sdkUserId !== userId) {
        stopWatching();
        dispatch(endRevokedSession(userId));
      }
    });
    dispatch(
      startSync({
        userId,
        refreshSession: () => dispatch(refreshSession(userId)),
      }),
    );
  };

/** Call once at start-up, after the devices have loaded. It reads only storage. */
export const restoreSession =
  () =>
  async (dispatch, getState, {firebase, storage}) => {
    dispatch(watchNetwork());
    if (firebase === null) {
      dispatch(signInUnavailable());
      return;
    }
    const session = await storage.session.get();
    if (session !== null) {
      await dispatch(startSession(session));
    }
  };

const attemptSignIn =
  (credentials) =>
  async (dispatch, getState, {firebase, network, storage}) => {
    if (!(await network.isOnline())) {
      return createSignInError('unavailable');
    }
    await dispatch(signOut());
    try {
      const session = await firebase.authentication.signIn(credentials);
      await dispatch(persist(storage.session.set(session)));
      await dispatch(startSession(session));
      return null;
    } catch (error) {
      await dispatch(signOut());
      return createSignInError(error.code);
    }
  };

/** Resolves to `{error: null}` or `{error: {code, field, message}}`. */
export const signIn =
  ({email, password}) =>
  async (dispatch, getState, {firebase}) => {
    const credentials = {email: email.trim(), password};
    if (firebase === null) {
      return {error: createSignInError('notConfigured')};
    }
    if (selectIsSigningIn(getState())) {
      return {error: createSignInError('busy')};
    }
    const credentialError = findCredentialError(credentials);
    if (credentialError !== null) {
      return {error: credentialError};
    }
    dispatch(signInStarted());
    try {
      return {error: await dispatch(attemptSignIn(credentials))};
    } finally {
      dispatch(signInFinished());
    }
  };
