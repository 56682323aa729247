import {getErrorCode} from '../errorText';
import {
  outcomeReported,
  selectIsAttemptPending,
  selectIsLatestAttempt,
} from '../reducers/batchReducer';
import {
  selectConnection,
  selectIsConnected,
} from '../reducers/connectionReducer';
import {setPoleResult, updatePole} from './batchActions';
import {identifyLamp} from './commandActions';
import {disconnectDevice} from './connectionActions';

// An `attempt` is `{poleId, attemptId}`. A cancellation or a sign-out ends it
// while its operations are still running, so it is checked after each of them.

// The user may have left the batch and connected to another device.
export const disconnectPole = (poleId) => (dispatch, getState) =>
  selectConnection(getState()).deviceId === poleId &&
  dispatch(disconnectDevice());

/** Stores what an attempt found, even after it has ended, unless it is superseded. */
export const updateAttemptPole = (attempt, changes) => (dispatch, getState) =>
  selectIsLatestAttempt(getState(), attempt) &&
  dispatch(updatePole(attempt.poleId, changes));

/** Gives a pending attempt its result. `errorCode` is null for a saved pole. */
export const endAttempt =
  (attempt, errorCode) =>
  async (dispatch, getState, {haptics}) => {
    if (!selectIsAttemptPending(getState(), attempt)) {
      return;
    }
    const {poleId} = attempt;
    const storageWrite = dispatch(setPoleResult(poleId, errorCode));
    if (errorCode === null && selectIsConnected(getState(), poleId)) {
      await dispatch(identifyLamp());
    }
    dispatch(disconnectPole(poleId));
    await storageWrite;
    if (!selectIsLatestAttempt(getState(), attempt)) {
      return;
    }
    dispatch(outcomeReported({type: 'finished', poleId}));
    if (errorCode === null) {
      haptics.signalSuccess();
    } else {
      haptics.signalFailure();
    }
  };

/** Dispatches `thunk`. If it rejects, the attempt ends as failed. */
export const runAttempt = (attempt, thunk) => async (dispatch) => {
  try {
    await dispatch(thunk);
  } catch (error) {
    await dispatch(endAttempt(attempt, getErrorCode(error)));
  }
};
