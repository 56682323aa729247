import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {getDeviceId} from '../../src/controller/controllerCode';
import {renameDevice} from '../../src/redux/actions/deviceListActions';
import {setDeviceLocation} from '../../src/redux/actions/locationActions';
import {pickDevicePhoto} from '../../src/redux/actions/photoActions';
import {
  getReplacedName,
  getReplacementError,
  loadReplacementSources,
  replaceController,
} from '../../src/redux/actions/replacementActions';
import {signIn, signOut} from '../../src/redux/actions/sessionActions';
import {writeConfig} from '../../src/redux/actions/writeActions';
import {
  MAX_DEVICE_NAME_LENGTH,
  selectDeviceById,
} from '../../src/redux/reducers/deviceReducer';
import {DEMO_SERIAL} from '../../src/simulator/demoDevice';
import {
  SUN_CONFIG,
  getController,
  getStreetLocation,
  openBatchStore,
} from '../support/batchFixtures';
import {connectSample} from '../support/connectSample';

const [OLD, , , NEW] = SAMPLE_CONTROLLERS;
const oldDeviceId = getDeviceId(OLD.serial);
const newDeviceId = getDeviceId(NEW.serial);
const CONFIG = {...SUN_CONFIG, daliAddress: 7};
const LOCATION = getStreetLocation(60);

let store;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await openBatchStore();
  await store.run(signIn(TEST_LOGINS.staff));
  await connectSample(store, OLD);
  await store.run(renameDevice(oldDeviceId, 'Mill Road 14'));
  await store.run(setDeviceLocation(oldDeviceId, LOCATION));
});
afterEach(() => jest.clearAllTimers());

const writeToOldDevice = (config) =>
  store.run(writeConfig({deviceId: oldDeviceId, config, source: 'edit'}));
const loadSources = () => store.run(loadReplacementSources(oldDeviceId));
const getName = (deviceId) => selectDeviceById(store.getState(), deviceId).name;

const replaceOldDevice = async (fault = null) => {
  store.services.bleManager.setInRange(OLD.serial, false);
  await connectSample(store, NEW);
  store.services.bleManager.setFault(fault);
  return store.run(
    replaceController({oldDeviceId, newDeviceId, sourceConfig: CONFIG}),
  );
};

describe('the settings to carry over', () => {
  test('are the last read if this phone never wrote any', async () => {
    expect(await loadSources()).toMatchObject([
      {type: 'read', config: OLD.config},
    ]);
  });

  test('are the last verified write, also after a restart', async () => {
    await writeToOldDevice(CONFIG);
    store = await openBatchStore(store.services);
    expect(await loadSources()).toMatchObject([
      {type: 'verified', config: CONFIG},
    ]);
  });

  test('prefer the verified write to a read after a failed write', async () => {
    await writeToOldDevice(CONFIG);
    store.services.bleManager.setFault('corruptReadBack');
    await writeToOldDevice(SUN_CONFIG);
    expect(await loadSources()).toMatchObject([
      {type: 'verified', config: CONFIG},
      {type: 'read'},
    ]);
  });
});

describe('a replacement', () => {
  test('receives the config with its wiring, and the location', async () => {
    await replaceOldDevice();
    expect(getController(store.services, NEW).getState()).toMatchObject({
      config: CONFIG,
      location: LOCATION,
      areSunTimersActive: true,
    });
  });

  test('takes the name, and the old device is marked as replaced', async () => {
    await replaceOldDevice();
    expect(getName(newDeviceId)).toBe('Mill Road 14');
    expect(getName(oldDeviceId)).toBe('Mill Road 14 (replaced)');
  });

  test('receives the photo', async () => {
    const {photoStore} = store.services;
    await store.run(pickDevicePhoto(oldDeviceId, 'camera'));
    await replaceOldDevice();
    expect(await photoStore.get(newDeviceId)).not.toBeNull();
    expect(await photoStore.get(newDeviceId)).toBe(
      await photoStore.get(oldDeviceId),
    );
  });

  test('is linked to the old serial in the history', async () => {
    await replaceOldDevice();
    const {entries} = await store.run((dispatch, getState, {storage}) =>
      storage.history.list({deviceId: newDeviceId}),
    );
    expect(entries).toMatchObject([
      {type: 'replacement', serial: NEW.serial, replacedSerial: OLD.serial},
      {type: 'write', source: 'replacement', replacedSerial: OLD.serial},
    ]);
  });

  test.each(['corruptReadBack', 'failStartTimers'])(
    'moves no name after the fault %s',
    async (fault) => {
      const {errorCode} = await replaceOldDevice(fault);
      expect(errorCode).not.toBeNull();
      expect(getName(oldDeviceId)).toBe('Mill Road 14');
      expect(getName(newDeviceId)).toBe(NEW.serial);
    },
  );

  test('is refused for a guest', async () => {
    await store.run(signOut());
    expect(await replaceOldDevice()).toEqual({errorCode: 'signedOut'});
  });

  test.each([OLD.serial, DEMO_SERIAL])('cannot be %s', (serial) => {
    expect(getReplacementError(OLD, serial)).toEqual(expect.any(String));
  });

  test('keeps the old name within the length limit', () => {
    const name = 'x'.repeat(MAX_DEVICE_NAME_LENGTH);
    expect(getReplacedName({name})).toHaveLength(MAX_DEVICE_NAME_LENGTH);
  });
});
