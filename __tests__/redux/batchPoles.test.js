import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getDeviceId} from '../../src/controller/controllerCode';
import {COMMANDS} from '../../src/controller/smpCommands';
import {DEFAULT_CHOICES} from '../../src/lighting/batchRules';
import {renameDevice} from '../../src/redux/actions/deviceListActions';
import {cancelPole, confirmPole} from '../../src/redux/actions/poleActions';
import {retryPole, scanPole} from '../../src/redux/actions/poleScanActions';
import {selectPoleActivity} from '../../src/redux/reducers/batchReducer';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {
  CLOCK_CONFIG,
  SUN_CONFIG,
  getController,
  getStreetLocation,
  moveTo,
  openBatchStore,
  startSampleBatch,
} from '../support/batchFixtures';
import {advanceUntilSettled, connectSample} from '../support/connectSample';

const [LUMINAIRE, LUMINAIRE_181, , PWM_KIT] = SAMPLE_CONTROLLERS;
const POLE_ID = getDeviceId(LUMINAIRE.serial);
const WRONG_KEY = '0000000000000000';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getHeldState = (store, sample = LUMINAIRE) =>
  getController(store.services, sample).getState();
const getDevice = (store) => selectDeviceById(store.getState(), POLE_ID);
const getStep = (store) => selectPoleActivity(store.getState())?.step;

const scanOutOfRange = async (store, code = LUMINAIRE) => {
  store.services.bleManager.setInRange(code.serial, false);
  await store.run(scanPole(code));
  store.services.bleManager.setInRange(code.serial, true);
};

describe('a scan', () => {
  test('names the device and writes the profile with the position', async () => {
    const store = await startSampleBatch({config: SUN_CONFIG});
    await store.run(scanPole(LUMINAIRE));
    expect(store.getPole()).toMatchObject({
      name: 'Mill Road 2',
      result: 'saved',
    });
    expect(getDevice(store).name).toBe('Mill Road 2');
    expect(getHeldState(store).config).toEqual(SUN_CONFIG);
    expect(getHeldState(store).location).toEqual(getStreetLocation(0));
  });

  test('blinks the lamp, disconnects and vibrates for success', async () => {
    const store = await startSampleBatch();
    await store.run(scanPole(LUMINAIRE));
    const {bleManager, haptics} = store.services;
    expect(bleManager.requestLog).toContainEqual(
      expect.objectContaining(COMMANDS.identify),
    );
    expect(bleManager.countLinks()).toBe(0);
    expect(haptics.signals).toEqual(['success']);
  });

  test('links the pole to its history entry', async () => {
    const store = await startSampleBatch();
    await store.run(scanPole(LUMINAIRE));
    const {entries} = await store.run((dispatch, getState, {storage}) =>
      storage.history.list({deviceId: POLE_ID}),
    );
    expect(entries).toMatchObject([
      {
        id: store.getPole().historyEntryId,
        source: 'batch',
        profileName: 'Street A',
      },
    ]);
  });

  test('accepts no position older than a few steps of walking', async () => {
    const store = await startSampleBatch();
    const getFix = jest.spyOn(store.services.position, 'getFix');
    await store.run(scanPole(LUMINAIRE));
    expect(getFix.mock.calls[0][0].maxAgeMs).toBeLessThanOrEqual(3000);
  });

  test('is ignored while another pole is in progress', async () => {
    const store = await startSampleBatch();
    const firstScan = store.dispatch(scanPole(LUMINAIRE));
    await store.run(scanPole(LUMINAIRE_181));
    await advanceUntilSettled(firstScan);
    expect(store.getBatch().poles).toMatchObject([{result: 'saved'}]);
  });
});

describe('a pole needs attention', () => {
  test.each([
    ['corruptReadBack', 'mismatch'],
    ['disconnectAfterWrite', 'disconnected'],
    ['failStartTimers', 'startTimersFailed'],
  ])('after the fault %s', async (fault, errorCode) => {
    const store = await startSampleBatch({config: SUN_CONFIG});
    store.services.bleManager.setFault(fault);
    await store.run(scanPole(LUMINAIRE_181));
    expect(store.getPole()).toMatchObject({result: 'failed', errorCode});
    expect(store.services.haptics.signals).toEqual(['failure']);
  });

  test('after a restart during its write', async () => {
    const store = await startSampleBatch();
    store.services.bleManager.setFault('delayReplies');
    store.dispatch(scanPole(LUMINAIRE));
    while (getStep(store) !== 'writing') {
      await jest.advanceTimersByTimeAsync(100);
    }
    const restartedStore = await openBatchStore(store.services);
    expect(restartedStore.getPole()).toMatchObject({
      result: 'failed',
      errorCode: 'interrupted',
    });
  });

  test('after the user cancels its connection', async () => {
    const store = await startSampleBatch();
    store.services.bleManager.setInRange(LUMINAIRE.serial, false);
    const scan = store.dispatch(scanPole(LUMINAIRE));
    await jest.advanceTimersByTimeAsync(1000);
    await store.run(cancelPole());
    await advanceUntilSettled(scan);
    expect(store.getPole().errorCode).toBe('cancelled');
  });
});

