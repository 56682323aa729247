import pLimit from 'p-limit';

import {createHistoryConfigs} from './historyConfigs';
import {
  historyEntrySchema,
  listEntryConfigIds,
  listEntryDeviceIds,
} from './historyEntrySchema';
import {createHistoryIndex} from './historyIndex';
import {
  PAGE_SIZE,
  createEntryId,
  createHistoryPages,
  getPageIndex,
} from './historyPages';

export const MAX_ENTRY_COUNT = 100000;

/** Past MAX_ENTRY_COUNT, this many of the oldest entries are removed at once. */
export const TRIMMED_ENTRY_COUNT = 5000;

const MIN_LIST_LENGTH = 50;

/** The append-only log of writes, firmware updates and replacements. */
export const createHistoryStorage = (recordStore) => {
  const pages = createHistoryPages(recordStore);
  const configs = createHistoryConfigs(recordStore);
  const index = createHistoryIndex(recordStore, pages);

  // An operation spans several keys, so operations must not interleave.
  const runInOrder = pLimit(1);
  const serialize =
    (operation) =>
    (...parameters) =>
      runInOrder(operation, ...parameters);

  const countEntriesBefore = async (pageIndex) =>
    (await pages.listIndexes()).filter((other) => other < pageIndex).length *
    PAGE_SIZE;

  // The page is written last. If the app ends before that, a config is unused
  // or the index names one page too many, and neither hides an entry.
  const append = async ({before = null, after = null, ...fields}) => {
    const {pageIndex, entries} = await pages.readOpenPage();
    const entry = historyEntrySchema.parse({
      ...fields,
      id: createEntryId(pageIndex, entries.length, fields.time),
      beforeId: before && (await configs.add(before)),
      afterId: after && (await configs.add(after)),
    });
    await index.add(entry);
    await pages.write(pageIndex, [...entries, entry]);
    return {
      id: entry.id,
      entryCount: (await countEntriesBefore(pageIndex)) + entries.length + 1,
    };
  };

  const list = async ({deviceId = null, cursor = Infinity}) => {
    const pageIndexes = (
      deviceId === null
        ? await pages.listIndexes()
        : await index.findDevicePages(deviceId)
    ).filter((pageIndex) => pageIndex <= cursor);
    const isListed = (entry) =>
      deviceId === null || listEntryDeviceIds(entry).includes(deviceId);
    const entries = [];
    while (pageIndexes.length > 0 && entries.length < MIN_LIST_LENGTH) {
      const page = await pages.read(pageIndexes.pop());
      entries.push(...page.filter(isListed).reverse());
    }
    return {entries, nextCursor: pageIndexes.at(-1) ?? null};
  };

  const readPages = async (pageIndexes) =>
    (await Promise.all([...new Set(pageIndexes)].map(pages.read))).flat();

  const listPeriod = async (startTime, endTime) =>
    (await readPages(await index.findPeriodPages(startTime, endTime))).filter(
      ({time}) => time >= startTime && time < endTime,
    );

  const getMany = async (entryIds) => {
    const entries = await readPages(entryIds.map(getPageIndex));
    const requestedIds = new Set(entryIds);
    return Object.fromEntries(
      entries
        .filter(({id}) => requestedIds.has(id))
        .map((entry) => [entry.id, entry]),
    );
  };

  const getUsage = async () => {
    const {pageIndex, entries} = await pages.readOpenPage();
    const [firstPageIndex = 0] = await pages.listIndexes();
    return {
      entryCount: (await countEntriesBefore(pageIndex)) + entries.length,
      isTrimmed: firstPageIndex >= TRIMMED_ENTRY_COUNT / PAGE_SIZE,
    };
  };

  const trim = async () => {
    if ((await getUsage()).entryCount <= MAX_ENTRY_COUNT) {
      return;
    }
    const pageIndexes = await pages.listIndexes();
    const trimmedPageCount = TRIMMED_ENTRY_COUNT / PAGE_SIZE;
    for (const pageIndex of pageIndexes.slice(0, trimmedPageCount)) {
      await pages.remove(pageIndex);
    }
    await index.rebuild();
    const usedConfigIds = new Set();
    for (const pageIndex of pageIndexes.slice(trimmedPageCount)) {
      (await pages.read(pageIndex))
        .flatMap(listEntryConfigIds)
        .forEach((id) => usedConfigIds.add(id));
    }
    await configs.removeAllExcept(usedConfigIds);
  };

  return {
    /**
     * Takes an entry without `id`, and with the configs `before` and `after` in
     * place of their ids. Resolves to `{id, entryCount}`.
     */
    append: serialize(append),
    /**
     * Resolves to `{entries, nextCursor}`, newest first. Pass `nextCursor` as
     * `cursor` for older entries; it is null if there are none.
     */
    list: serialize(list),
    /** The entries from `startTime` to before `endTime`, oldest first. */
    listPeriod: serialize(listPeriod),
    /** Resolves to `{[id]: entry}`, without the ids that have no entry. */
    getMany: serialize(getMany),
    getLastWrites: serialize(index.getLastWrites),
    /** Resolves to `{[configId]: config}`. */
    getConfigs: (configIds) => configs.getMany([...new Set(configIds)]),
    getUsage: serialize(getUsage),
    /** Removes the oldest entries if there are more than MAX_ENTRY_COUNT. */
    trim: serialize(trim),
  };
};
