import {bytesToHex} from '@noble/hashes/utils.js';
import {ControllerError} from '../controllerError';

export const IMAGE_HEADER_SIZE = 32;

const IMAGE_MAGIC = 0x96f3b83d;
const PROTECTED_TLV_MAGIC = 0x6908;
const TLV_MAGIC = 0x6907;
// An area starts with magic and length, an entry with type and length.
const TLV_PREFIX_SIZE = 4;
const SHA256_TYPE = 0x10;
const SHA256_SIZE = 32;

const createImageError = (message) =>
  new ControllerError('notAnImage', message);

const createView = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Returns the app's 'x.yy' form of an MCUboot version. */
export const formatImageVersion = (major, minor) =>
  `${major}.${String(minor).padStart(2, '0')}`;

export const hasImageMagic = (bytes) =>
  bytes.length >= IMAGE_HEADER_SIZE &&
  createView(bytes).getUint32(0, true) === IMAGE_MAGIC;

/** Returns the offset at which the TLV area that starts at `offset` ends. */
const getTlvAreaEnd = (view, offset, magic) => {
  if (
    offset + TLV_PREFIX_SIZE > view.byteLength ||
    view.getUint16(offset, true) !== magic
  ) {
    throw createImageError(`No TLV area with magic ${magic} at ${offset}`);
  }
  const endOffset = offset + view.getUint16(offset + 2, true);
  if (endOffset > view.byteLength) {
    throw createImageError(`The TLV area at ${offset} exceeds the file`);
  }
  return endOffset;
};

const findHashOffset = (view, areaOffset) => {
  const areaEnd = getTlvAreaEnd(view, areaOffset, TLV_MAGIC);
  let offset = areaOffset + TLV_PREFIX_SIZE;
  while (offset + TLV_PREFIX_SIZE + SHA256_SIZE <= areaEnd) {
    const type = view.getUint16(offset, true);
    const length = view.getUint16(offset + 2, true);
    if (type === SHA256_TYPE && length === SHA256_SIZE) {
      return offset + TLV_PREFIX_SIZE;
    }
    offset += TLV_PREFIX_SIZE + length;
  }
  throw createImageError(`The TLV area at ${areaOffset} has no SHA-256 entry`);
};

/**
 * Returns `{version, imageHash, hashedSize}`, or throws 'notAnImage'.
 * `imageHash` is the hex SHA-256 that the image declares for its first
 * `hashedSize` bytes. It identifies the image; the bootloader verifies it.
 */
export const parseImage = (bytes) => {
  if (!hasImageMagic(bytes)) {
    throw createImageError('The file has no MCUboot header');
  }
  const view = createView(bytes);
  const headerSize = view.getUint16(8, true);
  const protectedSize = view.getUint16(10, true);
  const bodyEnd = headerSize + view.getUint32(12, true);
  const hashedSize = bodyEnd + protectedSize;
  if (headerSize < IMAGE_HEADER_SIZE) {
    throw createImageError(`Header size ${headerSize} is too small`);
  }
  if (
    protectedSize > 0 &&
    getTlvAreaEnd(view, bodyEnd, PROTECTED_TLV_MAGIC) !== hashedSize
  ) {
    throw createImageError(`The protected TLV area is not ${protectedSize} B`);
  }
  const hashOffset = findHashOffset(view, hashedSize);
  return {
    version: formatImageVersion(bytes[20], bytes[21]),
    imageHash: bytesToHex(bytes.subarray(hashOffset, hashOffset + SHA256_SIZE)),
    hashedSize,
  };
};
