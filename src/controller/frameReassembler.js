import {concatBytes} from '@noble/hashes/utils.js';
import {ControllerError} from './controllerError';
import {decodeFrame, decodeHeader, HEADER_SIZE} from './smpFrame';

const NO_BYTES = new Uint8Array(0);

/**
 * Joins packets of any size into frames and calls `onFrame(decodedFrame)`.
 *
 * A frame that is larger than `maxFrameSize` or fails to decode goes to
 * `onError(error, header)`. After that, and after bytes that are no header,
 * the rest of the packet is dropped: a sender starts each frame in a new one.
 */
export const createFrameReassembler = ({maxFrameSize, onFrame, onError}) => {
  let buffer = NO_BYTES;

  const discardPartialFrame = () => {
    buffer = NO_BYTES;
  };

  /** Removes and returns the first frame, or null if it is incomplete. */
  const takeFrame = ({frameSize}) => {
    if (frameSize > maxFrameSize) {
      throw new ControllerError(
        'malformedReply',
        `Frame size ${frameSize} exceeds the limit of ${maxFrameSize}`,
      );
    }
    if (buffer.length < frameSize) {
      return null;
    }
    const frame = decodeFrame(buffer.subarray(0, frameSize));
    buffer = buffer.subarray(frameSize);
    return frame;
  };

  const addPacket = (packet) => {
    buffer = concatBytes(buffer, packet);
    while (buffer.length >= HEADER_SIZE) {
      const header = decodeHeader(buffer);
      if (header === null) {
        discardPartialFrame();
        return;
      }
      let frame;
      try {
        frame = takeFrame(header);
      } catch (error) {
        discardPartialFrame();
        onError(error, header);
        return;
      }
      if (frame === null) {
        return;
      }
      onFrame(frame);
    }
  };

  return {addPacket, discardPartialFrame};
};
