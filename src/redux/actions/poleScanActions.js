import {getDeviceId} from '../../controller/controllerCode';
import {MAX_POLE_COUNT} from '../../lighting/batchRules';
import {advancePoleNumber, formatPoleName} from '../../lighting/poleNumbering';
import {DEMO_SERIAL} from '../../simulator/demoDevice';
import {
  outcomeReported,
  selectPoleActivity,
  selectPoleById,
  selectRunningBatch,
} from '../reducers/batchReducer';
import {selectDeviceById} from '../reducers/deviceReducer';
import {updateRunningBatch} from './batchActions';
import {commissionPole} from './poleActions';

const selectCanStartPole = (state) =>
  selectRunningBatch(state) !== null && selectPoleActivity(state) === null;

const refuseScan =
  (type, poleId = null) =>
  (dispatch, getState, {haptics}) => {
    dispatch(outcomeReported({type, poleId}));
    // The user may not be looking, and must not count this as a new pole.
    haptics.signalFailure();
  };

const addPole =
  (poleId, serial) =>
  (dispatch, getState, {clock}) => {
    const batch = selectRunningBatch(getState());
    const pole = {
      id: poleId,
      serial,
      name:
        formatPoleName(batch.streetName, batch.nextPoleNumber) ??
        selectDeviceById(getState(), poleId)?.name ??
        serial,
      poleNumber: batch.nextPoleNumber,
      scannedAt: clock.now(),
      fix: null,
      attemptId: null,
      hasConnected: false,
      choices: null,
      result: 'pending',
      errorCode: null,
      message: null,
      note: null,
      historyEntryId: null,
    };
    dispatch(
      updateRunningBatch({
        poles: [...batch.poles, pole],
        nextPoleNumber: advancePoleNumber(batch),
      }),
    );
  };

/**
 * Commissions the controller of a scanned or typed label. Scanning an unsaved
 * pole again retries it, and takes a position if it has none.
 */
export const scanPole =
  ({serial, key}) =>
  async (dispatch, getState) => {
    if (!selectCanStartPole(getState())) {
      return;
    }
    if (serial === DEMO_SERIAL) {
      return dispatch(refuseScan('demo'));
    }
    const poleId = getDeviceId(serial);
    const pole = selectPoleById(getState(), poleId);
    if (pole?.result === 'saved') {
      return dispatch(refuseScan('duplicate', poleId));
    }
    if (pole === null) {
      if (selectRunningBatch(getState()).poles.length >= MAX_POLE_COUNT) {
        return dispatch(refuseScan('full'));
      }
      dispatch(addPole(poleId, serial));
    }
    return dispatch(commissionPole(poleId, {key, shouldLocate: !pole?.fix}));
  };

/**
 * Repeats a pole with its scan's number, position and key. `shouldLocate`
 * replaces the position, for a user who stands at the pole.
 */
export const retryPole =
  (poleId, {shouldLocate = false} = {}) =>
  async (dispatch, getState) => {
    if (selectCanStartPole(getState())) {
      await dispatch(commissionPole(poleId, {key: null, shouldLocate}));
    }
  };
