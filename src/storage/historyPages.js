import * as z from 'zod/mini';

import {historyEntrySchema} from './historyEntrySchema';

export const PAGE_SIZE = 200;

/** An entry's id starts with the index of its page. */
export const getPageIndex = (entryId) => parseInt(entryId, 10);

// The time keeps ids unique when the index of a quarantined page is used again.
export const createEntryId = (pageIndex, offset, time) =>
  `${pageIndex}-${offset}-${time.toString(36)}`;

/**
 * The entries in the order of recording, PAGE_SIZE to a key. Which pages exist
 * is read from the keys, never from the index, so that a damaged index cannot
 * cause a page to be overwritten.
 */
export const createHistoryPages = (recordStore) => {
  const pages = recordStore.createCollection(
    'historyPage',
    z.array(historyEntrySchema),
  );
  let cachedIndexes = null;

  /** In ascending order. */
  const listIndexes = async () => {
    cachedIndexes ??= (await pages.getIds()).map(Number).sort((a, b) => a - b);
    return cachedIndexes;
  };

  const read = async (pageIndex) => (await pages.get(`${pageIndex}`)) ?? [];

  return {
    listIndexes,
    read,

    /** Resolves to `{pageIndex, entries}` of the page that takes the next entry. */
    readOpenPage: async () => {
      const pageIndex = (await listIndexes()).at(-1) ?? -1;
      const entries = await read(pageIndex);
      // A stored page reads as empty only if it is damaged, and is then left alone.
      return entries.length > 0 && entries.length < PAGE_SIZE
        ? {pageIndex, entries}
        : {pageIndex: pageIndex + 1, entries: []};
    },

    write: async (pageIndex, entries) => {
      const pageIndexes = await listIndexes();
      await pages.set(`${pageIndex}`, entries);
      if (!pageIndexes.includes(pageIndex)) {
        cachedIndexes = [...pageIndexes, pageIndex];
      }
    },

    remove: (pageIndex) => {
      cachedIndexes = null;
      return pages.remove(`${pageIndex}`);
    },
  };
};
