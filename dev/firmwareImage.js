import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

const IMAGE_MAGIC = 0x96f3b83d;
const PROTECTED_TLV_MAGIC = 0x6908;
const TLV_MAGIC = 0x6907;
const SECURITY_COUNTER_TYPE = 0x50;
const SHA256_TYPE = 0x10;
const HEADER_SIZE = 512;
const TLV_PREFIX_SIZE = 8;

/** One TLV area with a single entry. */
const buildTlvArea = (magic, type, value) => {
  const area = new Uint8Array(TLV_PREFIX_SIZE + value.length);
  const view = new DataView(area.buffer);
  [magic, area.length, type, value.length].forEach((field, index) =>
    view.setUint16(index * 2, field, true),
  );
  area.set(value, TLV_PREFIX_SIZE);
  return area;
};

/** Fills `bytes` from a xorshift32 generator, so an image is reproducible. */
const fillPseudoRandom = (bytes, seed) => {
  let state = seed;
  for (let index = 0; index < bytes.length; index += 1) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    bytes[index] = state;
  }
};

/**
 * Returns an unsigned MCUboot image with a pseudo-random body, as a Uint8Array.
 * `version` is 'major.minor'. Its last 32 bytes are the image hash.
 */
export const buildFirmwareImage = ({
  version,
  bodySize = 256000,
  hasProtectedTlv = false,
}) => {
  const [major, minor] = version.split('.').map(Number);
  const protectedArea = hasProtectedTlv
    ? buildTlvArea(PROTECTED_TLV_MAGIC, SECURITY_COUNTER_TYPE, [1, 0, 0, 0])
    : [];
  const bodyEnd = HEADER_SIZE + bodySize;
  const hashedSize = bodyEnd + protectedArea.length;
  const image = new Uint8Array(hashedSize + TLV_PREFIX_SIZE + sha256.outputLen);

  const view = new DataView(image.buffer);
  view.setUint32(0, IMAGE_MAGIC, true);
  view.setUint16(8, HEADER_SIZE, true);
  view.setUint16(10, protectedArea.length, true);
  view.setUint32(12, bodySize, true);
  image.set([major, minor], 20);
  fillPseudoRandom(
    image.subarray(HEADER_SIZE, bodyEnd),
    major * 256 + minor + 1,
  );
  image.set(protectedArea, bodyEnd);

  const imageHash = sha256(image.subarray(0, hashedSize));
  image.set(buildTlvArea(TLV_MAGIC, SHA256_TYPE, imageHash), hashedSize);
  return image;
};

/** Returns the FirmwareRelease that describes `image`. */
export const buildFirmwareRelease = ({
  version,
  image,
  fileUrl = `https://firmware.example.test/polelux-${version}.bin`,
  kinds = ['luminaire', 'retrofitKit', 'sensor'],
}) => ({
  version,
  kinds,
  fileUrl,
  sizeBytes: image.length,
  sha256: bytesToHex(sha256(image)),
});
