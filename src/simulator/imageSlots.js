import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

/** The two MCUboot slots. An image is kept as its version and hash only. */
export const imageSlotsSchema = z.object({
  // Null for the factory image, whose hash follows from its version.
  runningHash: z.nullable(z.string()),
  isConfirmed: z.boolean(),
  spare: z.nullable(
    z.object({
      version: z.string(),
      imageHash: z.string(),
      isValid: z.boolean(),
      isPending: z.boolean(),
    }),
  ),
});

export const FACTORY_IMAGE_SLOTS = {
  runningHash: null,
  isConfirmed: true,
  spare: null,
};

export const getRunningHash = ({firmware, imageSlots}) =>
  imageSlots.runningHash ?? bytesToHex(sha256(utf8ToBytes(firmware)));

/** True if the next boot swaps the slots: for a test, or to revert one. */
export const isSwapDue = ({isConfirmed, spare}) =>
  spare !== null && (spare.isPending || !isConfirmed);

/** Returns the state fields after MCUboot has handled a swap that is due. */
export const swapImages = (state) => {
  const {spare} = state.imageSlots;
  if (!spare.isValid) {
    return {imageSlots: {...state.imageSlots, spare: null}};
  }
  return {
    firmware: spare.version,
    imageSlots: {
      runningHash: spare.imageHash,
      isConfirmed: !spare.isPending,
      spare: {
        version: state.firmware,
        imageHash: getRunningHash(state),
        isValid: true,
        isPending: false,
      },
    },
  };
};
