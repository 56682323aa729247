import fc from 'fast-check';
import {createLinkModel} from '../../../benchmarks/linkModel';
import {openUnlockedClient} from '../../../dev/openUnlockedClient';
import {ControllerError} from '../../../src/controller/controllerError';
import {readImageState} from '../../../src/controller/firmware/imageCommands';
import {verifyImage} from '../../../src/controller/firmware/imageVerification';
import {
  buildChunk,
  getFrameSize,
} from '../../../src/controller/firmware/uploadChunks';
import {createProgressReporter} from '../../../src/controller/firmware/uploadProgress';
import {COMMANDS} from '../../../src/controller/smpCommands';
import {decodeFrame, encodeFrame} from '../../../src/controller/smpFrame';
import {IMAGE, RELEASE} from '../../support/firmwareServer';
import {exchanges} from '../fixtures/zephyrExchanges.json';
import {advanceUntilSettled, getOutcome} from '../testBench';
import {createController, startUpload} from './imageBench';

let image;
let controller;

beforeEach(async () => {
  jest.useFakeTimers();
  image = await verifyImage(IMAGE, RELEASE);
  controller = createController();
});

const getSpareSlot = () => controller.getState().imageSlots.spare;

/** `sendChunk(chunk, send)` stands between the upload and the controller. */
const openInterceptedClient = async (sendChunk) => {
  const client = await openUnlockedClient(controller);
  const write = jest.fn((command, payload, options) => {
    const send = (sentPayload) => client.write(command, sentPayload, options);
    return command === COMMANDS.imageUpload
      ? sendChunk(payload, send)
      : send(payload);
  });
  const countErases = () =>
    write.mock.calls.filter(([command]) => command === COMMANDS.imageErase)
      .length;
  return {...client, write, countErases};
};

const rejectWith = (code, details) =>
  Promise.reject(new ControllerError(code, code, details));

test.each([
  [247, 2475, 4],
  [23, 2475, 4],
  [517, 2475, 4],
  [247, 384, 4],
  [185, 128, 1],
])(
  'uploads at MTU %i into buffers of %i × %i without a dropped frame',
  async (mtu, bufferSize, bufferCount) => {
    controller = createController({bufferSize, bufferCount});
    const link = createLinkModel({controller, mtu});
    const client = await advanceUntilSettled(openUnlockedClient(link));
    await advanceUntilSettled(startUpload(client, image));
    await client.close();
    expect(getSpareSlot()).toMatchObject({
      imageHash: image.imageHash,
      isValid: true,
    });
    expect(link.getDroppedFrameCount()).toBe(0);
  },
);

test('a chunk fills its frame to within one byte and never exceeds it', () => {
  const largeImage = {...image, bytes: new Uint8Array(100000)};
  fc.assert(
    fc.property(
      fc.integer({min: 128, max: 4096}),
      fc.constantFrom(0, 23, 24, 255, 256, 65535, 65536),
      (frameSize, offset) => {
        const payload = buildChunk(largeImage, offset, frameSize);
        const {length} = encodeFrame({...COMMANDS.imageUpload, payload});
        expect([frameSize - 1, frameSize]).toContain(length);
      },
    ),
    {seed: 5, numRuns: 2000},
  );
});

test('a large buffer takes whole packets and a small one is filled', () => {
  expect(getFrameSize({bufferSize: 2475, packetSize: 244})).toBe(2440);
  expect(getFrameSize({bufferSize: 384, packetSize: 244})).toBe(384);
});

test('sends the first chunk alone and then three at a time', async () => {
  let inFlightCount = 0;
  const counts = [];
  const client = await openInterceptedClient((chunk, send) => {
    counts.push(++inFlightCount);
    return send(chunk).finally(() => inFlightCount--);
  });
  await startUpload(client, image);
  expect(counts.slice(0, 4)).toEqual([1, 1, 2, 3]);
  expect(Math.max(...counts)).toBe(3);
});

