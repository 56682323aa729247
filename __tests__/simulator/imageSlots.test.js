import {buildFirmwareRelease} from '../../dev/firmwareImage';
import {openUnlockedClient} from '../../dev/openUnlockedClient';
import {
  confirmRunningImage,
  eraseSpareSlot,
  markImageForTest,
  readImageState,
  writeChunk,
} from '../../src/controller/firmware/imageCommands';
import {verifyImage} from '../../src/controller/firmware/imageVerification';
import {buildChunk} from '../../src/controller/firmware/uploadChunks';
import {readAll} from '../../src/controller/lightingCommands';
import {COMMANDS} from '../../src/controller/smpCommands';
import {
  createController,
  createMemoryStorage,
  startUpload,
} from '../controller/firmware/imageBench';
import {EDITED_CONFIG} from '../controller/testBench';
import {corruptByte, IMAGE, RELEASE} from '../support/firmwareServer';

let storage;
let controller;
let client;
let image;

beforeEach(async () => {
  storage = createMemoryStorage();
  controller = createController({storage});
  client = await openUnlockedClient(controller);
  image = await verifyImage(IMAGE, RELEASE);
});

const stageImage = async () => {
  await startUpload(client, image);
  await markImageForTest(client, image.imageHash);
};

const resetController = async () => {
  await client.write(COMMANDS.reset, {});
  client = await openUnlockedClient(controller);
  return readImageState(client);
};

const getResultCode = (promise) => promise.catch(({rc}) => rc);

test('an image that is not marked for test does not boot', async () => {
  await startUpload(client, image);
  expect((await resetController()).running.version).toBe('1.82');
});

test('a marked image boots unconfirmed, with the old one as its fallback', async () => {
  await stageImage();
  expect(await resetController()).toMatchObject({
    running: {version: '1.83', imageHash: image.imageHash, isConfirmed: false},
    spare: {version: '1.82', isConfirmed: true},
  });
});

test('an unconfirmed image reverts at the next reset', async () => {
  const {running} = await readImageState(client);
  await stageImage();
  await resetController();
  expect((await resetController()).running).toEqual(running);
});

test('a confirmed image and the config survive a reset and an app restart', async () => {
  await client.write(COMMANDS.config, EDITED_CONFIG);
  await stageImage();
  await resetController();
  await confirmRunningImage(client);
  controller = createController({storage});
  client = await openUnlockedClient(controller);
  await resetController();
  expect(await readAll(client, Date)).toMatchObject({
    info: {firmware: '1.83'},
    config: EDITED_CONFIG,
  });
});

test('the bootloader erases an image that does not match its own hash', async () => {
  const bytes = corruptByte(IMAGE, 600);
  const release = buildFirmwareRelease({version: '1.83', image: bytes});
  image = await verifyImage(bytes, release);
  await stageImage();
  expect(await resetController()).toMatchObject({
    running: {version: '1.82', isConfirmed: true},
    spare: null,
  });
});

test('refuses to erase a marked image', async () => {
  await stageImage();
  expect(await getResultCode(eraseSpareSlot(client))).toBe(9);
});

test('refuses to erase the fallback of an unconfirmed image', async () => {
  await stageImage();
  await resetController();
  expect(await getResultCode(eraseSpareSlot(client))).toBe(9);
});

test('does not know an image by the hash of its file', async () => {
  await startUpload(client, image);
  expect(await getResultCode(markImageForTest(client, image.fileHash))).toBe(8);
});

test('refuses to test the running image', async () => {
  const {imageHash} = (await readImageState(client)).running;
  expect(await getResultCode(markImageForTest(client, imageHash))).toBe(33);
});

test.each([
  [22, {data: IMAGE.subarray(0, 31)}],
  [23, {data: new Uint8Array(32)}],
  [30, {len: 1e8}],
])('refuses a bad first chunk with code %i', async (rc, changes) => {
  const chunk = {...buildChunk(image, 0, 500), ...changes};
  expect(await getResultCode(writeChunk(client, chunk))).toBe(rc);
});

test.each([
  ['a wrong offset', 9000],
  ['offset 0 with the same file hash', 0],
])('answers %s with the expected offset', async (name, offset) => {
  const first = await writeChunk(client, buildChunk(image, 0, 500));
  const second = await writeChunk(client, buildChunk(image, first.off, 500));
  expect(await writeChunk(client, buildChunk(image, offset, 500))).toEqual(
    second,
  );
});

test('setting the demo’s firmware version discards an update on trial', async () => {
  await stageImage();
  await resetController();
  await controller.controls.setFirmware('1.79');
  expect((await resetController()).running.version).toBe('1.79');
});
