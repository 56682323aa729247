import isEqual from 'fast-deep-equal';
import {needsLocation, needsStartTimersCommand} from '../lighting/capabilities';
import {configSchema} from '../lighting/configSchema';
import {locationSchema} from '../lighting/location';
import {createSite} from '../lighting/site';
import {ControllerError} from './controllerError';
import {
  readClockErrorMs,
  readConfig,
  readSolarLocation,
  readUtcOffsets,
  sendStartTimers,
} from './lightingCommands';
import {areBytesEqual, formatDatetime} from './lightingMessages';
import {DEFAULT_TIMEOUT_MS} from './smpClient';
import {COMMANDS} from './smpCommands';

// The write and its read-back can each take a timeout, and seconds are whole.
const CLOCK_TOLERANCE_MS = 2 * DEFAULT_TIMEOUT_MS + 2000;

const createMismatchError = (settingName) =>
  new ControllerError(
    'mismatch',
    `The ${settingName} read back differs from the one written`,
  );

const parseSetting = (value, schema, settingName) => {
  const result = schema.safeParse(value);
  if (!result.success) {
    const path = [settingName, ...result.error.issues[0].path].join('.');
    throw new ControllerError('invalidSettings', `${path} is invalid`);
  }
  return result.data;
};

const isSameSolarLocation = (stored, expected) =>
  stored !== null &&
  stored.lat === expected.lat &&
  stored.lon === expected.lon &&
  areBytesEqual(stored.solarTable, expected.solarTable);

const READ_BACKS = {
  config: {readSetting: readConfig, isSame: isEqual},
  location: {readSetting: readSolarLocation, isSame: isSameSolarLocation},
  utcOffsets: {readSetting: readUtcOffsets, isSame: isEqual},
};

/** Like Promise.all, but rejects only when nothing is in flight any more. */
const waitForAll = async (promises) => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};

/**
 * Verified writes on one connection. `readings` is readAll's result. Calls must
 * not overlap.
 */
export const createSettingsWriter = ({client, clock, readings}) => {
  // What the controller is known to hold; null while that is uncertain.
  let verifiedSolarLocation = readings.solarLocation;
  let lastLocation = readings.solarLocation;

  // The controller handles requests in order, so a read-back is pipelined
  // behind its write.
  const writeVerified = async (settingName, value) => {
    const {readSetting, isSame} = READ_BACKS[settingName];
    const [, storedValue] = await waitForAll([
      client.write(COMMANDS[settingName], value),
      readSetting(client),
    ]);
    if (!isSame(storedValue, value)) {
      throw createMismatchError(settingName);
    }
    return storedValue;
  };

  const writeDatetime = async () => {
    const [, clockErrorMs] = await waitForAll([
      client.write(COMMANDS.datetime, {datetime: formatDatetime(clock.now())}),
      readClockErrorMs(client, clock),
    ]);
    if (clockErrorMs === null || Math.abs(clockErrorMs) > CLOCK_TOLERANCE_MS) {
      throw createMismatchError('datetime');
    }
  };

  const writeClock = (utcOffsets) =>
    waitForAll([writeDatetime(), writeVerified('utcOffsets', utcOffsets)]);

  const writeSolarLocation = async (solarLocation) => {
    if (isSameSolarLocation(verifiedSolarLocation, solarLocation)) {
      return;
    }
    verifiedSolarLocation = null;
    await writeVerified('location', solarLocation);
    verifiedSolarLocation = solarLocation;
    lastLocation = solarLocation;
  };

  /** Without a `location`, sun times rest on the one that the controller holds. */
  const resolveLocation = (config, location) => {
    if (location === null && !needsLocation(config)) {
      return null;
    }
    return parseSetting(location ?? lastLocation, locationSchema, 'location');
  };

  const startTimersIfNeeded = async (config) => {
    if (!needsStartTimersCommand(config, readings.info.firmware)) {
      return 'notNeeded';
    }
    return sendStartTimers(client).then(
      () => 'sent',
      () => 'failed',
    );
  };

  const writeSettings = async (settings) => {
    if (readings.config === null) {
      throw new ControllerError(
        'unsupportedConfigVersion',
        'The controller holds a config of a newer format',
      );
    }
    const config = parseSetting(settings.config, configSchema, 'config');
    const location = resolveLocation(config, settings.location);
    const {solarTable, utcOffsets} = createSite({location, clock});

    // With a wrong clock or table, a correct config still switches at the wrong
    // time, so the config is sent only when both are verified.
    await waitForAll([
      writeClock(utcOffsets),
      location && writeSolarLocation({...location, solarTable}),
    ]);
    const storedConfig = await writeVerified('config', config);
    return {
      config: storedConfig,
      startTimers: await startTimersIfNeeded(config),
    };
  };

  const syncClock = async () => {
    await writeClock(createSite({location: null, clock}).utcOffsets);
  };

  return {writeSettings, syncClock};
};
