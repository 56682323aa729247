import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {TEST_LOGINS} from '../../dev/testLogins';
import {discardEdits} from '../../src/redux/actions/draftActions';
import {loadReport} from '../../src/redux/actions/exportReportActions';
import {
  setDeviceLocation,
  writeLocation,
} from '../../src/redux/actions/locationActions';
import {signIn} from '../../src/redux/actions/sessionActions';
import {syncNow} from '../../src/redux/actions/syncActions';
import {selectDeviceById} from '../../src/redux/reducers/deviceReducer';
import {selectPendingChanges} from '../../src/redux/reducers/draftSelectors';
import {advanceUntilSettled, connectSample} from '../support/connectSample';
import {startStore} from '../support/startStore';

const BERLIN = {lat: 52.52, lon: 13.405};
const MUNICH = {lat: 48.137, lon: 11.575};

let store;
let deviceId;

const run = (action) => advanceUntilSettled(store.dispatch(action));
const getDevice = () => selectDeviceById(store.getState(), deviceId);
const getSharedRecords = () =>
  store.services.firebase.collections.installations;

const changeSharedLocation = async (location) => {
  await run(syncNow());
  const time = store.services.clock.now() + 1000;
  getSharedRecords().set(deviceId, {
    ...getSharedRecords().get(deviceId),
    ...location,
    locationUpdatedAt: time,
    updatedAt: time,
  });
  await run(syncNow());
};

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore();
  await run(signIn(TEST_LOGINS.staff));
  deviceId = await connectSample(store);
});
afterEach(() => jest.clearAllTimers());

describe('a location that is discarded before it has synced', () => {
  beforeEach(async () => {
    store.services.network.setOnline(false);
    await run(setDeviceLocation(deviceId, MUNICH));
    await run(discardEdits(deviceId));
    store.services.network.setOnline(true);
    await run(syncNow());
  });

  test('does not return to the device', () => {
    expect(getDevice().lat).toBeNull();
  });

  test('is not shared', () => {
    expect(getSharedRecords().get(deviceId).lat).toBeNull();
  });
});

describe('a location corrected on another phone', () => {
  beforeEach(async () => {
    await run(setDeviceLocation(deviceId, BERLIN));
    await run(writeLocation(deviceId));
    await changeSharedLocation(MUNICH);
  });

  test('is listed in the review', () => {
    expect(selectPendingChanges(store.getState(), deviceId)).toMatchObject([
      {label: 'Location', after: '48.13700, 11.57500'},
    ]);
  });

  test('survives the next connection', async () => {
    await connectSample(store, SAMPLE_CONTROLLERS[0]);

    expect(getDevice()).toMatchObject(MUNICH);
  });
});

test('a report says that the controller lacks an unwritten position', async () => {
  await run(setDeviceLocation(deviceId, MUNICH));

  const {luminaires} = await run(loadReport({}));

  expect(luminaires[0].remarks).toContain(
    'The controller does not hold this position yet.',
  );
});
