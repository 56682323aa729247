import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';

import {configShapeSchema} from '../lighting/configSchema';
import {storedConfigSchema} from './storedConfigSchema';

// 80 bits: the chance of a collision among 200,000 configs is below 1e-13.
const ID_BYTE_COUNT = 10;

// Parsing orders the keys, so equal configs have equal JSON.
const computeConfigId = (config) => {
  const json = JSON.stringify(configShapeSchema.parse(config));
  return bytesToHex(sha256(utf8ToBytes(json)).slice(0, ID_BYTE_COUNT));
};

/** Each distinct config once, under the hash of its content. */
export const createHistoryConfigs = (recordStore) => {
  const configs = recordStore.createCollection(
    'historyConfig',
    storedConfigSchema,
  );
  return {
    getMany: configs.getMany,

    /** Resolves to the id of `config`. */
    add: async (config) => {
      const id = computeConfigId(config);
      if ((await configs.get(id)) === null) {
        await configs.set(id, config);
      }
      return id;
    },

    removeAllExcept: async (keptIds) => {
      for (const id of await configs.getIds()) {
        if (!keptIds.has(id)) {
          await configs.remove(id);
        }
      }
    },
  };
};
