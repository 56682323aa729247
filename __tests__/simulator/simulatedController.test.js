import {createHmac} from 'node:crypto';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import {FakeClock} from '../../dev/FakeClock';
import {readAll, readStatus} from '../../src/controller/lightingCommands';
import {createSmpClient} from '../../src/controller/smpClient';
import {COMMANDS} from '../../src/controller/smpCommands';
import {
  createDemoConfig,
  DEMO_INFO,
  DEMO_KEY,
  DEMO_SERIAL,
} from '../../src/simulator/demoDevice';
import {createSimulatedController} from '../../src/simulator/simulatedController';
import {simulatorStateSchema} from '../../src/simulator/simulatorState';
import {exchanges} from '../controller/fixtures/zephyrExchanges.json';
import {BERLIN, EDITED_CONFIG, SUNSET_CONFIG} from '../controller/testBench';

const HOUR_MS = 3600000;
const clock = new FakeClock();
let storage;
let controller;

const createStorage = () => {
  let text = null;
  return {
    load: async () => text && simulatorStateSchema.parse(JSON.parse(text)),
    save: async (state) => {
      text = JSON.stringify(state);
    },
  };
};

const createController = (options) =>
  createSimulatedController({
    serial: DEMO_SERIAL,
    key: DEMO_KEY,
    info: DEMO_INFO,
    config: createDemoConfig(),
    clock,
    storage,
    ...options,
  });

const openClient = async () =>
  createSmpClient(await controller.openTransport());

const computeHmac = async (client) => {
  const {nonce} = await client.read(COMMANDS.challenge);
  return new Uint8Array(createHmac('sha256', DEMO_KEY).update(nonce).digest());
};

const openUnlockedClient = async () => {
  const client = await openClient();
  await client.readBufferParameters();
  await client.write(COMMANDS.unlock, {hmac: await computeHmac(client)});
  return client;
};

const exchangeBytes = async (requestHex) => {
  const transport = await controller.openTransport();
  return new Promise((resolve) => {
    transport.subscribe({onPacket: (bytes) => resolve(bytesToHex(bytes))});
    transport.write(hexToBytes(requestHex));
  });
};

beforeEach(() => {
  jest.useFakeTimers({now: new Date('2027-01-15T21:00:00+01:00')});
  storage = createStorage();
  controller = createController();
});

test('replies to the parameters request with the same bytes as Zephyr', async () => {
  const {request, response} = exchanges.find(({name}) => name === 'parameters');
  controller = createController({bufferSize: 384});
  expect(await exchangeBytes(request)).toBe(response);
});

test('answers a request that is not CBOR with rc 3', async () => {
  expect(await exchangeBytes('0800000100000106ff')).toBe(
    '0900000600000106bf62726303ff',
  );
});

test('answers an unknown command with rc 8', async () => {
  const client = await openUnlockedClient();
  await expect(client.read({group: 65, command: 0})).rejects.toMatchObject({
    rc: 8,
  });
});

test('omits false flags from the status', async () => {
  const client = await openUnlockedClient();
  expect(await client.read(COMMANDS.status)).not.toHaveProperty('isOverridden');
});

describe('the lock', () => {
  const publicCommands = ['parameters', 'challenge', 'unlock'];

  test.each(
    Object.keys(COMMANDS).filter((name) => !publicCommands.includes(name)),
  )('denies %s', async (name) => {
    const client = await openClient();
    await expect(client.read(COMMANDS[name])).rejects.toMatchObject({rc: 11});
    await expect(client.write(COMMANDS[name], {})).rejects.toMatchObject({
      rc: 11,
    });
  });

  test('closes again with the link', async () => {
    await (await openUnlockedClient()).close();
    await expect(
      (await openClient()).read(COMMANDS.info),
    ).rejects.toMatchObject({rc: 11});
  });

  test("refuses an earlier link's hmac", async () => {
    const hmac = await computeHmac(await openClient());
    await expect(
      (await openClient()).write(COMMANDS.unlock, {hmac}),
    ).rejects.toMatchObject({rc: 11});
  });
});

