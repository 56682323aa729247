import {v4 as createUuid} from 'uuid';

import {rejectOnTimeout} from '../../controller/cancellation';
import {DEFAULT_CHOICES, planPole} from '../../lighting/batchRules';
import {getWriteErrorCode} from '../poleErrorText';
import {
  poleStepChanged,
  selectIsAttemptPending,
  selectPoleActivity,
  selectPoleById,
  selectPoleTarget,
  selectRunningBatch,
} from '../reducers/batchReducer';
import {
  selectIsConnected,
  selectNeedsAppUpdate,
} from '../reducers/connectionReducer';
import {discardScannedKey, getScannedKeyName, updatePole} from './batchActions';
import {connectDevice} from './connectionActions';
import {renameDevice} from './deviceListActions';
import {refreshInstallation} from './installationActions';
import {requestFix, setDeviceLocation} from './locationActions';
import {
  disconnectPole,
  endAttempt,
  runAttempt,
  updateAttemptPole,
} from './poleAttemptActions';
import {persist} from './storageActions';
import {writeConfig} from './writeActions';

// Poles are about 30 m apart, so an older fix may belong to the previous one.
const POLE_FIX_OPTIONS = {maxAgeMs: 2000, timeoutMs: 10000};
const INSTALLATION_TIMEOUT_MS = 2000;

// Resolves to true if the location permission is denied.
const locatePole = (attempt) => async (dispatch) => {
  const {fix, isDenied} = await dispatch(requestFix(POLE_FIX_OPTIONS));
  if (fix !== null) {
    // Earlier choices did not cover this position.
    await dispatch(updateAttemptPole(attempt, {fix, choices: null}));
  }
  return isDenied;
};

// The shared record may hold a name or location that another phone gave.
const refreshPoleInstallation = (poleId) => (dispatch) =>
  rejectOnTimeout(
    dispatch(refreshInstallation(poleId)),
    INSTALLATION_TIMEOUT_MS,
    'refreshInstallation',
  ).catch((error) => {
    if (error.code !== 'timeout') {
      throw error;
    }
  });

// Resolves to an error code or null. `scannedKey` is null in a retry.
const connectPole =
  (attempt, scannedKey) =>
  async (dispatch, getState, {storage}) => {
    const {poleId, attemptId} = attempt;
    const {serial} = selectPoleById(getState(), poleId);
    const keyName = getScannedKeyName(serial);
    // Stored before anything is sent, so that a restart finds it unfinished.
    await Promise.all([
      dispatch(updatePole(poleId, {attemptId, result: 'pending'})),
      scannedKey !== null &&
        dispatch(persist(storage.controllerKeys.set(keyName, scannedKey))),
    ]);
    const key =
      scannedKey ??
      (await storage.controllerKeys.get(keyName).catch(() => null));
    if (!selectIsAttemptPending(getState(), attempt)) {
      return 'cancelled';
    }
    const {errorCode} = await dispatch(connectDevice({serial, key}));
    if (errorCode !== null) {
      return errorCode;
    }
    await Promise.all([
      dispatch(updateAttemptPole(attempt, {hasConnected: true})),
      dispatch(discardScannedKey(serial)),
    ]);
    return selectNeedsAppUpdate(getState(), poleId)
      ? 'unsupportedConfigVersion'
      : null;
  };

const applyPlan =
  (attempt, {config, name, fix}) =>
  async (dispatch, getState) => {
    const {poleId} = attempt;
    const {id: batchId, profileName} = selectRunningBatch(getState());
    const {historyEntryId} = selectPoleById(getState(), poleId);
    dispatch(poleStepChanged({...attempt, step: 'writing'}));
    await Promise.all([
      name !== null && dispatch(renameDevice(poleId, name)),
      fix !== null && dispatch(setDeviceLocation(poleId, fix)),
    ]);
    if (!selectIsAttemptPending(getState(), attempt)) {
      return;
    }
    const result = await dispatch(
      writeConfig({
        deviceId: poleId,
        config,
        source: 'batch',
        details: {profileName, batchId},
      }),
    );
    await dispatch(
      updateAttemptPole(attempt, {
        name: selectPoleTarget(getState(), poleId).info.name,
        historyEntryId: result.historyEntryId ?? historyEntryId,
      }),
    );
    await dispatch(endAttempt(attempt, getWriteErrorCode(result)));
  };

