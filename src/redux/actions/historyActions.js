import {
  MAX_ENTRY_COUNT,
  TRIMMED_ENTRY_COUNT,
} from '../../storage/historyStorage';
import {selectDeviceById} from '../reducers/deviceReducer';
import {historyChanged} from '../reducers/historyReducer';
import {selectSession} from '../reducers/sessionReducer';
import {storageAlertRaised} from '../reducers/storageAlertReducer';
import {persist} from './storageActions';

const WARNING_ENTRY_COUNT = MAX_ENTRY_COUNT - 2000;
const WARNING_INTERVAL = 500;

const formatCount = (count) => count.toLocaleString('en-GB');

const LIMIT_WARNING = {
  title: 'History is nearly full',
  message: `It holds ${formatCount(MAX_ENTRY_COUNT)} entries. After that the oldest ${formatCount(TRIMMED_ENTRY_COUNT)} are removed. Export the days that you want to keep.`,
};

const TRIM_NOTICE = {
  title: 'The oldest history was removed',
  message: `History holds ${formatCount(MAX_ENTRY_COUNT)} entries, so the oldest ${formatCount(TRIMMED_ENTRY_COUNT)} made room for new ones.`,
};

/** Returns the `{title, message}` that the History screen shows, or null. */
export const describeHistoryUsage = ({entryCount, isTrimmed}) => {
  if (entryCount >= WARNING_ENTRY_COUNT) {
    return LIMIT_WARNING;
  }
  return isTrimmed ? TRIM_NOTICE : null;
};

const enforceLimit =
  (entryCount) =>
  async (dispatch, getState, {storage}) => {
    if (entryCount > MAX_ENTRY_COUNT) {
      dispatch(storageAlertRaised(TRIM_NOTICE));
      await dispatch(persist(storage.history.trim()));
      dispatch(historyChanged());
    } else if (
      entryCount >= WARNING_ENTRY_COUNT &&
      entryCount % WARNING_INTERVAL === 0
    ) {
      dispatch(storageAlertRaised(LIMIT_WARNING));
    }
  };

// Resolves to the entry's id, or to null after reporting that it is not stored.
const recordEntry =
  (deviceId, fields) =>
  async (dispatch, getState, {storage, clock}) => {
    try {
      const {serial, name, firmware} = selectDeviceById(getState(), deviceId);
      const {id, entryCount} = await storage.history.append({
        time: clock.now(),
        userEmail: selectSession(getState())?.email ?? null,
        deviceId,
        serial,
        deviceName: name,
        firmware,
        ...fields,
      });
      dispatch(historyChanged());
      // Not awaited: trimming reads every page, and must not delay a write.
      dispatch(enforceLimit(entryCount));
      return id;
    } catch {
      dispatch(
        storageAlertRaised({
          title: 'Not recorded in the history',
          message:
            'The last action is missing from History and from reports. Check that the phone has free storage space.',
        }),
      );
      return null;
    }
  };

/** `errorCode` is null for a verified write. */
export const recordWrite = ({
  deviceId,
  source,
  before,
  after,
  errorCode,
  startTimers = null,
  details,
}) =>
  recordEntry(deviceId, {
    type: 'write',
    source,
    before,
    after,
    errorCode,
    startTimers,
    profileName: details?.profileName ?? null,
    replacedSerial: details?.replacedSerial ?? null,
  });

/** `errorMessage` is the user-facing cause, or null if the update succeeded. */
export const recordFirmwareUpdate = ({
  deviceId,
  fromVersion,
  toVersion,
  errorMessage,
}) =>
  recordEntry(deviceId, {
    type: 'firmware',
    firmware: errorMessage === null ? toVersion : fromVersion,
    fromVersion,
    toVersion,
    errorMessage,
  });

/** Both devices must still be in the device list. */
export const recordReplacement =
  ({oldDeviceId, newDeviceId}) =>
  (dispatch, getState) =>
    dispatch(
      recordEntry(newDeviceId, {
        type: 'replacement',
        replacedDeviceId: oldDeviceId,
        replacedSerial: selectDeviceById(getState(), oldDeviceId)?.serial,
      }),
    );
