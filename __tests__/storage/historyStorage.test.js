import {FakeClock} from '../../dev/FakeClock';
import {FakeKeyValueStorage} from '../../dev/FakeKeyValueStorage';
import {storeSampleDevices} from '../../dev/sampleDevices';
import {storeSampleHistory} from '../../dev/sampleHistory';
import {getDeviceId} from '../../src/controller/controllerCode';
import {DAY_MS} from '../../src/lighting/calendar';
import {createDefaultConfig} from '../../src/lighting/defaultConfig';
import {PAGE_SIZE} from '../../src/storage/historyPages';
import {createHistoryStorage} from '../../src/storage/historyStorage';
import {createRecordStore} from '../../src/storage/recordStore';

const SERIAL = 'PX-TEST';
const DEVICE_ID = getDeviceId(SERIAL);
const TIME = Date.parse('2027-01-12T18:00:00Z');

let keyValueStorage;
let onCorruptRecord;

const openHistory = () =>
  createHistoryStorage(createRecordStore({keyValueStorage, onCorruptRecord}));

const createWrite = (fields) => ({
  type: 'write',
  time: TIME,
  userEmail: null,
  deviceId: DEVICE_ID,
  serial: SERIAL,
  deviceName: 'Test pole',
  firmware: '1.82',
  source: 'edit',
  before: createDefaultConfig(),
  after: {...createDefaultConfig(), dt8: true},
  errorCode: null,
  startTimers: 'notNeeded',
  profileName: null,
  replacedSerial: null,
  ...fields,
});

const fillHistory = async (entryCount) => {
  const clock = new FakeClock();
  clock.setTime(TIME - DAY_MS);
  await storeSampleDevices({keyValueStorage, clock}, 30);
  await storeSampleHistory({keyValueStorage, clock}, entryCount);
};

const listAll = async (history, deviceId) => {
  const entries = [];
  let cursor;
  while (cursor !== null) {
    const page = await history.list({deviceId, cursor});
    entries.push(...page.entries);
    cursor = page.nextCursor;
  }
  return entries;
};

const listKeys = (prefix) =>
  [...keyValueStorage.entries.keys()].filter((key) => key.startsWith(prefix));

const listPagesReadBy = async (task) => {
  const multiGet = jest.spyOn(keyValueStorage, 'multiGet');
  await task();
  return multiGet.mock.calls
    .flat(2)
    .filter((key) => key.startsWith('historyPage/'));
};

beforeEach(() => {
  keyValueStorage = new FakeKeyValueStorage();
  onCorruptRecord = jest.fn();
});

test('an entry and its configs survive a restart', async () => {
  const write = createWrite();
  const {id} = await openHistory().append(write);
  const history = openHistory();
  const {[id]: entry} = await history.getMany([id]);
  expect(await history.getConfigs([entry.beforeId, entry.afterId])).toEqual({
    [entry.beforeId]: write.before,
    [entry.afterId]: write.after,
  });
});

test('equal configs are stored once, whatever their key order', async () => {
  const history = openHistory();
  const {before, after} = createWrite();
  const reordered = Object.fromEntries(Object.entries(after).reverse());
  await history.append(createWrite());
  await history.append(createWrite({before: reordered, after: before}));
  expect(listKeys('historyConfig/')).toHaveLength(2);
});

test('fields outside the entry format are not stored', async () => {
  await openHistory().append(createWrite({key: 'SECRET', lat: 52.52}));
  expect([...keyValueStorage.entries.values()].join()).not.toMatch(
    /SECRET|52\.52/,
  );
});

test('concurrent appends across a page boundary all arrive in order', async () => {
  await fillHistory(PAGE_SIZE - 5);
  const history = openHistory();
  const results = await Promise.all(
    Array.from({length: 10}, () => history.append(createWrite())),
  );
  const entries = await listAll(openHistory(), DEVICE_ID);
  expect(entries.map(({id}) => id)).toEqual(
    results.map(({id}) => id).reverse(),
  );
  expect(new Set(entries.map(({id}) => id)).size).toBe(10);
});