describe('without a position', () => {
  const scanWithoutFix = async (config) => {
    const store = await startSampleBatch({config});
    store.services.position.setFix(null);
    await store.run(scanPole(LUMINAIRE));
    return store;
  };

  test('a profile that needs none is written', async () => {
    const store = await scanWithoutFix(CLOCK_CONFIG);
    expect(store.getPole()).toMatchObject({result: 'saved', fix: null});
  });

  test('a profile that needs one is not written', async () => {
    const store = await scanWithoutFix(SUN_CONFIG);
    expect(store.getPole().errorCode).toBe('positionMissing');
    expect(getHeldState(store).config).toEqual(LUMINAIRE.config);
  });

  test('a retry from elsewhere takes none', async () => {
    const store = await scanWithoutFix(SUN_CONFIG);
    moveTo(store.services, 90);
    await store.run(retryPole(POLE_ID));
    expect(store.getPole()).toMatchObject({result: 'failed', fix: null});
  });

  test('a second scan takes one', async () => {
    const store = await scanWithoutFix(SUN_CONFIG);
    moveTo(store.services, 0);
    await store.run(scanPole(LUMINAIRE));
    expect(store.getBatch().poles).toMatchObject([{result: 'saved'}]);
  });

  test('a denied permission is named as the cause', async () => {
    const store = await startSampleBatch({config: SUN_CONFIG});
    store.services.permissions.setStatus('location', 'blocked');
    await store.run(scanPole(LUMINAIRE));
    expect(store.getPole().errorCode).toBe('positionDenied');
  });
});

describe('a retry', () => {
  test('after a restart, further down the street, reuses number, position and key', async () => {
    const store = await startSampleBatch({config: SUN_CONFIG});
    await scanOutOfRange(store);
    moveTo(store.services, 30);
    await store.run(scanPole(LUMINAIRE_181));
    const restartedStore = await openBatchStore(store.services);
    await restartedStore.run(retryPole(POLE_ID));
    expect(restartedStore.getBatch().poles[0].result).toBe('saved');
    expect(getDevice(restartedStore).name).toBe('Mill Road 2');
    expect(getHeldState(store).location).toEqual(getStreetLocation(0));
  });

  test('has a position that arrived after the connection failed', async () => {
    const store = await startSampleBatch();
    store.services.position.setDelay(4000);
    store.services.bleManager.setState('PoweredOff');
    await store.run(scanPole(LUMINAIRE));
    expect(store.getPole()).toMatchObject({
      errorCode: 'bluetoothOff',
      fix: getStreetLocation(0),
    });
  });

  test('starts the sun timers that did not start', async () => {
    const store = await startSampleBatch({config: SUN_CONFIG});
    store.services.bleManager.setFault('failStartTimers');
    await store.run(scanPole(LUMINAIRE_181));
    store.services.bleManager.setFault(null);
    await store.run(retryPole(store.getPole().id));
    expect(store.getPole().result).toBe('saved');
    expect(getHeldState(store, LUMINAIRE_181).areSunTimersActive).toBe(true);
  });
});

describe('a scanned key', () => {
  test('is in neither the state nor the key-value storage', async () => {
    const store = await startSampleBatch();
    await scanOutOfRange(store);
    const {entries} = store.services.keyValueStorage;
    expect(JSON.stringify([store.getState(), [...entries]])).not.toContain(
      LUMINAIRE.key,
    );
  });

  test('that is wrong does not replace the working key', async () => {
    const store = await startSampleBatch();
    await connectSample(store, LUMINAIRE);
    await store.run(scanPole({...LUMINAIRE, key: WRONG_KEY}));
    expect(store.getPole().errorCode).toBe('wrongKey');
    expect(
      await store.run((dispatch, getState, {storage}) =>
        storage.controllerKeys.get(LUMINAIRE.serial),
      ),
    ).toBe(LUMINAIRE.key);
  });

  test('that is wrong is corrected by a second scan', async () => {
    const store = await startSampleBatch();
    await store.run(scanPole({...LUMINAIRE, key: WRONG_KEY}));
    await store.run(scanPole(LUMINAIRE));
    expect(store.getBatch().poles).toMatchObject([
      {name: 'Mill Road 2', result: 'saved'},
    ]);
  });
});

