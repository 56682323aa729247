import {rejectOnAbort} from '../cancellation';
import {ControllerError} from '../controllerError';
import {
  eraseSpareSlot,
  SLOT_OPERATION_TIMEOUT_MS,
  writeChunk,
} from './imageCommands';
import {buildChunk, getFrameSize} from './uploadChunks';

export const MAX_UPLOAD_ATTEMPTS = 3;

const CHUNK_TIMEOUT_MS = 10000;
const RETRIED_ERROR_CODES = ['timeout', 'malformedReply', 'uploadCorrupted'];

const sendChunk = (client, image, offset) => {
  const frameSize = getFrameSize({
    ...client.getBufferParameters(),
    packetSize: client.packetSize,
  });
  const chunk = buildChunk(image, offset, frameSize);
  const endOffset = offset + chunk.data.length;
  // The first chunk can start an erase, and the last one a hash of the slot.
  const isSlow = offset === 0 || endOffset === image.bytes.length;
  const reply = writeChunk(
    client,
    chunk,
    isSlow ? SLOT_OPERATION_TIMEOUT_MS : CHUNK_TIMEOUT_MS,
  );
  // After a failure, the replies to later chunks are never awaited.
  reply.catch(() => {});
  return {endOffset, reply};
};

/**
 * Sends chunks from `startOffset`, the first chunk of the image alone and the
 * others pipelined. Resolves to the offset that the controller expects next:
 * the image's size, unless it disagreed with a chunk's offset.
 */
const sendChunks = async (client, image, startOffset, {signal, onOffset}) => {
  const size = image.bytes.length;
  const sentChunks = [];
  let sentOffset = startOffset;
  let acceptedOffset = startOffset;
  while (acceptedOffset < size) {
    const windowSize = acceptedOffset === 0 ? 1 : client.getMaxInFlight();
    while (sentOffset < size && sentChunks.length < windowSize) {
      sentChunks.push(sendChunk(client, image, sentOffset));
      sentOffset = sentChunks.at(-1).endOffset;
    }
    const {endOffset, reply} = sentChunks.shift();
    const {off, match} = await rejectOnAbort(reply, signal);
    if (match === false || off > size) {
      throw new ControllerError(
        'uploadCorrupted',
        `The controller replied off ${off} of ${size}, match ${match}`,
      );
    }
    if (off !== endOffset) {
      return off;
    }
    acceptedOffset = off;
    onOffset(off);
  }
  return size;
};

const attemptUpload = async (client, image, {signal, onOffset}) => {
  onOffset(0);
  // Without the erase, a controller that knows the file's hash would resume.
  await rejectOnAbort(eraseSpareSlot(client), signal);
  let offset = 0;
  while (offset < image.bytes.length) {
    const nextOffset = await sendChunks(client, image, offset, {
      signal,
      onOffset,
    });
    if (nextOffset <= offset) {
      throw new ControllerError(
        'uploadCorrupted',
        `The controller expects offset ${nextOffset} after offset ${offset}`,
      );
    }
    offset = nextOffset;
  }
};

/**
 * Uploads verifyImage's result to the spare slot, which never affects the
 * running firmware. A lost reply or a corrupted transfer restarts at offset 0,
 * up to MAX_UPLOAD_ATTEMPTS. `onProgress` gets `{sentBytes, attemptNumber}`.
 */
export const uploadImage = async (client, image, {signal, onProgress}) => {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await attemptUpload(client, image, {
        signal,
        onOffset: (sentBytes) => onProgress({sentBytes, attemptNumber}),
      });
    } catch (error) {
      if (
        !RETRIED_ERROR_CODES.includes(error.code) ||
        attemptNumber === MAX_UPLOAD_ATTEMPTS
      ) {
        throw error;
      }
    }
  }
};