const writeOrAsk =
  (attempt, {isPositionDenied}) =>
  async (dispatch, getState, {haptics}) => {
    const {poleId} = attempt;
    if (!selectIsAttemptPending(getState(), attempt)) {
      return;
    }
    if (!selectIsConnected(getState(), poleId)) {
      return dispatch(endAttempt(attempt, 'disconnected'));
    }
    const pole = selectPoleById(getState(), poleId);
    const plan = planPole({
      batch: selectRunningBatch(getState()),
      pole,
      target: selectPoleTarget(getState(), poleId),
      choices: pole.choices ?? DEFAULT_CHOICES,
    });
    if (plan.isLocationMissing) {
      const errorCode = isPositionDenied ? 'positionDenied' : 'positionMissing';
      return dispatch(endAttempt(attempt, errorCode));
    }
    if (plan.needsConfirmation && pole.choices === null) {
      dispatch(poleStepChanged({...attempt, step: 'confirming'}));
      haptics.signalFailure();
      return;
    }
    return dispatch(applyPlan(attempt, plan));
  };

const connectAndWrite =
  (attempt, {key, shouldLocate}) =>
  async (dispatch, getState) => {
    dispatch(poleStepChanged({...attempt, step: 'connecting'}));

    const preparePole = async () => {
      const errorCode = await dispatch(connectPole(attempt, key));
      if (selectIsAttemptPending(getState(), attempt)) {
        dispatch(poleStepChanged({...attempt, step: 'locating'}));
        if (errorCode === null) {
          await dispatch(refreshPoleInstallation(attempt.poleId));
        }
      }
      return errorCode;
    };

    // The fix is awaited after a failure too: a retry from elsewhere needs it.
    const [errorCode, isPositionDenied] = await Promise.all([
      preparePole(),
      shouldLocate && dispatch(locatePole(attempt)),
    ]);
    await dispatch(
      errorCode === null
        ? writeOrAsk(attempt, {isPositionDenied})
        : endAttempt(attempt, errorCode),
    );
  };

/**
 * One attempt at a pole of the running batch. Resolves when the pole is saved,
 * has failed, or waits for `confirmPole`. `key` is null in a retry.
 */
export const commissionPole = (poleId, {key, shouldLocate}) => {
  const attempt = {poleId, attemptId: createUuid()};
  return runAttempt(attempt, connectAndWrite(attempt, {key, shouldLocate}));
};

/** Continues the pole that waits for confirmation; see `DEFAULT_CHOICES`. */
export const confirmPole = (choices) => async (dispatch, getState) => {
  const {step, ...attempt} = selectPoleActivity(getState()) ?? {};
  if (step !== 'confirming' || !selectIsAttemptPending(getState(), attempt)) {
    return;
  }
  dispatch(updatePole(attempt.poleId, {choices}));
  await dispatch(
    selectIsConnected(getState(), attempt.poleId)
      ? runAttempt(attempt, writeOrAsk(attempt, {isPositionDenied: false}))
      : commissionPole(attempt.poleId, {key: null, shouldLocate: false}),
  );
};

/**
 * Ends the attempt in progress, if any, at once. Its pole then needs attention,
 * unless it is already saved.
 */
export const cancelPole = () => async (dispatch, getState) => {
  const activity = selectPoleActivity(getState());
  if (activity === null) {
    return;
  }
  const {step, ...attempt} = activity;
  dispatch(disconnectPole(attempt.poleId));
  await dispatch(
    endAttempt(attempt, step === 'confirming' ? 'unconfirmed' : 'cancelled'),
  );
};
