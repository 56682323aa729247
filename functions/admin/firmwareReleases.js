import {createHash} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {DEVICE_KINDS, getReleaseCollection} from '../releases.js';

const IMAGE_MAGIC = 0x96f3b83d;
const IMAGE_HEADER_BYTES = 32;

/** Reads the version from the MCUboot header, so it cannot be mistyped. */
const readImageVersion = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (
    bytes.length < IMAGE_HEADER_BYTES ||
    view.getUint32(0, true) !== IMAGE_MAGIC
  ) {
    throw new Error('The file is not an MCUboot image: wrong header magic');
  }
  const tlvOffset =
    view.getUint16(8, true) +
    view.getUint32(12, true) +
    view.getUint16(10, true);
  if (
    tlvOffset + 4 > bytes.length ||
    tlvOffset + view.getUint16(tlvOffset + 2, true) > bytes.length
  ) {
    throw new Error(`The MCUboot image is truncated at ${bytes.length} bytes`);
  }
  return `${bytes[20]}.${String(bytes[21]).padStart(2, '0')}`;
};

const checkKinds = (kinds) => {
  if (
    kinds.length === 0 ||
    !kinds.every((kind) => DEVICE_KINDS.includes(kind))
  ) {
    throw new Error(
      `kinds "${kinds}" must be one or more of ${DEVICE_KINDS.join(', ')}`,
    );
  }
};

const checkFileUrl = (fileUrl) => {
  const url = URL.canParse(fileUrl) ? new URL(fileUrl) : null;
  if (url?.protocol !== 'https:' && url?.hostname !== '127.0.0.1') {
    throw new Error(`fileUrl "${fileUrl}" must be an HTTPS URL`);
  }
};

const queryVersion = (version) =>
  getReleaseCollection().where('version', '==', version);

/**
 * Publishes the image `bytes`, hosted at `fileUrl`, and resolves to its
 * FirmwareRelease. Rejects if one of `kinds` already has that version.
 */
export const publishRelease = async ({bytes, fileUrl, kinds}) => {
  checkKinds(kinds);
  checkFileUrl(fileUrl);
  const release = {
    version: readImageVersion(bytes),
    kinds: DEVICE_KINDS.filter((kind) => kinds.includes(kind)),
    fileUrl,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
  await getFirestore().runTransaction(async (transaction) => {
    const {docs} = await transaction.get(queryVersion(release.version));
    const publishedKind = docs
      .flatMap((document) => document.get('kinds'))
      .find((kind) => kinds.includes(kind));
    if (publishedKind) {
      throw new Error(
        `Version ${release.version} is already published for ${publishedKind}`,
      );
    }
    transaction.create(getReleaseCollection().doc(), release);
  });
  return release;
};

/** Removes `version` from the release list, for every kind. */
export const withdrawRelease = async (version) => {
  const {docs} = await queryVersion(version).get();
  if (docs.length === 0) {
    throw new Error(`Version ${version} is not published`);
  }
  await Promise.all(docs.map(({ref}) => ref.delete()));
};
