import * as z from 'zod/mini';

import {configShapeSchema} from '../lighting/configSchema';

const MAX_CACHE_SIZE = 1000;

const configsByJson = new Map();

const parseAndCacheConfig = (value, json) => {
  if (configsByJson.size >= MAX_CACHE_SIZE) {
    configsByJson.clear();
  }
  const parsedConfig = configShapeSchema.parse(value);
  // Parsing orders the keys, so this finds an equal config in another key order.
  const orderedJson = JSON.stringify(parsedConfig);
  const config = configsByJson.get(orderedJson) ?? parsedConfig;
  configsByJson.set(orderedJson, config).set(json, config);
  return config;
};

const parseConfig = (value) => {
  const json = JSON.stringify(value);
  return configsByJson.get(json) ?? parseAndCacheConfig(value, json);
};

/**
 * `configShapeSchema` for stored records, memoised: thousands of devices share
 * a few configs, and validating each would take most of an export's time. Equal
 * configs parse to the same object. An invalid one throws, also in `safeParse`.
 */
export const storedConfigSchema = z.transform(parseConfig);