test('continues at the offset of a controller that takes part of a chunk', async () => {
  const client = await openInterceptedClient((chunk, send) =>
    send({...chunk, data: chunk.data.subarray(0, 1024)}),
  );
  await startUpload(client, image);
  expect(getSpareSlot().isValid).toBe(true);
  expect(client.countErases()).toBe(1);
});

test('accepts a last reply without match', async () => {
  const client = await openInterceptedClient(({sha, ...chunk}, send) =>
    send(chunk),
  );
  await startUpload(client, image);
  expect(getSpareSlot().isValid).toBe(true);
});

test('erases and restarts at offset 0 after a lost reply', async () => {
  const client = await openInterceptedClient((chunk, send) =>
    chunk.off > 9000 && client.countErases() === 1
      ? rejectWith('timeout')
      : send(chunk),
  );
  const onProgress = jest.fn();
  await startUpload(client, image, {onProgress});
  expect(onProgress).toHaveBeenCalledWith({sentBytes: 0, attemptNumber: 2});
  expect(getSpareSlot().isValid).toBe(true);
});

test.each([
  ['timeout', 3, () => rejectWith('timeout')],
  ['uploadCorrupted', 3, async ({off}) => ({off})],
  ['uploadCorrupted', 3, async () => ({off: 1e9})],
  [
    'uploadCorrupted',
    3,
    (chunk, send) => send({...chunk, data: chunk.data.map(() => 0)}),
  ],
  ['disconnected', 1, () => rejectWith('disconnected')],
  ['flashError', 1, () => rejectWith('rejected', {group: 1, rc: 12})],
  ['imageTooLarge', 1, () => rejectWith('rejected', {group: 1, rc: 30})],
  ['imageRefused', 1, () => rejectWith('rejected', {rc: 12})],
])('rejects with %s after %i attempts', async (code, count, sendChunk) => {
  const client = await openInterceptedClient((chunk, send) =>
    chunk.off === 0 ? send(chunk) : sendChunk(chunk, send),
  );
  expect(await getOutcome(startUpload(client, image))).toBe(code);
  expect(client.countErases()).toBe(count);
});

test('a cancelled upload does not wait for the reply', async () => {
  const abortController = new AbortController();
  const client = await openInterceptedClient(() => {
    abortController.abort();
    return new Promise(() => {});
  });
  const {signal} = abortController;
  expect(await getOutcome(startUpload(client, image, {signal}))).toBe(
    'cancelled',
  );
});

test('reads the image state that Zephyr sends after mark-for-test', async () => {
  const {response} = exchanges.find(
    ({name}) => name === 'test with the image hash',
  );
  const {payload} = decodeFrame(Uint8Array.from(Buffer.from(response, 'hex')));
  const client = {read: async (command, {schema}) => schema.parse(payload)};
  expect(await readImageState(client)).toMatchObject({
    running: {imageHash: expect.stringMatching(/^1baa/), isConfirmed: true},
    spare: {imageHash: expect.stringMatching(/^90a0/), isPending: true},
  });
});

describe('the progress reporter', () => {
  const reportUpload = () => {
    const onReport = jest.fn();
    const reportProgress = createProgressReporter({
      totalBytes: 10000,
      clock: Date,
      onReport,
    });
    reportProgress({sentBytes: 0, attemptNumber: 1});
    jest.advanceTimersByTime(8000);
    for (let sentBytes = 10; sentBytes <= 10000; sentBytes += 10) {
      reportProgress({sentBytes, attemptNumber: 1});
      jest.advanceTimersByTime(10);
    }
    return onReport.mock.calls.map(([report]) => report);
  };

  test('reports four times a second, and the start and the end', () => {
    expect(reportUpload()).toHaveLength(42);
  });

  test('leaves the erase out of the time left', () => {
    expect(reportUpload()).toContainEqual({
      percent: 50,
      remainingS: 5,
      attemptNumber: 1,
    });
  });
});
