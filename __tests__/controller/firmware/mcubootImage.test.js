import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {
  buildFirmwareImage,
  buildFirmwareRelease,
} from '../../../dev/firmwareImage';
import {
  computeSha256,
  verifyImage,
} from '../../../src/controller/firmware/imageVerification';
import {parseImage} from '../../../src/controller/firmware/mcubootImage';
import {corruptByte, IMAGE, RELEASE} from '../../support/firmwareServer';

const SMALL_IMAGE = buildFirmwareImage({
  version: '1.83',
  bodySize: 16,
  hasProtectedTlv: true,
});

const hashWithNode = (bytes) =>
  createHash('sha256').update(bytes).digest('hex');

const getParseErrorCode = (bytes) => {
  try {
    parseImage(bytes);
    return null;
  } catch (error) {
    return error.code ?? error;
  }
};

describe('parseImage', () => {
  test.each([
    ['without', IMAGE],
    ['with', SMALL_IMAGE],
  ])('reads an image %s a protected TLV area', (name, bytes) => {
    const hashedSize = bytes.length - 40;
    expect(parseImage(bytes)).toEqual({
      version: '1.83',
      imageHash: hashWithNode(bytes.subarray(0, hashedSize)),
      hashedSize,
    });
  });

  test('finds the hash behind another TLV entry', () => {
    const areaOffset = IMAGE.length - 40;
    const bytes = Uint8Array.from([
      ...IMAGE.subarray(0, areaOffset),
      ...[0x07, 0x69, 47, 0],
      ...[0x01, 0, 3, 0, 7, 7, 7],
      ...IMAGE.subarray(areaOffset + 4),
    ]);
    expect(parseImage(bytes)).toEqual(parseImage(IMAGE));
  });

  test('pads a one-digit minor version', () => {
    const bytes = buildFirmwareImage({version: '2.05', bodySize: 16});
    expect(parseImage(bytes).version).toBe('2.05');
  });

  test('refuses an image that is cut at any length', () => {
    const errorCodes = Array.from(SMALL_IMAGE, (byte, length) =>
      getParseErrorCode(SMALL_IMAGE.subarray(0, length)),
    );
    expect(new Set(errorCodes)).toEqual(new Set(['notAnImage']));
  });

  test('throws nothing but notAnImage for any changed byte', () => {
    fc.assert(
      fc.property(
        fc.nat(SMALL_IMAGE.length - 1),
        fc.nat(255),
        (index, byte) => {
          const bytes = SMALL_IMAGE.slice();
          bytes[index] = byte;
          expect([null, 'notAnImage']).toContain(getParseErrorCode(bytes));
        },
      ),
      {seed: 5, numRuns: 3000},
    );
  });
});

test.each([0, 1, 4096, 4097, 20000])(
  'computeSha256 agrees with Node for %i bytes',
  async (size) => {
    const bytes = IMAGE.subarray(0, size);
    expect(await computeSha256(bytes)).toBe(hashWithNode(bytes));
  },
);

describe('verifyImage', () => {
  const text = new TextEncoder().encode('<html>Not found</html>'.repeat(5));

  test('tells the hash of the image from that of the file', async () => {
    expect(await verifyImage(IMAGE, RELEASE)).toMatchObject({
      fileHash: hashWithNode(IMAGE),
      imageHash: hashWithNode(IMAGE.subarray(0, -40)),
    });
  });

  test.each([
    ['wrongSize', IMAGE.subarray(0, -1), RELEASE],
    ['wrongHash', corruptByte(IMAGE, 600), RELEASE],
    ['notAnImage', text, buildFirmwareRelease({version: '1.83', image: text})],
    ['wrongVersion', IMAGE, {...RELEASE, version: '1.84'}],
  ])('rejects with %s', (code, bytes, release) =>
    expect(verifyImage(bytes, release)).rejects.toMatchObject({code}),
  );
});
