import * as z from 'zod/mini';

const optionalText = z.nullable(z.string());

// Entries outlive their device, so they hold no key, photo or location.
const commonFields = {
  id: z.string(),
  time: z.number(),
  userEmail: optionalText,
  deviceId: z.string(),
  serial: z.string(),
  deviceName: z.string(),
  firmware: z.string(),
};

const writeEntrySchema = z.object({
  ...commonFields,
  type: z.literal('write'),
  source: z.string(),
  beforeId: optionalText,
  afterId: z.string(),
  errorCode: optionalText,
  startTimers: optionalText,
  profileName: optionalText,
  replacedSerial: optionalText,
});

const firmwareEntrySchema = z.object({
  ...commonFields,
  type: z.literal('firmware'),
  fromVersion: z.string(),
  toVersion: z.string(),
  errorMessage: optionalText,
});

// The common fields describe the new controller.
const replacementEntrySchema = z.object({
  ...commonFields,
  type: z.literal('replacement'),
  replacedDeviceId: z.string(),
  replacedSerial: z.string(),
});

export const historyEntrySchema = z.discriminatedUnion('type', [
  writeEntrySchema,
  firmwareEntrySchema,
  replacementEntrySchema,
]);

/** The devices in whose history `entry` appears. */
export const listEntryDeviceIds = (entry) =>
  entry.type === 'replacement'
    ? [entry.deviceId, entry.replacedDeviceId]
    : [entry.deviceId];

export const listEntryConfigIds = (entry) =>
  entry.type === 'write'
    ? [entry.beforeId, entry.afterId].filter((id) => id !== null)
    : [];
