import isEqual from 'fast-deep-equal';

import {compareFirmwareVersions} from '../../lighting/firmwareVersion';
import {selectReadableConfig} from '../reducers/configReducer';
import {selectDeviceById} from '../reducers/deviceReducer';
import {selectUpdatePhase, updateReplaced} from '../reducers/firmwareReducer';
import {showNotice} from '../reducers/noticeReducer';
import {activateImage, restoreSchedule} from './firmwareRestartActions';
import {describeUpdate} from './firmwareText';
import {recordFirmwareUpdate} from './historyActions';
import {persist} from './storageActions';

/**
 * Shows the update as running while `task` runs, with the screen awake. `task`
 * resolves to the outcome, `{phase, ...}`, which is shown and put in the history.
 */
export const runUpdate =
  ({deviceId, fromVersion, toVersion, step}, task) =>
  async (dispatch, getState, {keepAwake, haptics}) => {
    const fields = {deviceId, fromVersion, toVersion};
    const keepAwakeTag = `firmware/${deviceId}`;
    dispatch(updateReplaced({...fields, phase: 'running', step}));
    keepAwake.activate(keepAwakeTag);
    const update = {...fields, ...(await task())};
    keepAwake.deactivate(keepAwakeTag);
    dispatch(updateReplaced(update));

    const {tone, title, description} = describeUpdate(update);
    if (tone === 'success') {
      haptics.signalSuccess();
    } else if (update.phase !== 'cancelled') {
      haptics.signalFailure();
    }
    const errorMessage =
      update.phase === 'installed' ? null : `${title}. ${description}`;
    await dispatch(recordFirmwareUpdate({...fields, errorMessage}));
    return update;
  };

const assessOutcome = (state, deviceId, pendingUpdate, activation) => {
  const {fromVersion, config} = pendingUpdate;
  if (activation.isInstalled) {
    const areSettingsKept =
      config === null
        ? null
        : isEqual(config, selectReadableConfig(state, deviceId));
    return {phase: 'installed', areSettingsKept};
  }
  const {firmware} = selectDeviceById(state, deviceId);
  if (compareFirmwareVersions(firmware, fromVersion) !== 0) {
    return {phase: 'superseded'};
  }
  return {
    phase: 'failed',
    errorCode: activation.hasRestarted
      ? 'imageDidNotBoot'
      : 'updateInterrupted',
  };
};

/**
 * Brings a stored pending update to its end, and resolves to the outcome. The
 * record stays until the controller's image state has decided it.
 */
export const resolvePendingUpdate =
  (deviceId, pendingUpdate) =>
  async (dispatch, getState, {storage}) => {
    try {
      const activation = await dispatch(
        activateImage(deviceId, pendingUpdate.imageHash),
      );
      const outcome = assessOutcome(
        getState(),
        deviceId,
        pendingUpdate,
        activation,
      );
      await dispatch(restoreSchedule(deviceId));
      await dispatch(persist(storage.firmware.pendingUpdates.remove(deviceId)));
      return outcome;
    } catch {
      return {phase: 'pending'};
    }
  };

/**
 * Finishes the update that this phone left pending on the connected device, and
 * reports the outcome. Without one it sends nothing. Never rejects.
 */
export const finishPendingUpdate =
  (deviceId) =>
  async (dispatch, getState, {storage}) => {
    const pendingUpdate = await storage.firmware.pendingUpdates
      .get(deviceId)
      .catch(() => null);
    if (
      pendingUpdate === null ||
      selectUpdatePhase(getState(), deviceId) === 'running'
    ) {
      return;
    }
    const update = await dispatch(
      runUpdate({...pendingUpdate, deviceId, step: 'confirm'}, () =>
        dispatch(resolvePendingUpdate(deviceId, pendingUpdate)),
      ),
    );
    dispatch(showNotice(describeUpdate(update)));
  };
