import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {storeSampleDevices} from '../../dev/sampleDevices';
import {storeSampleHistory} from '../../dev/sampleHistory';
import {TEST_LOGINS} from '../../dev/testLogins';
import {editConfig} from '../../src/redux/actions/configActions';
import {removeDevice} from '../../src/redux/actions/deviceListActions';
import {
  recordFirmwareUpdate,
  recordReplacement,
} from '../../src/redux/actions/historyActions';
import {
  loadHistoryEntry,
  loadHistoryPage,
  restoreConfig,
} from '../../src/redux/actions/historyBrowseActions';
import {
  selectDraft,
  selectHasDraftConflict,
} from '../../src/redux/reducers/configReducer';
import {selectStorageAlert} from '../../src/redux/reducers/storageAlertReducer';
import {
  MAX_ENTRY_COUNT,
  TRIMMED_ENTRY_COUNT,
} from '../../src/storage/historyStorage';
import {startStore} from '../support/startStore';
import {
  changeStartLevel,
  connectSample,
  signInAsStaff,
  startTimedStore,
  writeStartLevel,
} from './historyFixtures';

const [SAMPLE, OTHER_SAMPLE] = SAMPLE_CONTROLLERS;

let store;
let deviceId;

const listEntries = async (id) =>
  (await store.run(loadHistoryPage({deviceId: id}))).entries;

const writeAndLoadEntry = async () => {
  const {historyEntryId} = await writeStartLevel(store, SAMPLE, 60);
  return store.run(loadHistoryEntry(historyEntryId));
};

afterEach(() => jest.useRealTimers());

describe('with a connected controller', () => {
  beforeEach(async () => {
    store = await startTimedStore();
    deviceId = await connectSample(store, SAMPLE);
  });

  test('a guest’s write is recorded with both configs and its result', async () => {
    expect(await writeAndLoadEntry()).toMatchObject({
      userEmail: null,
      serial: SAMPLE.serial,
      firmware: '1.82',
      before: SAMPLE.config,
      after: changeStartLevel(SAMPLE.config, 60),
      errorCode: null,
    });
  });

  test('a write by staff names the user', async () => {
    await signInAsStaff(store);
    expect((await writeAndLoadEntry()).userEmail).toBe(TEST_LOGINS.staff.email);
  });

  test('a failed write is recorded with its cause', async () => {
    store.services.bleManager.setFault('corruptReadBack');
    expect((await writeAndLoadEntry()).errorCode).toBe('mismatch');
  });

  test('a failed firmware update keeps the old version as the firmware', async () => {
    await store.run(
      recordFirmwareUpdate({
        deviceId,
        fromVersion: '1.82',
        toVersion: '1.90',
        errorMessage: 'Connection lost.',
      }),
    );
    expect(await listEntries(deviceId)).toMatchObject([
      {type: 'firmware', firmware: '1.82', errorMessage: 'Connection lost.'},
    ]);
  });

  test('a replacement is one entry in both devices’ histories', async () => {
    const newDeviceId = await connectSample(store, OTHER_SAMPLE);
    const id = await store.run(
      recordReplacement({oldDeviceId: deviceId, newDeviceId}),
    );
    const expected = [
      {id, serial: OTHER_SAMPLE.serial, replacedSerial: SAMPLE.serial},
    ];
    expect(await listEntries(deviceId)).toMatchObject(expected);
    expect(await listEntries(newDeviceId)).toMatchObject(expected);
  });

  test('entries outlive their device', async () => {
    await writeStartLevel(store, SAMPLE, 60);
    await store.run(removeDevice(deviceId));
    expect(await listEntries(deviceId)).toHaveLength(1);
  });

  test('an entry that cannot be stored is reported, and the write succeeds', async () => {
    store.services.keyValueStorage.setFailing(true);
    expect(await writeStartLevel(store, SAMPLE, 60)).toMatchObject({
      isSaved: true,
      historyEntryId: null,
    });
    expect(selectStorageAlert(store.getState()).title).toBe(
      'Not recorded in the history',
    );
  });

  test('start-up reads no history', async () => {
    await writeStartLevel(store, SAMPLE, 60);
    const multiGet = jest.spyOn(store.services.keyValueStorage, 'multiGet');
    await startStore(store.services);
    expect(multiGet.mock.calls.join()).not.toContain('history');
  });

  test('restoring replaces older edits without a conflict', async () => {
    await store.run(editConfig(deviceId, changeStartLevel(SAMPLE.config, 5)));
    const {before} = await writeAndLoadEntry();
    await store.run(restoreConfig(deviceId, before));
    expect(selectDraft(store.getState(), deviceId).config).toEqual(before);
    expect(selectHasDraftConflict(store.getState(), deviceId)).toBe(false);
  });

  test('restoring the present settings leaves no edits', async () => {
    const {after} = await writeAndLoadEntry();
    await store.run(restoreConfig(deviceId, after));
    expect(selectDraft(store.getState(), deviceId)).toBeNull();
  });
});

describe('near the limit', () => {
  const writeAfter = async (entryCount) => {
    store = await startTimedStore(async (services) => {
      await storeSampleDevices(services, 5);
      await storeSampleHistory(services, entryCount);
    });
    await connectSample(store, SAMPLE);
    await writeStartLevel(store, SAMPLE, 60);
    return {
      alert: selectStorageAlert(store.getState()),
      ...(await store.storage.history.getUsage()),
      ...(await store.run(loadHistoryPage({}))),
    };
  };

  test('the user is warned and nothing is removed', async () => {
    expect(await writeAfter(MAX_ENTRY_COUNT - 1)).toMatchObject({
      alert: {title: 'History is nearly full'},
      limitNotice: {title: 'History is nearly full'},
      entryCount: MAX_ENTRY_COUNT,
    });
  });

  test('past it, the oldest entries are removed and the user is told', async () => {
    const result = await writeAfter(MAX_ENTRY_COUNT);
    expect(result).toMatchObject({
      alert: {title: 'The oldest history was removed'},
      limitNotice: {title: 'The oldest history was removed'},
      entryCount: MAX_ENTRY_COUNT + 1 - TRIMMED_ENTRY_COUNT,
    });
    const keptEntry = await store.run(loadHistoryEntry(result.entries[1].id));
    expect(keptEntry.after).toEqual(SAMPLE_CONTROLLERS.at(-1).config);
  });
});
