import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import {IMAGE_RESULT_CODES} from '../controller/firmware/imageCommands';
import {computeSha256} from '../controller/firmware/imageVerification';
import {
  hasImageMagic,
  IMAGE_HEADER_SIZE,
  parseImage,
} from '../controller/firmware/mcubootImage';
import {COMMANDS, GROUPS, RESULT_CODES} from '../controller/smpCommands';
import {getRunningHash, isSwapDue} from './imageSlots';

const SLOT_SIZE = 3000000;

const bytesSchema = z.instanceof(Uint8Array);
const sizeSchema = z.int().check(z.gte(0));
const stateWriteSchema = z.union([
  z.object({hash: bytesSchema, confirm: z.literal(false)}),
  z.strictObject({confirm: z.literal(true)}),
]);
const chunkSchema = z.object({
  off: sizeSchema,
  data: bytesSchema,
  len: z.optional(sizeSchema),
  sha: z.optional(bytesSchema),
});

const createErrorReply = (name) => ({
  err: {group: GROUPS.image, rc: IMAGE_RESULT_CODES[name]},
});

/** Resolves to the spare slot's record for `bytes`, or null for no image. */
const inspectImage = async (bytes) => {
  try {
    const {version, imageHash, hashedSize} = parseImage(bytes);
    const actualHash = await computeSha256(bytes.subarray(0, hashedSize));
    const isValid = actualHash === imageHash;
    return {version, imageHash, isValid, isPending: false};
  } catch {
    return null;
  }
};

/** The command table of SMP group 1, as Zephyr implements it for MCUboot. */
export const createImageGroup = ({hardware}) => {
  // `{bytes, fileHash, offset}` while an upload is incomplete.
  let upload = null;

  const getSlots = () => hardware.getState().imageSlots;

  const updateSlots = (changes) =>
    hardware.updateState({imageSlots: {...getSlots(), ...changes}});

  const readState = () => {
    const {isConfirmed, spare} = getSlots();
    const running = {
      slot: 0,
      version: `${hardware.getState().firmware}.0`,
      hash: hexToBytes(getRunningHash(hardware.getState())),
      pending: false,
      confirmed: isConfirmed,
      active: true,
    };
    const other = spare && {
      slot: 1,
      version: `${spare.version}.0`,
      hash: hexToBytes(spare.imageHash),
      pending: spare.isPending,
      confirmed: !isConfirmed,
      active: false,
    };
    return {images: [running, other].filter(Boolean)};
  };

  const markForTest = async (imageHash) => {
    const {isConfirmed, spare} = getSlots();
    if (imageHash === getRunningHash(hardware.getState())) {
      return createErrorReply('testOnActiveSlot');
    }
    if (imageHash !== spare?.imageHash) {
      return createErrorReply('hashNotFound');
    }
    if (!isConfirmed) {
      return createErrorReply('alreadyPending');
    }
    await updateSlots({spare: {...spare, isPending: true}});
    return readState();
  };

  const confirmRunningImage = async () => {
    if (getSlots().spare?.isPending) {
      return createErrorReply('alreadyPending');
    }
    await updateSlots({isConfirmed: true});
    return readState();
  };

  const eraseSlot = async () => {
    if (isSwapDue(getSlots())) {
      return createErrorReply('noFreeSlot');
    }
    upload = null;
    await updateSlots({spare: null});
    return {};
  };

  const writeData = async ({off, data}) => {
    if (off !== upload?.offset) {
      return {off: upload?.offset ?? 0};
    }
    const {bytes, fileHash} = upload;
    if (off + data.length > bytes.length) {
      return {rc: RESULT_CODES.invalid};
    }
    await hardware.waitForFlashWrite(data.length);
    bytes.set(data, off);
    upload.offset += data.length;
    if (upload.offset < bytes.length) {
      return {off: upload.offset};
    }
    upload = null;
    await updateSlots({spare: await inspectImage(bytes)});
    return fileHash === null
      ? {off: bytes.length}
      : {off: bytes.length, match: (await computeSha256(bytes)) === fileHash};
  };

  const startUpload = async ({len, sha, data}) => {
    if (len === undefined || data.length < IMAGE_HEADER_SIZE) {
      return createErrorReply('badHeader');
    }
    if (!hasImageMagic(data)) {
      return createErrorReply('badMagic');
    }
    if (len > SLOT_SIZE) {
      return createErrorReply('tooLarge');
    }
    const fileHash = sha === undefined ? null : bytesToHex(sha);
    if (fileHash !== null && fileHash === upload?.fileHash) {
      return {off: upload.offset};
    }
    const eraseReply = await eraseSlot();
    if ('err' in eraseReply) {
      return eraseReply;
    }
    upload = {bytes: new Uint8Array(len), fileHash, offset: 0};
    return writeData({off: 0, data});
  };

  return [
    {
      ...COMMANDS.imageState,
      schema: stateWriteSchema,
      read: readState,
      write: ({hash, confirm}) =>
        confirm ? confirmRunningImage() : markForTest(bytesToHex(hash)),
    },
    {
      ...COMMANDS.imageUpload,
      schema: chunkSchema,
      write: (chunk) =>
        chunk.off === 0 ? startUpload(chunk) : writeData(chunk),
    },
    {...COMMANDS.imageErase, write: eraseSlot},
  ];
};
