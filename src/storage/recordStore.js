import pLimit from 'p-limit';

const FORMAT_VERSION = 1;

const FORMAT_VERSION_KEY = 'formatVersion';
const CORRUPT_KEY_PREFIX = 'corrupt/';

export class NewerFormatError extends Error {
  constructor(storedVersion) {
    super(
      `Stored format version ${storedVersion} is not the supported version ${FORMAT_VERSION}`,
    );
    this.name = 'NewerFormatError';
  }
}

/**
 * JSON records on an AsyncStorage-compatible store, one key per record.
 *
 * Operations run in call order, so a read sees every earlier write. All of them
 * reject with NewerFormatError if a later release wrote the data. A record that
 * fails to parse moves to a `corrupt/` key and is passed to `onCorruptRecord`.
 */
export const createRecordStore = ({keyValueStorage, onCorruptRecord}) => {
  let isFormatChecked = false;
  const runInOrder = pLimit(1);
  // Corrupt records that are still under their own key, as text by key.
  const corruptTexts = new Map();

  const checkFormatVersion = async () => {
    const storedVersion = await keyValueStorage.getItem(FORMAT_VERSION_KEY);
    if (storedVersion === null) {
      await keyValueStorage.setItem(FORMAT_VERSION_KEY, `${FORMAT_VERSION}`);
    } else if (Number(storedVersion) !== FORMAT_VERSION) {
      throw new NewerFormatError(storedVersion);
    }
    isFormatChecked = true;
  };

  const enqueueOperation = (operation) =>
    runInOrder(async () => {
      if (!isFormatChecked) {
        await checkFormatVersion();
      }
      return operation();
    });

  const quarantineIfCorrupt = async (key) => {
    if (corruptTexts.has(key)) {
      await keyValueStorage.setItem(
        `${CORRUPT_KEY_PREFIX}${key}/${Date.now()}`,
        corruptTexts.get(key),
      );
      await keyValueStorage.removeItem(key);
      corruptTexts.delete(key);
    }
  };

  const parseRecord = (text, schema) => {
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      return undefined;
    }
  };

  /** One record type. Its keys are `<name>/<id>`; `schema` is a zod schema. */
  const createCollection = (name, schema) => {
    const prefix = `${name}/`;

    const readRecords = async (ids) => {
      const pairs = await keyValueStorage.multiGet(
        ids.map((id) => prefix + id),
      );
      const recordsById = {};
      for (const [key, text] of pairs.filter((pair) => pair[1] !== null)) {
        const record = parseRecord(text, schema);
        if (record === undefined) {
          onCorruptRecord(key);
          corruptTexts.set(key, text);
          // On a full disk it stays, and the next read or write tries again.
          await quarantineIfCorrupt(key).catch(() => {});
        } else {
          recordsById[key.slice(prefix.length)] = record;
        }
      }
      return recordsById;
    };

    const readIds = async () =>
      (await keyValueStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));

    return {
      /** Resolves to the record, or null if there is none. */
      get: (id) =>
        enqueueOperation(async () => (await readRecords([id]))[id] ?? null),
      /** Resolves to `{[id]: record}`, without the ids that have no record. */
      getMany: (ids) => enqueueOperation(() => readRecords(ids)),
      getAll: () => enqueueOperation(async () => readRecords(await readIds())),
      getIds: () => enqueueOperation(readIds),
      set: (id, record) =>
        enqueueOperation(async () => {
          await quarantineIfCorrupt(prefix + id);
          await keyValueStorage.setItem(prefix + id, JSON.stringify(record));
        }),
      remove: (id) =>
        enqueueOperation(() => keyValueStorage.removeItem(prefix + id)),
    };
  };

  return {createCollection};
};