test('paging lists every entry once, newest first', async () => {
  await fillHistory(1010);
  const times = (await listAll(openHistory())).map(({time}) => time);
  expect(times).toHaveLength(1010);
  expect(times).toEqual([...new Set(times)].sort((a, b) => b - a));
});

test('a period includes its start and excludes its end', async () => {
  const history = openHistory();
  for (const time of [TIME - 1, TIME, TIME + DAY_MS - 1, TIME + DAY_MS]) {
    await history.append(createWrite({time}));
  }
  const entries = await history.listPeriod(TIME, TIME + DAY_MS);
  expect(entries.map(({time}) => time)).toEqual([TIME, TIME + DAY_MS - 1]);
});

describe('with ten full pages', () => {
  let history;

  beforeEach(async () => {
    await fillHistory(10 * PAGE_SIZE);
    history = openHistory();
    await history.append(createWrite());
  });

  test('one device reads only its page', async () => {
    expect(
      await listPagesReadBy(() => history.list({deviceId: DEVICE_ID})),
    ).toEqual(['historyPage/10']);
  });

  test('one day reads only its pages', async () => {
    const startTime = TIME - 20 * DAY_MS;
    const pageKeys = await listPagesReadBy(() =>
      history.listPeriod(startTime, startTime + DAY_MS),
    );
    expect(pageKeys).toEqual(['historyPage/4']);
  });

  test('the last writes read no page', async () => {
    expect(
      await listPagesReadBy(() => history.getLastWrites([DEVICE_ID])),
    ).toEqual([]);
  });

  describe.each(['historyIndex/', 'historyDevices/'])(
    'and damaged %s records',
    (prefix) => {
      beforeEach(() => {
        listKeys(prefix).forEach((key) =>
          keyValueStorage.entries.set(key, '{'),
        );
        history = openHistory();
      });

      test('an append overwrites no entry', async () => {
        await history.append(createWrite());
        expect(await listAll(history)).toHaveLength(10 * PAGE_SIZE + 2);
      });

      test('a device’s entries are found again', async () => {
        expect(await listAll(history, DEVICE_ID)).toHaveLength(1);
      });
    },
  );

  test('a damaged newest page that cannot be set aside is not overwritten', async () => {
    keyValueStorage.entries.set('historyPage/10', '[{');
    jest
      .spyOn(keyValueStorage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await history.append(createWrite());
    expect(keyValueStorage.entries.get('historyPage/10')).toBe('[{');
  });

  test('a damaged page is reported and the others load', async () => {
    keyValueStorage.entries.set('historyPage/3', '[{"id":1}]');
    expect(await listAll(history)).toHaveLength(9 * PAGE_SIZE + 1);
    expect(onCorruptRecord).toHaveBeenCalledWith('historyPage/3');
  });
});

// An append with two new configs writes five keys.
test.each([0, 1, 2, 3, 4])(
  'if the app ends after %i key writes of an append, the history stays consistent',
  async (writeCount) => {
    await fillHistory(PAGE_SIZE);
    const {setItem, writtenKeys} = keyValueStorage;
    const lastWriteIndex = writtenKeys.length + writeCount;
    keyValueStorage.setItem = (key, value) =>
      writtenKeys.length < lastWriteIndex
        ? setItem(key, value)
        : Promise.reject(new Error('The process ended'));
    const write = createWrite({
      before: {...createDefaultConfig(), daliAddress: 1},
      after: {...createDefaultConfig(), daliAddress: 2},
    });
    await expect(openHistory().append(write)).rejects.toThrow('ended');

    keyValueStorage.setItem = setItem;
    const history = openHistory();
    const {id} = await history.append(write);
    expect(await listAll(history)).toHaveLength(PAGE_SIZE + 1);
    expect(await listAll(history, DEVICE_ID)).toMatchObject([{id}]);
  },
);
