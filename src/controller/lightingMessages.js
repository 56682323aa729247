import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import {locationSchema} from '../lighting/location';
import {SOLAR_TABLE_BYTES} from '../lighting/solarTable';

export const NONCE_LENGTH = 16;

const defineBytes = (length) =>
  z.instanceof(Uint8Array).check(z.refine((bytes) => bytes.length === length));

// A controller may omit a false flag.
const flagSchema = z._default(z.boolean(), false);

export const challengeSchema = z.object({
  serial: z.string(),
  nonce: defineBytes(NONCE_LENGTH),
});

export const statusSchema = z.object({
  state: z.enum(['timer', 'sensor', 'pst', 'idle']),
  tempC: z.number(),
  outputPct: z.number(),
  firmware: z.string(),
  cctK: z._default(z.nullable(z.number()), null),
  isOverridden: flagSchema,
  isGated: flagSchema,
  isThermalLimited: flagSchema,
  isInsectDimActive: flagSchema,
  isClockSet: flagSchema,
});

export const solarLocationSchema = z.extend(locationSchema, {
  solarTable: defineBytes(SOLAR_TABLE_BYTES),
});

export const utcOffsetsSchema = z.object({
  offsetMin: z.int(),
  transitions: z.array(z.tuple([z.int(), z.int()])),
});

export const datetimeSchema = z.object({
  datetime: z.iso.datetime({local: true}),
});

/** SMP's datetime is `YYYY-MM-DDTHH:MM:SS`, in UTC and without a zone. */
export const formatDatetime = (epochMs) =>
  new Date(epochMs).toISOString().slice(0, 19);

/** Ignores fractional seconds, which Zephyr can be built to send. */
export const parseDatetime = (datetime) =>
  Date.parse(`${datetime.slice(0, 19)}Z`);

export const areBytesEqual = (a, b) =>
  a.length === b.length && a.every((byte, index) => byte === b[index]);

export const computeUnlockHmac = (key, nonce) =>
  hmac(sha256, utf8ToBytes(key), nonce);
