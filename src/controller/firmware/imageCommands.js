import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import {ControllerError} from '../controllerError';
import {COMMANDS, GROUPS} from '../smpCommands';
import {formatImageVersion} from './mcubootImage';

/** The result codes of SMP's image group, sent as `{err: {group, rc}}`. */
export const IMAGE_RESULT_CODES = {
  hashNotFound: 8,
  noFreeSlot: 9,
  writeFailed: 12,
  eraseFailed: 13,
  badHeader: 22,
  badMagic: 23,
  currentVersionNewer: 27,
  alreadyPending: 28,
  tooLarge: 30,
  testOnActiveSlot: 33,
};

/** For a request that makes the controller erase or hash a whole slot. */
export const SLOT_OPERATION_TIMEOUT_MS = 40000;

const ERROR_CODES = {
  [IMAGE_RESULT_CODES.noFreeSlot]: 'slotInUse',
  [IMAGE_RESULT_CODES.alreadyPending]: 'slotInUse',
  [IMAGE_RESULT_CODES.writeFailed]: 'flashError',
  [IMAGE_RESULT_CODES.eraseFailed]: 'flashError',
  [IMAGE_RESULT_CODES.tooLarge]: 'imageTooLarge',
};

// A controller may omit a false flag.
const flagSchema = z._default(z.boolean(), false);

const imageStateSchema = z.object({
  images: z.array(
    z.object({
      // A controller with several cores lists further images; 0 is the application.
      image: z._default(z.int(), 0),
      version: z.string().check(z.regex(/^\d+\.\d+/)),
      hash: z.instanceof(Uint8Array),
      active: flagSchema,
      pending: flagSchema,
      confirmed: flagSchema,
    }),
  ),
});

const uploadReplySchema = z.object({
  off: z.int().check(z.gte(0)),
  match: z.optional(z.boolean()),
});

/** Replaces a 'rejected' error by one that names the cause. */
const throwImageError = (cause) => {
  if (cause.code !== 'rejected') {
    throw cause;
  }
  const {group, rc, message} = cause;
  const code = (group === GROUPS.image && ERROR_CODES[rc]) || 'imageRefused';
  throw new ControllerError(code, message, {group, rc, cause});
};

const writeImageCommand = (client, command, payload, options) =>
  client.write(command, payload, options).catch(throwImageError);

const describeSlot = ({version, hash, pending, confirmed}) => ({
  version: formatImageVersion(...version.split('.').map(Number)),
  imageHash: bytesToHex(hash),
  isPending: pending,
  isConfirmed: confirmed,
});

const describeSlots = (reply) => {
  const slots = reply.images.filter(({image}) => image === 0);
  const running = slots.find(({active}) => active);
  const spare = slots.find(({active}) => !active);
  if (running === undefined) {
    throw new ControllerError('malformedReply', 'No image is listed as active');
  }
  return {
    running: describeSlot(running),
    spare: spare === undefined ? null : describeSlot(spare),
  };
};

/**
 * Resolves to `{running, spare}`, each `{version, imageHash, isPending,
 * isConfirmed}`. `spare` is null while that slot holds no image.
 */
export const readImageState = async (client) =>
  describeSlots(
    await client.read(COMMANDS.imageState, {schema: imageStateSchema}),
  );

export const eraseSpareSlot = (client) =>
  writeImageCommand(
    client,
    COMMANDS.imageErase,
    {},
    {timeoutMs: SLOT_OPERATION_TIMEOUT_MS},
  );

/** Resolves to `{off, match}`, where `off` is the next offset expected. */
export const writeChunk = (client, payload, timeoutMs) =>
  writeImageCommand(client, COMMANDS.imageUpload, payload, {
    schema: uploadReplySchema,
    timeoutMs,
  });

/** The next reset boots the image once; it reverts unless it is confirmed. */
export const markImageForTest = (client, imageHash) =>
  writeImageCommand(client, COMMANDS.imageState, {
    hash: hexToBytes(imageHash),
    confirm: false,
  });

export const confirmRunningImage = async (client) => {
  const reply = await writeImageCommand(
    client,
    COMMANDS.imageState,
    {confirm: true},
    {schema: imageStateSchema},
  );
  if (!describeSlots(reply).running.isConfirmed) {
    throw new ControllerError('imageRefused', 'The image stays unconfirmed');
  }
};
