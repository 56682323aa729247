import * as z from 'zod/mini';
import {
  areBytesEqual,
  computeUnlockHmac,
  solarLocationSchema,
  utcOffsetsSchema,
} from '../controller/lightingMessages';
import {COMMANDS, RESULT_CODES} from '../controller/smpCommands';
import {needsLocation, needsStartTimersCommand} from '../lighting/capabilities';
import {configSchema, isWithinLimit, LIMITS} from '../lighting/configSchema';
import {decodeSite, encodeLocation} from './simulatorState';

const defineNumber = (limit) =>
  z.number().check(z.refine((value) => isWithinLimit(value, limit)));

const overrideSchema = z.union([
  z.object({
    level: defineNumber(LIMITS.level),
    cctK: z.nullable(defineNumber(LIMITS.cctK)),
    fadeS: defineNumber(LIMITS.fadeS),
  }),
  z.strictObject({}),
]);

const omitFalseFlags = (values) =>
  Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== false),
  );

/** The command table of SMP group 64. docs/protocol.md is its specification. */
export const createLightingGroup = ({hardware, serial, key}) => {
  const {getState, getLamp} = hardware;

  const writeConfig = async (config) => {
    if (needsLocation(config) && getState().location === null) {
      return {rc: RESULT_CODES.badState};
    }
    const areSunTimersActive = !needsStartTimersCommand(
      config,
      getState().firmware,
    );
    await hardware.updateState({config, areSunTimersActive});
    getLamp().applyConfig(config, {areSunTimersActive});
    return {};
  };

  const readLocation = () => {
    const state = getState();
    return state.location === null
      ? {}
      : {...state.location, solarTable: decodeSite(state).solarTable};
  };

  return [
    {
      ...COMMANDS.challenge,
      isPublic: true,
      read: (payload, {nonce}) => ({serial, nonce}),
    },
    {
      ...COMMANDS.unlock,
      isPublic: true,
      schema: z.object({hmac: z.instanceof(Uint8Array)}),
      write: ({hmac}, session) => {
        session.isUnlocked = areBytesEqual(
          hmac,
          computeUnlockHmac(key, session.nonce),
        );
        return session.isUnlocked ? {} : {rc: RESULT_CODES.accessDenied};
      },
    },
    {...COMMANDS.info, read: hardware.getInfo},
    {
      ...COMMANDS.config,
      schema: configSchema,
      read: () => getState().config,
      write: writeConfig,
    },
    {
      ...COMMANDS.status,
      read: () =>
        omitFalseFlags({
          ...getLamp().getStatus(),
          firmware: getState().firmware,
          isClockSet: getState().clockOffsetMs !== null,
        }),
    },
    {
      ...COMMANDS.override,
      schema: overrideSchema,
      write: (override) => {
        if ('level' in override) {
          getLamp().setOverride(override);
        } else {
          getLamp().clearOverride();
        }
      },
    },
    {
      ...COMMANDS.startTimers,
      write: async () => {
        await hardware.updateState({areSunTimersActive: true});
        getLamp().startSunTimers();
      },
    },
    {
      ...COMMANDS.location,
      schema: solarLocationSchema,
      read: readLocation,
      write: ({solarTable, ...location}) =>
        hardware.updateSite(encodeLocation(location, solarTable)),
    },
    {
      ...COMMANDS.utcOffsets,
      schema: utcOffsetsSchema,
      read: () => getState().utcOffsets,
      write: (utcOffsets) => hardware.updateSite({utcOffsets}),
    },
    {
      ...COMMANDS.identify,
      write: () => {
        getLamp().identify();
      },
    },
  ];
};
