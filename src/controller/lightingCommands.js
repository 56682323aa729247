import * as z from 'zod/mini';
import {CONFIG_VERSION, configShapeSchema} from '../lighting/configSchema';
import {infoSchema} from '../lighting/infoSchema';
import {
  datetimeSchema,
  parseDatetime,
  solarLocationSchema,
  statusSchema,
  utcOffsetsSchema,
} from './lightingMessages';
import {COMMANDS, GROUPS} from './smpCommands';
import {parsePayload} from './smpReply';

const versionSchema = z.object({version: z.int()});
const locationReplySchema = z.union([solarLocationSchema, z.strictObject({})]);

const readInfo = (client) => client.read(COMMANDS.info, {schema: infoSchema});

export const readStatus = (client, timeoutMs) =>
  client.read(COMMANDS.status, {schema: statusSchema, timeoutMs});

/** Resolves to null if the config's format is newer than CONFIG_VERSION. */
export const readConfig = async (client) => {
  const payload = await client.read(COMMANDS.config);
  return parsePayload(payload, versionSchema).version > CONFIG_VERSION
    ? null
    : parsePayload(payload, configShapeSchema);
};

/** Resolves to `{lat, lon, solarTable}`, or null if the controller has none. */
export const readSolarLocation = async (client) => {
  const reply = await client.read(COMMANDS.location, {
    schema: locationReplySchema,
  });
  return 'solarTable' in reply ? reply : null;
};

export const readUtcOffsets = (client) =>
  client.read(COMMANDS.utcOffsets, {schema: utcOffsetsSchema});

/** Resolves to the controller's time minus the phone's, or null if it is unset. */
export const readClockErrorMs = async (client, clock) => {
  try {
    const {datetime} = await client.read(COMMANDS.datetime, {
      schema: datetimeSchema,
    });
    return parseDatetime(datetime) - clock.now();
  } catch (error) {
    // Zephyr reports an unset clock as an error of the OS group.
    if (error.code === 'rejected' && error.group === GROUPS.os) {
      return null;
    }
    throw error;
  }
};

/** Reads all that the app shows of a controller, pipelined. */
export const readAll = async (client, clock) => {
  // The longest replies start early, and the shortest fill the last packets.
  const [info, solarLocation, config, status, clockErrorMs] = await Promise.all(
    [
      readInfo(client),
      readSolarLocation(client),
      readConfig(client),
      readStatus(client),
      readClockErrorMs(client, clock),
    ],
  );
  return {
    info,
    status,
    config,
    solarLocation,
    clockErrorMs: status.isClockSet ? clockErrorMs : null,
  };
};

export const sendStartTimers = (client) =>
  client.write(COMMANDS.startTimers, {});
