import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {
  changeTimerMode,
  createDefaultConfig,
  createTimer,
} from '../../src/lighting/defaultConfig';
import {loadBatches, startBatch} from '../../src/redux/actions/batchActions';
import {saveProfile} from '../../src/redux/actions/profileActions';
import {signIn} from '../../src/redux/actions/sessionActions';
import {selectRunningBatch} from '../../src/redux/reducers/batchReducer';
import {advanceUntilSettled} from './connectSample';
import {startStore} from './startStore';

const METRES_PER_DEGREE = 111195;

/** Fits every sample controller but for its wiring, and needs no location. */
export const CLOCK_CONFIG = {
  ...createDefaultConfig(),
  start: {level: 65, cctK: 3000},
  timers: [{...createTimer('night'), time: '23:00', level: 30}],
};

export const SUN_CONFIG = {
  ...CLOCK_CONFIG,
  timers: [
    ...CLOCK_CONFIG.timers,
    changeTimerMode(createTimer('dusk'), 'sunset'),
  ],
};

/** A location `distanceM` north of the start of the street. */
export const getStreetLocation = (distanceM) => ({
  lat: 52.52 + distanceM / METRES_PER_DEGREE,
  lon: 13.405,
});

export const moveTo = ({position}, distanceM) =>
  position.setFix({...getStreetLocation(distanceM), accuracyM: 5});

/** Repeats the sample controllers' kinds, wirings and firmware versions. */
export const createStreetSamples = (count) =>
  Array.from({length: count}, (unused, index) => {
    const sample = SAMPLE_CONTROLLERS[index % SAMPLE_CONTROLLERS.length];
    const serial = `${sample.serial.slice(0, 8)}${10000 + index}`;
    return {...sample, serial, code: `POLELUX:1:${serial}:${sample.key}`};
  });

export const getController = ({controllers}, {serial}) =>
  controllers.find((controller) => controller.serial === serial);

/** As `startStore`, with `run`, which dispatches and advances the fake timers. */
export const openBatchStore = async (services) => {
  const store = await startStore(services);
  const run = (action) =>
    advanceUntilSettled(Promise.resolve(store.dispatch(action)));
  await run(loadBatches());
  const getBatch = () => selectRunningBatch(store.getState());
  return {...store, run, getBatch, getPole: () => getBatch().poles.at(-1)};
};

/** Signs in, ending any other session, and loads the account's batches. */
export const switchAccount = async ({run}, login) => {
  await run(signIn(login));
  await run(loadBatches());
};

/** Signs in and starts a batch whose poles are "Mill Road 2", 4, 6 and so on. */
export const startSampleBatch = async ({
  config = CLOCK_CONFIG,
  includeWiring = true,
  numbering,
} = {}) => {
  const store = await openBatchStore();
  await switchAccount(store, TEST_LOGINS.staff);
  const {profileId} = await store.run(saveProfile({name: 'Street A', config}));
  await store.run(
    startBatch({
      profileId,
      includeWiring,
      numbering: {
        streetName: ' Mill Road ',
        firstPoleNumber: 2,
        poleStep: 2,
        ...numbering,
      },
    }),
  );
  moveTo(store.services, 0);
  return store;
};
