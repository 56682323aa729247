import {hexToBytes} from '@noble/hashes/utils.js';
import {encode} from 'cborg';
import {ControllerError} from '../controllerError';
import {HEADER_SIZE} from '../smpFrame';
import {IMAGE_HEADER_SIZE} from './mcubootImage';

// With fewer packets a buffer, round trips limit the upload and not the radio,
// so a full buffer is faster than full packets.
const MIN_ALIGNED_PACKET_COUNT = 4;
const MAX_ONE_BYTE_LENGTH = 0xff;

/** The size of an upload frame: whole packets, so that none leaves half empty. */
export const getFrameSize = ({bufferSize, packetSize}) => {
  const packetCount = Math.floor(bufferSize / packetSize);
  return packetCount >= MIN_ALIGNED_PACKET_COUNT
    ? packetCount * packetSize
    : bufferSize;
};

const getDataCapacity = (fields, frameSize) => {
  const freeSize =
    frameSize -
    HEADER_SIZE -
    encode({...fields, data: new Uint8Array(0)}).length;
  // CBOR adds one byte for the data's length, or two from 256 bytes.
  return freeSize - 1 > MAX_ONE_BYTE_LENGTH ? freeSize - 2 : freeSize - 1;
};

/** Returns the upload payload that starts at `offset` and fills `frameSize`. */
export const buildChunk = ({bytes, fileHash}, offset, frameSize) => {
  const fields =
    offset === 0
      ? {off: 0, len: bytes.length, sha: hexToBytes(fileHash)}
      : {off: offset};
  const capacity = getDataCapacity(fields, frameSize);
  if (capacity < IMAGE_HEADER_SIZE) {
    throw new ControllerError(
      'unsupportedController',
      `Frame size ${frameSize} leaves no room for an image header`,
    );
  }
  return {...fields, data: bytes.subarray(offset, offset + capacity)};
};
