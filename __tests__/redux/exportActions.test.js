import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {storeSampleDevices} from '../../dev/sampleDevices';
import {getDeviceId} from '../../src/controller/controllerCode';
import {changeTimerMode, createTimer} from '../../src/lighting/defaultConfig';
import {startSunTimers} from '../../src/redux/actions/commandActions';
import {cacheConfig} from '../../src/redux/actions/configActions';
import {updateDevice} from '../../src/redux/actions/deviceActions';
import {
  addDemoDevice,
  removeDevice,
} from '../../src/redux/actions/deviceListActions';
import {shareReport} from '../../src/redux/actions/exportActions';
import {loadReport} from '../../src/redux/actions/exportReportActions';
import {recordFirmwareUpdate} from '../../src/redux/actions/historyActions';
import {scanPole} from '../../src/redux/actions/poleScanActions';
import {signOut} from '../../src/redux/actions/sessionActions';
import {writeConfig} from '../../src/redux/actions/writeActions';
import {selectDevices} from '../../src/redux/reducers/deviceReducer';
import {selectNotice} from '../../src/redux/reducers/noticeReducer';
import {
  MAX_PDF_LUMINAIRE_COUNT,
  MAX_PDF_PHOTO_COUNT,
} from '../../src/reports/reportHtml';
import {DEMO_SERIAL, createDemoConfig} from '../../src/simulator/demoDevice';
import {
  CLOCK_CONFIG,
  getStreetLocation,
  startSampleBatch,
} from '../support/batchFixtures';
import {
  changeStartLevel,
  connectSample,
  signInAsStaff,
  startTimedStore,
  writeStartLevel,
} from './historyFixtures';

// Firmware 1.81, which needs the start-timers command.
const SAMPLE = SAMPLE_CONTROLLERS[1];
const DEVICE_ID = getDeviceId(SAMPLE.serial);
const LOCATION = {lat: 52.52, lon: 13.405};
const TODAY = {day: '2027-01-12'};
const PDF = {format: 'pdf', shouldIncludePhotos: true};

let store;

const loadLuminaires = async (scope) =>
  (await store.run(loadReport(scope))).luminaires;

const exportFile = async (scope, options) => {
  await store.run(shareReport(await store.run(loadReport(scope)), options));
  return store.services.sharing.sharedFiles.pop();
};

const getNoticeTitle = () => selectNotice(store.getState()).title;

afterEach(() => jest.useRealTimers());

