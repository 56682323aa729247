import {fromByteArray, toByteArray} from 'base64-js';
import * as z from 'zod/mini';
import {utcOffsetsSchema} from '../controller/lightingMessages';
import {configShapeSchema} from '../lighting/configSchema';
import {infoSchema} from '../lighting/infoSchema';
import {locationSchema} from '../lighting/location';
import {createSite} from '../lighting/site';
import {FACTORY_IMAGE_SLOTS, imageSlotsSchema} from './imageSlots';

const INITIAL_TEMP_C = 24;

/** All that a simulated controller keeps across an app restart, as JSON. */
export const simulatorStateSchema = z.object({
  firmware: infoSchema.shape.firmware,
  imageSlots: imageSlotsSchema,
  config: configShapeSchema,
  areSunTimersActive: z.boolean(),
  location: z.nullable(locationSchema),
  solarTableBase64: z.nullable(z.base64()),
  utcOffsets: utcOffsetsSchema,
  // The controller's time minus the phone's; null while the clock is unset.
  clockOffsetMs: z.nullable(z.number()),
  tempC: z.number(),
  arePassersByEnabled: z.boolean(),
  isPowerReductionInputActive: z.boolean(),
});

export const createInitialState = ({info, config, clock}) => ({
  firmware: info.firmware,
  imageSlots: FACTORY_IMAGE_SLOTS,
  config,
  areSunTimersActive: true,
  location: null,
  solarTableBase64: null,
  utcOffsets: createSite({location: null, clock}).utcOffsets,
  clockOffsetMs: 0,
  tempC: INITIAL_TEMP_C,
  arePassersByEnabled: true,
  isPowerReductionInputActive: false,
});

/** The state fields for a location and its solar table, or for neither. */
export const encodeLocation = (location, solarTable) => ({
  location: location && {lat: location.lat, lon: location.lon},
  solarTableBase64: solarTable && fromByteArray(solarTable),
});

export const decodeSite = ({solarTableBase64, utcOffsets}) => ({
  solarTable: solarTableBase64 === null ? null : toByteArray(solarTableBase64),
  utcOffsets,
});
