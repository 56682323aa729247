import {
  beforeAuthStateChanged,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {BackendError} from './backendError';
import {sendRequest} from './request';

const readSession = async (user, shouldRefreshToken) => {
  const {claims, expirationTime} =
    await user.getIdTokenResult(shouldRefreshToken);
  if (
    claims.role !== 'staff' ||
    typeof claims.operatorId !== 'string' ||
    claims.operatorId === ''
  ) {
    throw new BackendError('notStaff', `User ${user.uid} has no staff claims`);
  }
  return {
    userId: user.uid,
    email: user.email,
    operatorId: claims.operatorId,
    expiresAt: Date.parse(expirationTime),
  };
};

/** Sessions of staff accounts. The tokens stay inside the SDK's persistence. */
export const createAuthentication = (auth) => {
  let pendingEmail = null;

  // Blocks a success that arrives after its timeout, before a token is stored.
  beforeAuthStateChanged(auth, (user) => {
    if (user !== null && user.email.toLowerCase() !== pendingEmail) {
      throw new Error(`No sign-in is pending for user ${user.uid}`);
    }
  });

  return {
    signIn: async ({email, password}) => {
      pendingEmail = email.toLowerCase();
      try {
        return await sendRequest(async () => {
          const {user} = await signInWithEmailAndPassword(
            auth,
            email,
            password,
          );
          return readSession(user, false);
        });
      } catch (error) {
        // Not awaited: it queues behind the SDK's start-up, which may be stalled.
        // A token that cannot be removed is unused without a stored session.
        signOut(auth).catch(() => {});
        throw error;
      } finally {
        pendingEmail = null;
      }
    },

    signOut: () => sendRequest(() => signOut(auth)),

    /** Fetches a new token, so changed claims and a disabled account show. */
    refreshSession: () =>
      sendRequest(async () => {
        await auth.authStateReady();
        if (auth.currentUser === null) {
          throw new BackendError('sessionExpired', 'No user is signed in');
        }
        return readSession(auth.currentUser, true);
      }),

    /** Calls `listener(userId | null)` at first and on each change. */
    watchUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
};
