import * as z from 'zod/mini';

import {FakeKeyValueStorage} from '../../dev/FakeKeyValueStorage';
import {
  NewerFormatError,
  createRecordStore,
} from '../../src/storage/recordStore';

const createCollection = (entries = {}) => {
  const keyValueStorage = new FakeKeyValueStorage();
  keyValueStorage.entries = new Map(Object.entries(entries));
  const onCorruptRecord = jest.fn();
  const collection = createRecordStore({
    keyValueStorage,
    onCorruptRecord,
  }).createCollection('pole', z.object({heightM: z.number()}));
  return {collection, keyValueStorage, onCorruptRecord};
};

test('each record has its own key, beside the format version', async () => {
  const {collection, keyValueStorage} = createCollection();

  await collection.set('a', {heightM: 6});

  expect(Object.fromEntries(keyValueStorage.entries)).toEqual({
    formatVersion: '1',
    'pole/a': '{"heightM":6}',
  });
});

test('a read sees a write that was not awaited', async () => {
  const {collection} = createCollection();

  collection.set('a', {heightM: 6});

  expect(await collection.get('a')).toEqual({heightM: 6});
});

test('a failed write does not block later operations', async () => {
  const {collection, keyValueStorage} = createCollection({formatVersion: '1'});
  keyValueStorage.setFailing(true);
  await expect(collection.set('a', {heightM: 6})).rejects.toThrow('full');

  expect(await collection.get('a')).toBeNull();
});

test('data of a newer format is never overwritten', async () => {
  const {collection, keyValueStorage} = createCollection({formatVersion: '2'});

  await expect(collection.set('a', {heightM: 6})).rejects.toThrow(
    NewerFormatError,
  );
  expect(keyValueStorage.writtenKeys).toEqual([]);
});

describe.each([
  ['invalid JSON', '{"heightM":'],
  ['a wrong type', '{"heightM":"6"}'],
])('a record with %s', (description, text) => {
  const entries = {
    formatVersion: '1',
    'pole/a': text,
    'pole/b': '{"heightM":8}',
  };

  test('does not stop the others from loading', async () => {
    const {collection} = createCollection(entries);

    expect(await collection.getAll()).toEqual({b: {heightM: 8}});
  });

  test('is kept under a corrupt/ key', async () => {
    const {collection, keyValueStorage} = createCollection(entries);

    await collection.getAll();

    expect([...keyValueStorage.entries]).toContainEqual([
      expect.stringMatching(/^corrupt\/pole\/a\//),
      text,
    ]);
  });

  test('is not overwritten after a full disk prevented its move', async () => {
    const {collection, keyValueStorage} = createCollection(entries);
    keyValueStorage.setFailing(true);
    await collection.get('a');
    keyValueStorage.setFailing(false);

    await collection.set('a', {heightM: 6});

    expect([...keyValueStorage.entries.values()]).toContain(text);
  });

  test('is reported once', async () => {
    const {collection, onCorruptRecord} = createCollection(entries);

    await collection.getAll();
    await collection.getAll();

    expect(onCorruptRecord.mock.calls).toEqual([['pole/a']]);
  });

  test('does not stop the others from loading on a full disk', async () => {
    const {collection, keyValueStorage} = createCollection(entries);
    keyValueStorage.setFailing(true);

    expect(await collection.getAll()).toEqual({b: {heightM: 8}});
  });
});
