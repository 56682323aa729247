import fc from 'fast-check';

import {LINK_FAULTS} from '../../dev/linkFaults';
import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {createTimer, changeTimerMode} from '../../src/lighting/defaultConfig';
import {
  editConfig,
  loadCachedConfig,
  rebaseDraft,
} from '../../src/redux/actions/configActions';
import {disconnectDevice} from '../../src/redux/actions/connectionActions';
import {setDeviceLocation} from '../../src/redux/actions/locationActions';
import {writeEdits} from '../../src/redux/actions/draftActions';
import {
  selectEditedConfig,
  selectHasDraftConflict,
} from '../../src/redux/reducers/configReducer';
import {selectIsConnected} from '../../src/redux/reducers/connectionReducer';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {advanceUntilSettled, connectSample} from '../support/connectSample';
import {startStore} from '../support/startStore';

// `npm run test:faults` sets 10,000.
const WRITE_COUNT = Number(process.env.FAULT_WRITE_COUNT ?? 200);
const SEED = 20270112;
// Firmware 1.81, so that each write also needs the start-timers command.
const SAMPLE = SAMPLE_CONTROLLERS[1];
const SUNSET_TIMER = changeTimerMode(createTimer('sunset'), 'sunset');

const attemptArbitrary = fc.record({
  fault: fc.option(fc.constantFrom(...Object.keys(LINK_FAULTS)), {freq: 4}),
  // The number of microtasks into the write at which the link drops.
  dropIndex: fc.option(fc.nat(800), {freq: 2}),
  // True if the app ends at `dropIndex`, so that its later storage writes are lost.
  isKilledAtDrop: fc.boolean(),
  isRestartedAfterwards: fc.nat(7).map((value) => value === 0),
  offsetMin: fc.integer({min: -180, max: 180}),
});

/** Resolves to the stored entries at the moment of the drop. */
const dropLinkAfterMicrotasks = async (
  {bleManager, keyValueStorage},
  microtaskCount,
) => {
  for (let index = 0; index < microtaskCount; index++) {
    await null;
  }
  bleManager.dropLinks();
  return new Map(keyValueStorage.entries);
};

const restartStore = async (store, deviceId) => {
  await advanceUntilSettled(store.dispatch(disconnectDevice()));
  const newStore = await startStore(store.services);
  await newStore.dispatch(loadCachedConfig(deviceId));
  return newStore;
};

/** Makes one edit and one write per attempt, and returns what each left behind. */
const runAttempts = async (attempts) => {
  let store = await startStore();
  const {bleManager, controllers, keyValueStorage} = store.services;
  const deviceId = await connectSample(store, SAMPLE);
  await store.dispatch(setDeviceLocation(deviceId, {lat: 52.52, lon: 13.405}));
  const outcomes = [];

  for (const [index, attempt] of attempts.entries()) {
    if (!selectIsConnected(store.getState(), deviceId)) {
      await connectSample(store, SAMPLE);
    }
    const config = {
      ...SAMPLE.config,
      start: {...SAMPLE.config.start, level: index % 100},
      timers: [{...SUNSET_TIMER, offsetMin: attempt.offsetMin}],
    };
    await store.dispatch(editConfig(deviceId, config));
    // A corrupted read-back can look like a change by somebody else.
    if (selectHasDraftConflict(store.getState(), deviceId)) {
      await store.dispatch(rebaseDraft(deviceId));
    }

    bleManager.setFault(attempt.fault);
    // Rejects if the write hangs.
    const [result, entriesAtDrop] = await advanceUntilSettled(
      Promise.all([
        store.dispatch(writeEdits(deviceId)),
        attempt.dropIndex !== null &&
          dropLinkAfterMicrotasks(store.services, attempt.dropIndex),
      ]),
    );
    bleManager.setFault(null);
    const isKilled = attempt.dropIndex !== null && attempt.isKilledAtDrop;
    if (isKilled) {
      keyValueStorage.entries = entriesAtDrop;
    }
    if (isKilled || attempt.isRestartedAfterwards) {
      store = await restartStore(store, deviceId);
    }

    outcomes.push({
      config,
      result,
      controllerState: controllers[1].getState(),
      editedConfig: selectEditedConfig(store.getState(), deviceId),
      device: selectDeviceById(store.getState(), deviceId),
    });
  }
  return outcomes;
};

describe(`${WRITE_COUNT} writes under link faults and restarts`, () => {
  let outcomes;

  beforeAll(
    async () => {
      jest.useFakeTimers({now: new Date('2027-01-12T19:00:00+01:00')});
      outcomes = await runAttempts(
        fc.sample(attemptArbitrary, {
          seed: SEED,
          numRuns: WRITE_COUNT,
          unbiased: true,
        }),
      );
    },
    60000 + WRITE_COUNT * 500,
  );

  afterAll(() => jest.clearAllTimers());

  test('end in successes, disconnects, timeouts and mismatches', () => {
    expect(outcomes.map(({result}) => result.errorCode)).toEqual(
      expect.arrayContaining([null, 'disconnected', 'timeout', 'mismatch']),
    );
  });

  test('report "saved" only when the controller holds the config', () => {
    for (const {config, controllerState} of outcomes.filter(
      ({result}) => result.isSaved,
    )) {
      expect(controllerState.config).toEqual(config);
    }
  });

  test('lose no edit', () => {
    for (const {config, editedConfig} of outcomes) {
      expect(editedConfig).toEqual(config);
    }
  });

  test('never leave the sun timers inactive without telling the user', () => {
    for (const {device} of outcomes.filter(
      ({controllerState}) => !controllerState.areSunTimersActive,
    )) {
      expect(device.isStartTimersPending).toBe(true);
    }
  });
});
