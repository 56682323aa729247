import {sha256} from '@noble/hashes/sha2.js';
import {asyncLoop, bytesToHex} from '@noble/hashes/utils.js';
import {compareFirmwareVersions} from '../../lighting/firmwareVersion';
import {ControllerError} from '../controllerError';
import {parseImage} from './mcubootImage';

const HASH_BLOCK_SIZE = 4096;
const YIELD_INTERVAL_MS = 25;

/**
 * Resolves to the hex SHA-256. It yields to the event loop at intervals, because
 * Hermes takes seconds for a large image.
 */
export const computeSha256 = async (bytes) => {
  const hash = sha256.create();
  const blockCount = Math.ceil(bytes.length / HASH_BLOCK_SIZE);
  await asyncLoop(blockCount, YIELD_INTERVAL_MS, (index) => {
    const offset = index * HASH_BLOCK_SIZE;
    hash.update(bytes.subarray(offset, offset + HASH_BLOCK_SIZE));
  });
  return bytesToHex(hash.digest());
};

/**
 * Checks that `bytes` is the MCUboot image that `release` describes. Resolves to
 * `{bytes, fileHash, imageHash}`, the hashes in hex.
 */
export const verifyImage = async (bytes, release) => {
  if (bytes.length !== release.sizeBytes) {
    throw new ControllerError(
      'wrongSize',
      `Expected ${release.sizeBytes} bytes, received ${bytes.length}`,
    );
  }
  const fileHash = await computeSha256(bytes);
  if (fileHash !== release.sha256) {
    throw new ControllerError(
      'wrongHash',
      `Expected sha256 ${release.sha256}, computed ${fileHash}`,
    );
  }
  const {version, imageHash} = parseImage(bytes);
  if (compareFirmwareVersions(version, release.version) !== 0) {
    throw new ControllerError(
      'wrongVersion',
      `Expected version ${release.version}, the image header has ${version}`,
    );
  }
  return {bytes, fileHash, imageHash};
};