describe('a write changes nothing', () => {
  const expectRefusal = async (command, payload, rc) => {
    const client = await openUnlockedClient();
    const state = controller.getState();
    await expect(client.write(command, payload)).rejects.toMatchObject({rc});
    expect(controller.getState()).toEqual(state);
  };

  test.each([
    ['a value out of range', 'config', {...EDITED_CONFIG, daliAddress: 64}, 3],
    ['a missing section', 'config', {version: 1, output: 'PWM'}, 3],
    ['a sun timer without a location', 'config', SUNSET_CONFIG, 6],
    [
      'a short solar table',
      'location',
      {...BERLIN, solarTable: new Uint8Array(8)},
      3,
    ],
    ['an impossible date', 'datetime', {datetime: '2027-02-30T00:00:00'}, 3],
    ['no transitions', 'utcOffsets', {offsetMin: 60}, 3],
  ])('with %s', (name, command, payload, rc) =>
    expectRefusal(COMMANDS[command], payload, rc),
  );

  test('if the storage fails', () => {
    storage.save = () => Promise.reject(new Error('Disk full'));
    return expectRefusal(COMMANDS.config, EDITED_CONFIG, 1);
  });
});

test('keeps its settings across a restart of the app', async () => {
  await controller.controls.setLocation(BERLIN);
  await controller.controls.setFirmware('1.79');
  await controller.controls.setTime(Date.now() + HOUR_MS);
  const client = await openUnlockedClient();
  await client.write(COMMANDS.config, SUNSET_CONFIG);
  const expected = await readAll(client, clock);
  controller = createController();
  expect(await readAll(await openUnlockedClient(), clock)).toEqual(expected);
});

test('tries to load its state again after a failure', async () => {
  jest.spyOn(storage, 'load').mockRejectedValueOnce(new Error('Read failed'));
  await expect(controller.openTransport()).rejects.toThrow('Read failed');
  await expect(controller.openTransport()).resolves.toHaveProperty(
    'packetSize',
  );
});

test('replies to reset, closes the link and starts as at power-on', async () => {
  await controller.controls.setPassersByEnabled(false);
  const client = await openUnlockedClient();
  await client.write(COMMANDS.reset, {});
  await client.waitUntilClosed();
  expect((await readStatus(await openUnlockedClient())).state).toBe('idle');
});

describe('the demo controls', () => {
  let client;
  let controls;

  beforeEach(async () => {
    ({controls} = controller);
    await controls.setPassersByEnabled(false);
    client = await openUnlockedClient();
  });

  test('run the schedule in time-lapse', async () => {
    await controls.setTimeScale(3600);
    jest.advanceTimersByTime(2000);
    expect((await readStatus(client)).outputPct).toBe(40);
  });

  test('leave time-lapse when the app sets the clock', async () => {
    await controls.setTimeScale(3600);
    await client.write(COMMANDS.datetime, {datetime: '2027-01-15T20:00:00'});
    expect((await controls.getSettings()).timeScale).toBe(1);
  });

  test.each([
    ['triggerMotion', undefined, {state: 'sensor'}],
    ['cyclePower', undefined, {state: 'idle'}],
    ['setTemperature', 110, {tempC: 110, isThermalLimited: true}],
    ['setTime', Date.parse('2027-01-16T12:00:00+01:00'), {outputPct: 0}],
    ['setTime', null, {isClockSet: false}],
    ['setFirmware', '1.79', {firmware: '1.79'}],
  ])('show %s(%s) in the status', async (name, value, expected) => {
    await controls[name](value);
    expect(await readStatus(client)).toMatchObject(expected);
  });

  test('switch the power-reduction input', async () => {
    const config = createDemoConfig();
    await client.write(COMMANDS.config, {
      ...config,
      pst: {...config.pst, stages: 1},
    });
    await controls.setPowerReductionInput(true);
    expect((await readStatus(client)).state).toBe('pst');
  });

  test.each([
    ['setTemperature', NaN],
    ['setTime', NaN],
    ['setTimeScale', 0],
    ['setFirmware', 'latest'],
    ['setLocation', {lat: 91, lon: 0}],
  ])('refuse %s(%j)', async (name, value) => {
    const settings = await controls.getSettings();
    await expect(controls[name](value)).rejects.toMatchObject({
      name: expect.stringMatching(/ZodError|RangeError/),
    });
    expect(await controls.getSettings()).toEqual(settings);
  });

  test('reset to a new demo', async () => {
    await controls.setFirmware('1.79');
    await controls.setLocation(BERLIN);
    await client.write(COMMANDS.config, EDITED_CONFIG);
    await controls.reset();
    expect(await storage.load()).toEqual(createController().getState());
  });
});