describe('the batch asks first', () => {
  const scanNamedDevice = async (name, options) => {
    const store = await startSampleBatch(options);
    await connectSample(store, LUMINAIRE);
    await store.run(renameDevice(POLE_ID, name));
    await store.run(scanPole(LUMINAIRE));
    return store;
  };

  const scanLocatedDevice = async (distanceM) => {
    const store = await startSampleBatch();
    const {controls} = getController(store.services, LUMINAIRE);
    await controls.setLocation(getStreetLocation(distanceM));
    await store.run(scanPole(LUMINAIRE));
    return store;
  };

  const scanPwmKit = async () => {
    const store = await startSampleBatch({includeWiring: false});
    await store.run(scanPole(PWM_KIT));
    return store;
  };

  test('about another name, and changes nothing until then', async () => {
    const store = await scanNamedDevice('Depot');
    expect(getStep(store)).toBe('confirming');
    expect(getDevice(store)).toMatchObject({name: 'Depot', lat: null});
    expect(getHeldState(store).config).toEqual(LUMINAIRE.config);
  });

  test('but not about the name that it would give', async () => {
    const store = await scanNamedDevice('Mill Road 2');
    expect(store.getPole().result).toBe('saved');
  });

  test('but not about a name if it has no street', async () => {
    const store = await scanNamedDevice('Depot', {numbering: {streetName: ''}});
    expect(store.getPole()).toMatchObject({name: 'Depot', result: 'saved'});
  });

  test.each([
    [true, 'Depot'],
    [false, 'Mill Road 2'],
  ])('and with shouldKeepName %s names it %s', async (shouldKeepName, name) => {
    const store = await scanNamedDevice('Depot');
    await store.run(confirmPole({...DEFAULT_CHOICES, shouldKeepName}));
    expect(store.getPole()).toMatchObject({name, result: 'saved'});
    expect(getDevice(store).name).toBe(name);
  });

  test('but not about a location 49 m away', async () => {
    const store = await scanLocatedDevice(49);
    expect(getHeldState(store).location).toEqual(getStreetLocation(0));
  });

  test.each([
    [true, 51],
    [false, 0],
  ])(
    'about a location 51 m away, and follows shouldKeepLocation %s',
    async (shouldKeepLocation, expectedDistanceM) => {
      const store = await scanLocatedDevice(51);
      await store.run(confirmPole({...DEFAULT_CHOICES, shouldKeepLocation}));
      expect(store.getPole().result).toBe('saved');
      expect(getHeldState(store).location).toEqual(
        getStreetLocation(expectedDistanceM),
      );
    },
  );

  test.each([
    [true, 'PWM'],
    [false, 'DALI'],
  ])(
    'about other wiring, and with shouldKeepWiring %s writes %s',
    async (shouldKeepWiring, output) => {
      const store = await scanPwmKit();
      await store.run(confirmPole({...DEFAULT_CHOICES, shouldKeepWiring}));
      expect(getHeldState(store, PWM_KIT).config).toEqual({
        ...CLOCK_CONFIG,
        output,
      });
    },
  );

  test('about a function that the controller lacks', async () => {
    const sensor = {...CLOCK_CONFIG.sensor, enabled: true};
    const store = await startSampleBatch({config: {...CLOCK_CONFIG, sensor}});
    await store.run(scanPole(PWM_KIT));
    expect(getStep(store)).toBe('confirming');
  });

  test('and reconnects if the link dropped meanwhile', async () => {
    const store = await scanPwmKit();
    store.services.bleManager.dropLinks();
    await jest.advanceTimersByTimeAsync(100);
    await store.run(confirmPole(DEFAULT_CHOICES));
    expect(store.getPole().result).toBe('saved');
  });

  test('and does not ask again in a retry', async () => {
    const store = await scanPwmKit();
    store.services.bleManager.setFault('disconnectOnWrite');
    await store.run(confirmPole(DEFAULT_CHOICES));
    store.services.bleManager.setFault(null);
    await store.run(retryPole(store.getPole().id));
    expect(store.getPole().result).toBe('saved');
  });

  test('and lists a pole without an answer as needing attention', async () => {
    const store = await scanPwmKit();
    await store.run(cancelPole());
    expect(store.getPole().errorCode).toBe('unconfirmed');
    expect(store.services.bleManager.countLinks()).toBe(0);
  });
});
