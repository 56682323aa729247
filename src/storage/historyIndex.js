import * as z from 'zod/mini';

import {DAY_MS} from '../lighting/calendar';
import {listEntryDeviceIds} from './historyEntrySchema';
import {getPageIndex} from './historyPages';

const ROOT_ID = 'root';

const rootSchema = z.object({
  // Distinguishes a quarantined bucket from one that was never written.
  bucketIds: z.array(z.string()),
  pageIndexesByUtcDay: z.record(z.string(), z.array(z.number())),
});

const isOptionalText = (value) => value === null || typeof value === 'string';

const isDeviceRecord = ({pageIndexes, lastWrite}) =>
  pageIndexes.every(Number.isInteger) &&
  (lastWrite === null ||
    (typeof lastWrite.time === 'number' &&
      typeof lastWrite.afterId === 'string' &&
      isOptionalText(lastWrite.errorCode)));

// `{[deviceId]: {pageIndexes, lastWrite}}`. An export of all devices reads every
// bucket, and nested zod schemas would take a fifth of its time.
const bucketSchema = z.custom((bucket) =>
  Object.values(bucket).every(isDeviceRecord),
);

const pickWriteOutcome = (entry) => ({
  time: entry.time,
  userEmail: entry.userEmail,
  afterId: entry.afterId,
  errorCode: entry.errorCode,
  startTimers: entry.startTimers,
  profileName: entry.profileName,
  replacedSerial: entry.replacedSerial,
});

// Device ids are hashes, so two hex digits spread them evenly over 256 keys.
const getBucketId = (deviceId) => deviceId.slice(0, 2);

const getUtcDay = (time) => Math.floor(time / DAY_MS);

const addOnce = (values, value) => {
  if (!values.includes(value)) {
    values.push(value);
  }
};

const createEmptyIndex = () => ({
  root: {bucketIds: [], pageIndexesByUtcDay: {}},
  bucketsById: {},
});

const insertEntry = ({root, bucketsById}, entry) => {
  const pageIndex = getPageIndex(entry.id);
  addOnce((root.pageIndexesByUtcDay[getUtcDay(entry.time)] ??= []), pageIndex);
  for (const deviceId of listEntryDeviceIds(entry)) {
    const bucketId = getBucketId(deviceId);
    addOnce(root.bucketIds, bucketId);
    bucketsById[bucketId] ??= {};
    bucketsById[bucketId][deviceId] ??= {pageIndexes: [], lastWrite: null};
    const deviceRecord = bucketsById[bucketId][deviceId];
    addOnce(deviceRecord.pageIndexes, pageIndex);
    if (entry.type === 'write') {
      deviceRecord.lastWrite = pickWriteOutcome(entry);
    }
  }
};

/**
 * Maps each day and each device to its pages, and each device to its last
 * write. It is derived from `pages`, and rebuilt if a part of it is missing.
 */
export const createHistoryIndex = (recordStore, pages) => {
  const roots = recordStore.createCollection('historyIndex', rootSchema);
  const buckets = recordStore.createCollection('historyDevices', bucketSchema);

  // The root goes last, so it never lists a bucket that is not stored.
  const save = async ({root, bucketsById}) => {
    for (const [bucketId, bucket] of Object.entries(bucketsById)) {
      await buckets.set(bucketId, bucket);
    }
    await roots.set(ROOT_ID, root);
  };

  const build = async () => {
    const index = createEmptyIndex();
    for (const pageIndex of await pages.listIndexes()) {
      (await pages.read(pageIndex)).forEach((entry) =>
        insertEntry(index, entry),
      );
    }
    return index;
  };

  const rebuild = async () => {
    const index = await build();
    await save(index);
    return index;
  };

  // Resolves to the root and at least the buckets of `deviceIds`.
  const load = async (deviceIds) => {
    const root = await roots.get(ROOT_ID);
    if (root === null) {
      const hasPages = (await pages.listIndexes()).length > 0;
      return hasPages ? rebuild() : createEmptyIndex();
    }
    const bucketIds = [...new Set(deviceIds.map(getBucketId))].filter((id) =>
      root.bucketIds.includes(id),
    );
    const bucketsById = await buckets.getMany(bucketIds);
    return bucketIds.every((id) => id in bucketsById)
      ? {root, bucketsById}
      : rebuild();
  };

  const getDeviceRecord = ({bucketsById}, deviceId) =>
    bucketsById[getBucketId(deviceId)]?.[deviceId];

  return {
    rebuild,

    add: async (entry) => {
      const index = await load(listEntryDeviceIds(entry));
      insertEntry(index, entry);
      await save(index);
    },

    findDevicePages: async (deviceId) =>
      getDeviceRecord(await load([deviceId]), deviceId)?.pageIndexes ?? [],

    /** The pages that may hold entries from `startTime` to `endTime`. */
    findPeriodPages: async (startTime, endTime) => {
      const {root} = await load([]);
      const pageIndexes = Object.entries(root.pageIndexesByUtcDay)
        .filter(
          ([day]) =>
            Number(day) >= getUtcDay(startTime) &&
            Number(day) <= getUtcDay(endTime),
        )
        .flatMap(([, dayPageIndexes]) => dayPageIndexes);
      return [...new Set(pageIndexes)].sort((a, b) => a - b);
    },

    /** Resolves to one write's outcome or null for each of `deviceIds`, in that order. */
    getLastWrites: async (deviceIds) => {
      const index = await load(deviceIds);
      return deviceIds.map(
        (deviceId) => getDeviceRecord(index, deviceId)?.lastWrite ?? null,
      );
    },
  };
};
