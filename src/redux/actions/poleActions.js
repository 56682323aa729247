import {DEFAULT_CHOICES, planPole} from '../../lighting/batchRules';
import {getWriteErrorCode} from '../poleErrorText';
import {
  outcomeReported,
  poleStepChanged,
  selectPoleActivity,
  selectPoleById,
  selectPoleTarget,
  selectRunningBatch,
} from '../reducers/batchReducer';
import {
  selectConnection,
  selectIsConnected,
  selectNeedsAppUpdate,
} from '../reducers/connectionReducer';
import {
  discardScannedKey,
  getScannedKeyName,
  setPoleResult,
  updatePole,
} from './batchActions';
import {identifyLamp} from './commandActions';
import {connectDevice, disconnectDevice} from './connectionActions';
import {renameDevice} from './deviceListActions';
import {requestFix, setDeviceLocation} from './locationActions';
import {persist} from './storageActions';
import {writeConfig} from './writeActions';

// Poles are about 30 m apart, so an older fix may belong to the previous one.
const POLE_FIX_OPTIONS = {maxAgeMs: 2000, timeoutMs: 10000};

// The user may have left the batch and connected to another device.
const disconnectPole = (poleId) => (dispatch, getState) =>
  selectConnection(getState()).deviceId === poleId &&
  dispatch(disconnectDevice());

const endAttempt =
  (poleId, errorCode) =>
  async (dispatch, getState, {haptics}) => {
    await dispatch(setPoleResult(poleId, errorCode));
    if (errorCode === null && selectIsConnected(getState(), poleId)) {
      await dispatch(identifyLamp());
    }
    dispatch(disconnectPole(poleId));
    dispatch(outcomeReported({type: 'finished', poleId}));
    if (errorCode === null) {
      haptics.signalSuccess();
    } else {
      haptics.signalFailure();
    }
  };

// Resolves to true if the location permission is denied.
const locatePole = (poleId) => async (dispatch) => {
  const {fix, isDenied} = await dispatch(requestFix(POLE_FIX_OPTIONS));
  if (fix !== null) {
    // Earlier choices did not cover this position.
    await dispatch(updatePole(poleId, {fix, choices: null}));
  }
  return isDenied;
};

// Resolves to an error code or null. `scannedKey` is null in a retry.
const connectPole =
  (poleId, scannedKey) =>
  async (dispatch, getState, {storage}) => {
    const {serial} = selectPoleById(getState(), poleId);
    const keyName = getScannedKeyName(serial);
    if (scannedKey !== null) {
      await dispatch(persist(storage.controllerKeys.set(keyName, scannedKey)));
    }
    const key =
      scannedKey ??
      (await storage.controllerKeys.get(keyName).catch(() => null));
    const {errorCode} = await dispatch(connectDevice({serial, key}));
    if (errorCode !== null) {
      return errorCode;
    }
    await Promise.all([
      dispatch(updatePole(poleId, {hasConnected: true})),
      dispatch(discardScannedKey(serial)),
    ]);
    return selectNeedsAppUpdate(getState(), poleId)
      ? 'unsupportedConfigVersion'
      : null;
  };

// Resolves to an error code or null.
const applyPlan =
  (poleId, {config, name, fix}) =>
  async (dispatch, getState) => {
    const {id: batchId, profileName} = selectRunningBatch(getState());
    dispatch(poleStepChanged({poleId, step: 'writing'}));
    await Promise.all([
      name !== null && dispatch(renameDevice(poleId, name)),
      fix !== null && dispatch(setDeviceLocation(poleId, fix)),
    ]);
    const result = await dispatch(
      writeConfig({
        deviceId: poleId,
        config,
        source: 'batch',
        details: {profileName, batchId},
      }),
    );
    const pole = selectPoleById(getState(), poleId);
    await dispatch(
      updatePole(poleId, {
        name: selectPoleTarget(getState(), poleId).info.name,
        historyEntryId: result.historyEntryId ?? pole.historyEntryId,
      }),
    );
    return getWriteErrorCode(result);
  };

const writeOrAsk =
  (poleId, {isPositionDenied}) =>
  async (dispatch, getState, {haptics}) => {
    if (!selectIsConnected(getState(), poleId)) {
      return dispatch(endAttempt(poleId, 'disconnected'));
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
      return dispatch(endAttempt(poleId, errorCode));
    }
    if (plan.needsConfirmation && pole.choices === null) {
      dispatch(poleStepChanged({poleId, step: 'confirming'}));
      haptics.signalFailure();
      return;
    }
    const errorCode = await dispatch(applyPlan(poleId, plan));
    return dispatch(endAttempt(poleId, errorCode));
  };

/**
 * One attempt at a pole of the running batch. Resolves when the pole is saved,
 * has failed, or waits for `confirmPole`. `key` is null in a retry.
 */
export const commissionPole =
  (poleId, {key, shouldLocate}) =>
  async (dispatch) => {
    dispatch(poleStepChanged({poleId, step: 'connecting'}));
    const locating = shouldLocate && dispatch(locatePole(poleId));
    // Stored before anything is sent, so that a restart finds it unfinished.
    await dispatch(updatePole(poleId, {result: 'pending'}));
    const errorCode = await dispatch(connectPole(poleId, key));
    // Awaited after a failure too: a retry from elsewhere needs this position.
    dispatch(poleStepChanged({poleId, step: 'locating'}));
    const isPositionDenied = await locating;
    await dispatch(
      errorCode === null
        ? writeOrAsk(poleId, {isPositionDenied})
        : endAttempt(poleId, errorCode),
    );
  };

/** Continues the pole that waits for confirmation; see `DEFAULT_CHOICES`. */
export const confirmPole = (choices) => async (dispatch, getState) => {
  const {poleId, step} = selectPoleActivity(getState()) ?? {};
  if (step !== 'confirming') {
    return;
  }
  dispatch(updatePole(poleId, {choices}));
  await dispatch(
    selectIsConnected(getState(), poleId)
      ? writeOrAsk(poleId, {isPositionDenied: false})
      : commissionPole(poleId, {key: null, shouldLocate: false}),
  );
};

/** Ends the attempt in progress, if any. Its pole then needs attention. */
export const cancelPole = () => async (dispatch, getState) => {
  const activity = selectPoleActivity(getState());
  if (activity === null) {
    return;
  }
  const {poleId, step} = activity;
  await dispatch(
    step === 'confirming'
      ? endAttempt(poleId, 'unconfirmed')
      : disconnectPole(poleId),
  );
};
