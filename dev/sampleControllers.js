import {createDefaultConfig, createTimer} from '../src/lighting/defaultConfig';
import {createSimulatedController} from '../src/simulator/simulatedController';
import {simulatorStateSchema} from '../src/simulator/simulatorState';

const STORAGE_KEY_PREFIX = 'sampleController/';

const createNightTimers = () =>
  [
    {time: '17:30', level: 100},
    {time: '23:00', level: 50},
    {time: '07:30', level: 0},
  ].map((values, index) => ({...createTimer(`timer-${index + 1}`), ...values}));

const defineSample = ({serial, key, description, info, config}) => ({
  serial,
  key,
  code: `POLELUX:1:${serial}:${key}`,
  description,
  info: {
    kind: 'luminaire',
    channel: 1,
    inputs: ['pir', 'ntc', 'pst'],
    cctMinK: 2200,
    cctMaxK: 6500,
    ...info,
  },
  config: {...createDefaultConfig(), ...config},
});

export const SAMPLE_CONTROLLERS = [
  {
    serial: 'PX-2641-00187',
    key: '7K3M9QXD2HFT8WNB',
    description: 'Luminaire, DT8, 1.82',
    info: {firmware: '1.82', powerW: 42},
    config: {dt8: true, timers: createNightTimers()},
  },
  {
    serial: 'PX-2641-00188',
    key: 'R4VG6ZC1YJ5PE0SA',
    description: 'Luminaire, DT8, 1.81',
    info: {firmware: '1.81', powerW: 42, cctMaxK: 4000},
    config: {dt8: true},
  },
  {
    serial: 'PX-2519-04420',
    key: 'B8N2TW7HK3DQ9XMF',
    description: 'Luminaire, DT8, 1.79',
    info: {firmware: '1.79', powerW: 58},
    config: {dt8: true},
  },
  {
    serial: 'RK-2603-00931',
    key: '5EAJ1PY6CS0VZG4R',
    description: 'Upgrade kit, PWM, 1.81',
    info: {
      kind: 'retrofitKit',
      firmware: '1.81',
      powerW: 24,
      inputs: ['ntc', 'pst'],
    },
    config: {output: 'PWM'},
  },
  {
    serial: 'SN-2610-00052',
    key: 'H9FX3M8KQ2WB7DTN',
    description: 'Sensor, DALI address 12, 1.82',
    info: {
      kind: 'sensor',
      firmware: '1.82',
      powerW: 30,
      channel: 2,
      inputs: ['pir'],
    },
    config: {daliAddress: 12},
  },
].map(defineSample);

/** Keeps a controller's state, so that it survives a reload as hardware would. */
const createSampleStorage = (keyValueStorage, serial) => ({
  load: async () => {
    const text = await keyValueStorage.getItem(STORAGE_KEY_PREFIX + serial);
    return simulatorStateSchema.safeParse(JSON.parse(text)).data ?? null;
  },
  save: (state) =>
    keyValueStorage.setItem(STORAGE_KEY_PREFIX + serial, JSON.stringify(state)),
});

export const createSampleControllers = ({
  clock,
  keyValueStorage,
  samples = SAMPLE_CONTROLLERS,
}) =>
  samples.map(({serial, key, info, config}) =>
    createSimulatedController({
      serial,
      key,
      info,
      config,
      clock,
      storage: createSampleStorage(keyValueStorage, serial),
    }),
  );
