import fc from 'fast-check';
import {validate as isUuid, version as getUuidVersion} from 'uuid';
import {
  getDeviceId,
  parseControllerCode,
  parseKey,
  parseSerial,
} from '../../src/controller/controllerCode';

const SERIAL = 'PX-2641-00187';
const KEY = '7K3M9QXD2HFT8WNB';
const CODE = `POLELUX:1:${SERIAL}:${KEY}`;

test.each([
  ['the canonical form', CODE],
  ['lower case', CODE.toLowerCase()],
  ['surrounding white space', ` \n${CODE}\r\n\t`],
  ['a grouped key', `POLELUX:1:${SERIAL}:7K3M-9QXD 2HFT-8WNB`],
])('parses a code with %s', (name, text) => {
  expect(parseControllerCode(text)).toEqual({serial: SERIAL, key: KEY});
});

test.each([
  ['empty text', ''],
  ['a URL', `https://example.com/${CODE}`],
  ['another format version', `POLELUX:2:${SERIAL}:${KEY}`],
  ['an extra field', `${CODE}:1`],
  ['a serial of 3 characters', `POLELUX:1:PX1:${KEY}`],
  ['a serial of 21 characters', `POLELUX:1:${'A'.repeat(21)}:${KEY}`],
  ['a key of 15 characters', CODE.slice(0, -1)],
  ['a key of 17 characters', `${CODE}0`],
  ['a U in the key', `${CODE.slice(0, -1)}U`],
  ['a letter whose upper case is ASCII', `POLELUX:1:ſN-0001:${KEY}`],
  ['ten million characters', `POLELUX:1:${SERIAL}:${'- '.repeat(5e6)}x`],
  ['null', null],
  ['a number', 1],
])('refuses %s', (name, text) => {
  expect(parseControllerCode(text)).toBeNull();
});

test('refuses arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), (text) => {
      expect(parseControllerCode(text)).toBeNull();
    }),
    {seed: 1},
  );
});

test('reads O as 0, and I and L as 1, in a key', () => {
  expect(parseKey('oOiI lL23 4567 89ab')).toBe('00111123456789AB');
});

test('keeps O, I and L in a serial', () => {
  expect(parseSerial(' oil-1 ')).toBe('OIL-1');
});

test('derives a version 5 UUID that depends only on the serial', () => {
  const id = getDeviceId(SERIAL);
  expect([isUuid(id), getUuidVersion(id)]).toEqual([true, 5]);
  // Computed with Python's uuid.uuid5.
  expect(id).toBe('404eac45-8857-54c9-b482-fd463b9616d4');
});