describe('with a connected controller', () => {
  beforeEach(async () => {
    store = await startTimedStore();
    await signInAsStaff(store);
    await connectSample(store, SAMPLE);
  });

  describe.each([
    ['all devices', {}],
    ['a day', TODAY],
  ])('%s', (name, scope) => {
    const writeWithStoppedTimers = async () => {
      await store.run(updateDevice(DEVICE_ID, LOCATION));
      store.services.bleManager.setFault('failStartTimers');
      const timers = [changeTimerMode(createTimer('a'), 'sunset')];
      await store.run(
        writeConfig({
          deviceId: DEVICE_ID,
          config: {...SAMPLE.config, timers},
          source: 'edit',
        }),
      );
      store.services.bleManager.setFault(null);
    };

    test('a verified write is listed with its settings', async () => {
      await writeStartLevel(store, SAMPLE, 60);
      expect(await loadLuminaires(scope)).toMatchObject([
        {result: 'verified', config: {start: {level: 60}}, location: null},
      ]);
    });

    test('a failure after a verified write is listed as failed, without settings', async () => {
      await writeStartLevel(store, SAMPLE, 60);
      store.services.bleManager.setFault('disconnectAfterWrite');
      await writeStartLevel(store, SAMPLE, 30);
      expect(await loadLuminaires(scope)).toMatchObject([
        {result: 'failed', remarks: ['Connection lost.'], config: null},
      ]);
    });

    test('a failed start-timers command is not listed as verified', async () => {
      await writeWithStoppedTimers();
      expect(await loadLuminaires(scope)).toMatchObject([
        {result: 'timersNotStarted'},
      ]);
    });

    test('starting the timers later makes it verified', async () => {
      await writeWithStoppedTimers();
      await store.run(startSunTimers(DEVICE_ID));
      expect(await loadLuminaires(scope)).toMatchObject([{result: 'verified'}]);
    });

    test.each([PDF, {format: 'csv', delimiter: ','}, {format: 'geoJson'}])(
      '$format holds no key and no demo device',
      async (options) => {
        await writeStartLevel(store, SAMPLE, 60);
        const demo = {serial: DEMO_SERIAL, config: createDemoConfig()};
        await store.run(addDemoDevice());
        await connectSample(store, demo);
        expect((await writeStartLevel(store, demo, 60)).isSaved).toBe(true);
        const content = JSON.stringify(await exportFile(scope, options));
        expect(content).toContain(SAMPLE.serial);
        expect(content).not.toMatch(new RegExp(`${SAMPLE.key}|demo`, 'i'));
      },
    );
  });

  test('sun timers that stopped after the write show in the device export', async () => {
    await writeStartLevel(store, SAMPLE, 60);
    await store.run(updateDevice(DEVICE_ID, {isStartTimersPending: true}));
    expect(await loadLuminaires({})).toMatchObject([
      {result: 'timersNotStarted'},
    ]);
  });

  test('a device that was only read is not verified', async () => {
    expect(await loadLuminaires({})).toMatchObject([
      {result: 'unverified', config: SAMPLE.config},
    ]);
  });

  test('a device whose settings changed after the write is not verified', async () => {
    await writeStartLevel(store, SAMPLE, 60);
    const config = changeStartLevel(SAMPLE.config, 10);
    await store.run(cacheConfig(DEVICE_ID, {config, location: null}));
    expect(await loadLuminaires({})).toMatchObject([
      {result: 'unverified', config},
    ]);
  });

  test('a day lists a removed device without its position', async () => {
    await store.run(updateDevice(DEVICE_ID, LOCATION));
    await writeStartLevel(store, SAMPLE, 60);
    await store.run(removeDevice(DEVICE_ID));
    expect(await loadLuminaires(TODAY)).toMatchObject([
      {serial: SAMPLE.serial, result: 'verified', location: null},
    ]);
  });

  test('a day names a firmware update', async () => {
    await store.run(
      recordFirmwareUpdate({
        deviceId: DEVICE_ID,
        fromVersion: '1.81',
        toVersion: '1.82',
        errorMessage: null,
      }),
    );
    const [{firmware, remarks}] = await loadLuminaires(TODAY);
    expect(firmware).toBe('1.82');
    expect(remarks).toContain('Firmware updated from 1.81 to 1.82.');
  });

  test('a 25-hour day ends at local midnight', async () => {
    store.services.clock.setTime(new Date(2027, 9, 31, 23, 30).getTime());
    await writeStartLevel(store, SAMPLE, 60);
    expect(await loadLuminaires({day: '2027-10-31'})).toHaveLength(1);
    expect(await loadLuminaires({day: '2027-11-01'})).toHaveLength(0);
  });

  test('a guest cannot export', async () => {
    await store.run(signOut());
    expect(await exportFile({}, {format: 'geoJson'})).toBeUndefined();
  });

  test('a failure of the share sheet is reported', async () => {
    store.services.sharing.sharePdf = () => Promise.reject(new Error('ENOSPC'));
    await exportFile({}, PDF);
    expect(getNoticeTitle()).toBe('The file could not be shared');
  });

  test('an unreadable photo does not stop the PDF', async () => {
    await store.run(updateDevice(DEVICE_ID, {photoUri: 'polelux-photo://a'}));
    store.services.photoStore.readDataUri = () =>
      Promise.reject(new Error('EIO'));
    expect((await exportFile({}, PDF)).html).toContain('Could not be read');
  });
});

test('a batch lists each pole with the result that it reached', async () => {
  jest.useFakeTimers();
  store = await startSampleBatch();
  const [saved, failed, pending] = SAMPLE_CONTROLLERS;
  await store.run(scanPole(saved));
  await store.run(scanPole({...failed, key: '0000000000000000'}));
  store.services.position.setFix(null);
  store.services.bleManager.setInRange(pending.serial, false);
  store.dispatch(scanPole(pending));
  const location = getStreetLocation(0);
  expect(await loadLuminaires({batchId: store.getBatch().id})).toMatchObject([
    {result: 'verified', location, config: CLOCK_CONFIG},
    {result: 'failed', location, remarks: ['Wrong key.']},
    {result: 'unverified', location: null, config: null, firmware: null},
  ]);
});

describe('with many devices', () => {
  const startWithDevices = async (deviceCount) => {
    store = await startTimedStore((services) =>
      storeSampleDevices(services, deviceCount),
    );
    await signInAsStaff(store);
  };

  test('pole 9 is listed before pole 10', async () => {
    await startWithDevices(80);
    const names = (await loadLuminaires({})).map(({name}) => name);
    expect(names.indexOf('Mill Road 10')).toBe(
      names.indexOf('Mill Road 9') + 1,
    );
  });

  test('a PDF of too many luminaires is refused', async () => {
    await startWithDevices(MAX_PDF_LUMINAIRE_COUNT + 1);
    expect(await exportFile({}, PDF)).toBeUndefined();
    expect(getNoticeTitle()).toBe('A PDF holds up to 500 luminaires');
  });

  test('a PDF of too many photos is refused, and works without them', async () => {
    await startWithDevices(MAX_PDF_PHOTO_COUNT + 1);
    for (const {id} of selectDevices(store.getState())) {
      await store.dispatch(updateDevice(id, {photoUri: 'polelux-photo://a'}));
    }
    const readDataUri = jest.spyOn(store.services.photoStore, 'readDataUri');
    expect(await exportFile({}, PDF)).toBeUndefined();
    expect(
      await exportFile({}, {...PDF, shouldIncludePhotos: false}),
    ).toBeDefined();
    expect(readDataUri).not.toHaveBeenCalled();
  });
});
