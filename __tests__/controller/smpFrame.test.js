import {bytesToHex, concatBytes, hexToBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {createFrameReassembler} from '../../src/controller/frameReassembler';
import {
  decodeFrame,
  encodeFrame,
  splitFrame,
} from '../../src/controller/smpFrame';
import {exchanges} from './fixtures/zephyrExchanges.json';

const replies = exchanges.map(({response}) => hexToBytes(response));

// The fixture writes byte strings in hex.
const toFixtureForm = (frame) =>
  JSON.parse(
    JSON.stringify(frame, (key, value) =>
      value instanceof Uint8Array ? bytesToHex(value) : value,
    ),
  );

const reassemblePackets = (packets) => {
  const frames = [];
  const errors = [];
  const reassembler = createFrameReassembler({
    maxFrameSize: 1000,
    onFrame: (frame) => frames.push(toFixtureForm(frame)),
    onError: (error) => errors.push(error.code),
  });
  packets.forEach(reassembler.addPacket);
  return {frames, errors};
};

test.each(exchanges)(
  "decodes Zephyr's reply: $name",
  ({response, expected}) => {
    expect(toFixtureForm(decodeFrame(hexToBytes(response)))).toEqual(expected);
  },
);

test.each(exchanges.filter(({request}) => request))(
  'encodes the request that Zephyr accepted: $name',
  ({request}) => {
    expect(bytesToHex(encodeFrame(decodeFrame(hexToBytes(request))))).toBe(
      request,
    );
  },
);

test('decodes a frame that is a view into a larger buffer', () => {
  const bytes = concatBytes(new Uint8Array(3), replies[0]).subarray(3);
  expect(decodeFrame(bytes)).toEqual(exchanges[0].expected);
});

test.each([
  ['a short header', '0b0000'],
  ['a truncated payload', '0b00000700000000bf61726268'],
  ['bytes after the payload', '0b00000100000000a000'],
  ['an unknown operation', '0f00000100000000a0'],
  ['no payload', '0b00000000000000'],
  ['a payload that is not a map', '0b0000010000000080'],
  ['an unterminated map', '0b00000100000000bf'],
  ['a duplicate key', '0b00000700000000a2616101616102'],
])('refuses a frame with %s', (name, hex) => {
  expect(() => decodeFrame(hexToBytes(hex))).toThrow(
    expect.objectContaining({code: 'malformedReply'}),
  );
});

test('refuses to encode a payload that the length field cannot hold', () => {
  const payload = {data: new Uint8Array(0x10000)};
  expect(() => encodeFrame({...exchanges[0].expected, payload})).toThrow(
    RangeError,
  );
});

test("reassembles Zephyr's replies at any fragmentation", () => {
  const stream = concatBytes(...replies);
  const offsetsArbitrary = fc.uniqueArray(fc.nat(stream.length), {
    size: 'large',
  });
  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const ends = [...offsets.sort((a, b) => a - b), stream.length];
      const packets = ends.map((end, index) =>
        stream.subarray(ends[index - 1] ?? 0, end),
      );
      expect(reassemblePackets(packets).frames).toEqual(
        exchanges.map(({expected}) => expected),
      );
    }),
    {seed: 2},
  );
});

test('reassembles single bytes', () => {
  expect(reassemblePackets(splitFrame(replies[3], 1)).frames).toEqual([
    exchanges[3].expected,
  ]);
});

test('reports an oversized frame from its header and reads the next frame', () => {
  expect(
    reassemblePackets([hexToBytes('0b00ffff00000000bf'), replies[0]]),
  ).toEqual({
    frames: [exchanges[0].expected],
    errors: ['malformedReply'],
  });
});

test('never throws on arbitrary packets', () => {
  const packetsArbitrary = fc.array(fc.uint8Array({max: 12, size: 'medium'}));
  fc.assert(
    fc.property(packetsArbitrary, (packets) => {
      expect(() => reassemblePackets(packets)).not.toThrow();
    }),
    {seed: 3, numRuns: 500},
  );
});
