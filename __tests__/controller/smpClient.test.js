import {hexToBytes} from '@noble/hashes/utils.js';
import * as z from 'zod/mini';
import {createFrameReassembler} from '../../src/controller/frameReassembler';
import {
  createSmpClient,
  DEFAULT_TIMEOUT_MS,
} from '../../src/controller/smpClient';
import {COMMANDS} from '../../src/controller/smpCommands';
import {encodeReply} from '../../src/simulator/commandDispatch';
import {getOutcome} from './testBench';

const {status, config} = COMMANDS;

/** A client whose peer answers only when the test says so. */
const createScriptedPeer = () => {
  const requests = [];
  const reassembler = createFrameReassembler({
    maxFrameSize: Infinity,
    onFrame: (request) => requests.push(request),
    onError: (error) => requests.push(error),
  });
  const transport = {
    packetSize: 20,
    subscribe: jest.fn(),
    write: jest.fn(async (packet) => reassembler.addPacket(packet)),
    close: jest.fn(async () => {}),
  };
  const client = createSmpClient(transport);
  const [[{onPacket, onClose}]] = transport.subscribe.mock.calls;
  const sendReply = (request, payload) =>
    onPacket(encodeReply(request, payload));
  const startRead = async (options) => {
    const outcome = getOutcome(client.read(status, options));
    await jest.advanceTimersByTimeAsync(0);
    return {outcome, request: requests.at(-1)};
  };
  return {client, transport, requests, onPacket, onClose, sendReply, startRead};
};

let peer;
beforeEach(() => {
  jest.useFakeTimers();
  peer = createScriptedPeer();
});

test('matches replies to requests by sequence number', async () => {
  const first = await peer.startRead();
  const second = await peer.startRead();
  peer.sendReply(second.request, {value: 2});
  peer.sendReply(first.request, {value: 1});
  expect([await first.outcome, await second.outcome]).toEqual([
    {value: 1},
    {value: 2},
  ]);
});

test('sends concurrent frames one after the other, in packets that fit', async () => {
  const payloads = [1, 2, 3].map((value) => ({
    data: new Uint8Array(90).fill(value),
  }));
  payloads.forEach((payload) => peer.client.write(config, payload));
  await jest.advanceTimersByTimeAsync(0);
  expect(peer.requests.map(({payload}) => payload)).toEqual(payloads);
  expect(
    Math.max(...peer.transport.write.mock.calls.map(([{length}]) => length)),
  ).toBe(20);
});

test.each([
  [1, 1],
  [2, 1],
  [6, 5],
])(
  'with buf_count %i keeps %i requests in flight',
  async (bufferCount, expectedCount) => {
    const parameters = peer.client.readBufferParameters();
    await jest.advanceTimersByTimeAsync(0);
    peer.sendReply(peer.requests.pop(), {
      buf_size: 384,
      buf_count: bufferCount,
    });
    await parameters;
    for (let index = 0; index < 10; index++) {
      await peer.startRead();
    }
    expect(peer.requests).toHaveLength(expectedCount);
  },
);

test('refuses a frame larger than buf_size without sending it', async () => {
  const outcome = getOutcome(
    peer.client.write(config, {data: new Uint8Array(384)}),
  );
  expect(await outcome).toBe('unsupportedController');
  expect(peer.transport.write).not.toHaveBeenCalled();
});

test.each([
  [{rc: 8}, {group: null, rc: 8}],
  [{err: {group: 1, rc: 23}}, {group: 1, rc: 23}],
])('rejects the error reply %j', async (payload, expected) => {
  const reply = peer.client.read(status);
  await jest.advanceTimersByTimeAsync(0);
  peer.sendReply(peer.requests[0], payload);
  await expect(reply).rejects.toMatchObject({code: 'rejected', ...expected});
});

test('takes rc 0 as success', async () => {
  const {outcome, request} = await peer.startRead();
  peer.sendReply(request, {rc: 0});
  expect(await outcome).toEqual({rc: 0});
});

test.each([
  [
    'a payload that fails the schema',
    (request) => encodeReply(request, {level: 'high'}),
  ],
  ['a malformed error', (request) => encodeReply(request, {level: 1, err: 5})],
  [
    "another command's reply",
    (request) => encodeReply({...request, ...config}, {level: 1}),
  ],
  ['invalid CBOR', () => hexToBytes('0900000200400004bf1c')],
  ['an oversized frame', () => hexToBytes('0900ffff00400004bf')],
])('reports %s as malformed', async (name, createReply) => {
  const {outcome, request} = await peer.startRead({
    schema: z.object({level: z.number()}),
  });
  peer.onPacket(createReply(request));
  expect(await outcome).toBe('malformedReply');
});

test('times out after the timeoutMs of the request', async () => {
  const {outcome} = await peer.startRead({timeoutMs: 100});
  await jest.advanceTimersByTimeAsync(100);
  expect(await outcome).toBe('timeout');
});

test('recovers after a truncated reply', async () => {
  const first = await peer.startRead();
  peer.onPacket(
    encodeReply(first.request, {text: 'x'.repeat(99)}).subarray(0, 20),
  );
  await jest.advanceTimersByTimeAsync(DEFAULT_TIMEOUT_MS);
  const second = await peer.startRead();
  peer.sendReply(second.request, {value: 2});
  expect([await first.outcome, await second.outcome]).toEqual([
    'timeout',
    {value: 2},
  ]);
});

test('ignores a duplicate reply', async () => {
  const first = await peer.startRead();
  const second = await peer.startRead();
  peer.sendReply(first.request, {value: 1});
  peer.sendReply(first.request, {value: 1});
  peer.sendReply(second.request, {value: 2});
  expect(await second.outcome).toEqual({value: 2});
});

test('never matches a late reply to a newer request, also after the sequence wraps', async () => {
  const timedOut = await peer.startRead({timeoutMs: 1});
  await jest.advanceTimersByTimeAsync(1);
  for (let value = 0; value < 600; value++) {
    const {outcome, request} = await peer.startRead();
    peer.sendReply(timedOut.request, {value: 'stale'});
    peer.sendReply(request, {value});
    expect(await outcome).toEqual({value});
  }
});

test('closes the link when every sequence number has timed out', async () => {
  for (let index = 0; index < 256; index++) {
    await peer.startRead({timeoutMs: 1});
    await jest.advanceTimersByTimeAsync(1);
  }
  expect(await (await peer.startRead()).outcome).toBe('disconnected');
});

test('does not send a request that timed out while the transport was blocked', async () => {
  peer.transport.write.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 200)),
  );
  await peer.startRead();
  await peer.startRead({timeoutMs: 100});
  await jest.advanceTimersByTimeAsync(300);
  expect(peer.transport.write).toHaveBeenCalledTimes(1);
});

test('closes the link when a write fails', async () => {
  peer.transport.write.mockRejectedValueOnce(new Error('GATT write failed'));
  expect(await (await peer.startRead()).outcome).toBe('disconnected');
  expect(peer.transport.close).toHaveBeenCalledTimes(1);
});

test('rejects sent and queued requests when the link closes', async () => {
  const outcomes = Array.from({length: 5}, () =>
    getOutcome(peer.client.read(status)),
  );
  peer.onClose();
  expect(await Promise.all(outcomes)).toEqual(Array(5).fill('disconnected'));
  expect(jest.getTimerCount()).toBe(0);
});
