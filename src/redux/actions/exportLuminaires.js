// Builds the luminaires of src/reports/luminaire.js from the phone's records.
// `device` is null if it was removed; `write` is a recorded write, or null.
import isEqual from 'fast-deep-equal';

import {describeError} from '../errorText';
import {getDeviceLocation} from '../reducers/deviceReducer';

const NO_WRITE = {time: null, userEmail: null, profileName: null, config: null};

const endSentence = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

// A later start-timers command clears the device's flag.
const hasStoppedTimers = (write, device) =>
  write.startTimers === 'failed' && (device?.isStartTimersPending ?? true);

const describeWrite = (write, configsById, areTimersStopped) => {
  const isSaved = write.errorCode === null;
  const savedResult = areTimersStopped ? 'timersNotStarted' : 'verified';
  return {
    time: write.time,
    userEmail: write.userEmail ?? 'Guest',
    profileName: write.profileName,
    config: isSaved ? (configsById[write.afterId] ?? null) : null,
    result: isSaved ? savedResult : 'failed',
    remarks: isSaved
      ? [
          areTimersStopped &&
            'Settings verified, but the sun timers did not start',
          write.replacedSerial && `Replaces controller ${write.replacedSerial}`,
        ]
      : [describeError(write.errorCode).title],
  };
};

// `fields.remarks` may hold false and null.
const createLuminaire = (device, fields) => ({
  kind: device?.kind ?? null,
  powerW: device?.powerW ?? null,
  location: device && getDeviceLocation(device),
  hasPhoto: Boolean(device?.photoUri),
  ...fields,
  remarks: [
    ...fields.remarks,
    device?.isLocationUnwritten &&
      'The controller does not hold this position yet',
  ]
    .filter(Boolean)
    .map(endSentence),
});

/** The present state. `config` is the one last read from the controller. */
export const createDeviceLuminaire = ({device, write, config, configsById}) => {
  // A firmware update can also stop the sun timers.
  const outcome =
    write && describeWrite(write, configsById, device.isStartTimersPending);
  const isWriteCurrent =
    write !== null &&
    (outcome.result === 'failed' || isEqual(outcome.config, config));
  const remark =
    write === null
      ? 'No write is recorded on this phone'
      : 'The settings last read differ from the last verified write';
  return createLuminaire(device, {
    deviceId: device.id,
    name: device.name,
    serial: device.serial,
    firmware: device.firmware,
    ...(isWriteCurrent
      ? outcome
      : {...NO_WRITE, config, result: 'unverified', remarks: [remark]}),
  });
};

const describeOtherEntry = (entry) => {
  if (entry.type === 'replacement') {
    return `Replaces controller ${entry.replacedSerial}`;
  }
  return entry.errorMessage === null
    ? `Firmware updated from ${entry.fromVersion} to ${entry.toVersion}`
    : `An attempt to update the firmware to ${entry.toVersion} did not complete`;
};

/** One day's work on a device. `entries` are its entries, oldest first. */
export const createDayLuminaire = ({device, entries, write, configsById}) => {
  const {deviceId, deviceName, serial, firmware, time, userEmail} =
    entries.at(-1);
  const outcome = write
    ? describeWrite(write, configsById, hasStoppedTimers(write, device))
    : {
        ...NO_WRITE,
        time,
        userEmail: userEmail ?? 'Guest',
        result: 'unverified',
        remarks: ['No settings were written'],
      };
  const otherRemarks = entries
    .filter(({type}) => type !== 'write')
    .map(describeOtherEntry);
  return createLuminaire(device, {
    deviceId,
    name: device?.name ?? deviceName,
    serial,
    firmware,
    ...outcome,
    remarks: [...new Set([...outcome.remarks, ...otherRemarks])],
  });
};

const describePole = (pole, outcome) => {
  if (pole.result === 'saved') {
    return outcome ?? {result: 'verified', remarks: []};
  }
  return {
    ...outcome,
    config: null,
    result: pole.result === 'pending' ? 'unverified' : pole.result,
    remarks: [pole.result === 'pending' ? 'Not finished' : pole.message],
  };
};

/** A pole of a batch, with the result that the batch reached. */
export const createPoleLuminaire = ({pole, device, write, configsById}) => {
  const outcome = describePole(
    pole,
    write && describeWrite(write, configsById, hasStoppedTimers(write, device)),
  );
  const storedLocation = device && getDeviceLocation(device);
  const scanLocation = pole.fix && {lat: pole.fix.lat, lon: pole.fix.lon};
  // Only a saved pole's device is sure to have taken the scan's name and position.
  const isSaved = pole.result === 'saved';
  return createLuminaire(device, {
    deviceId: pole.id,
    name: (isSaved ? device?.name : null) ?? pole.name ?? pole.serial,
    serial: pole.serial,
    firmware: write?.firmware ?? device?.firmware ?? null,
    location: isSaved
      ? (storedLocation ?? scanLocation)
      : (scanLocation ?? storedLocation),
    ...NO_WRITE,
    time: pole.scannedAt,
    ...outcome,
    remarks: [...outcome.remarks, pole.note && `Note: ${pole.note}`],
  });
};
