import {decode, encode} from 'cborg';
import {ControllerError} from './controllerError';

export const HEADER_SIZE = 8;
export const OPERATIONS = {
  read: 0,
  readResponse: 1,
  write: 2,
  writeResponse: 3,
};

// SMP v2 has the value 1 in the header's version bits.
const VERSION_BITS = 1;
const MAX_PAYLOAD_LENGTH = 0xffff;

export const getResponseOperation = (requestOperation) => requestOperation + 1;

/** Returns one whole frame. `encodePayload` turns the payload into CBOR. */
export const encodeFrame = (
  {operation, group, sequence, command, payload},
  encodePayload = encode,
) => {
  const payloadBytes = encodePayload(payload);
  if (payloadBytes.length > MAX_PAYLOAD_LENGTH) {
    throw new RangeError(
      `Payload length ${payloadBytes.length} exceeds ${MAX_PAYLOAD_LENGTH}`,
    );
  }
  const bytes = new Uint8Array(HEADER_SIZE + payloadBytes.length);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, (VERSION_BITS << 3) | operation);
  view.setUint16(2, payloadBytes.length);
  view.setUint16(4, group);
  view.setUint8(6, sequence);
  view.setUint8(7, command);
  bytes.set(payloadBytes, HEADER_SIZE);
  return bytes;
};

/** Returns null unless `bytes` starts with an SMP v1 or v2 header. */
export const decodeHeader = (bytes) => {
  if (bytes.length < HEADER_SIZE) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, HEADER_SIZE);
  const operation = view.getUint8(0) & 0b111;
  const versionBits = view.getUint8(0) >> 3;
  if (operation > OPERATIONS.writeResponse || versionBits > VERSION_BITS) {
    return null;
  }
  return {
    operation,
    frameSize: HEADER_SIZE + view.getUint16(2),
    group: view.getUint16(4),
    sequence: view.getUint8(6),
    command: view.getUint8(7),
  };
};

const decodePayload = (bytes) => {
  const CBOR_MAJOR_TYPE_MAP = 5;
  if (bytes[0] >> 5 !== CBOR_MAJOR_TYPE_MAP) {
    throw new ControllerError('malformedReply', 'Payload is not a CBOR map');
  }
  try {
    return decode(bytes, {rejectDuplicateMapKeys: true});
  } catch (cause) {
    throw new ControllerError('malformedReply', 'Payload is not valid CBOR', {
      cause,
    });
  }
};

/** Decodes one whole frame. Throws a 'malformedReply' ControllerError. */
export const decodeFrame = (bytes) => {
  const header = decodeHeader(bytes);
  if (header === null) {
    throw new ControllerError('malformedReply', 'Frame has no valid header');
  }
  const {frameSize, ...fields} = header;
  if (bytes.length !== frameSize) {
    throw new ControllerError(
      'malformedReply',
      `Frame has ${bytes.length} bytes, but its header declares ${frameSize}`,
    );
  }
  return {...fields, payload: decodePayload(bytes.subarray(HEADER_SIZE))};
};

/** Splits a frame into packets of at most `packetSize` bytes. */
export const splitFrame = (bytes, packetSize) => {
  const packets = [];
  for (let offset = 0; offset < bytes.length; offset += packetSize) {
    packets.push(bytes.subarray(offset, offset + packetSize));
  }
  return packets;
};
