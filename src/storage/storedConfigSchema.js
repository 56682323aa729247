import * as z from 'zod/mini';

import {configShapeSchema} from '../lighting/configSchema';

const MAX_CACHE_SIZE = 1000;

const configsByJson = new Map();

const parseConfig = (value) => {
  const json = JSON.stringify(value);
  if (!configsByJson.has(json)) {
    if (configsByJson.size === MAX_CACHE_SIZE) {
      configsByJson.clear();
    }
    configsByJson.set(json, configShapeSchema.parse(value));
  }
  return configsByJson.get(json);
};

/**
 * `configShapeSchema` for stored records, memoised: thousands of devices share
 * a few configs, and validating each would take most of an export's time. Equal
 * configs parse to the same object. An invalid one throws, also in `safeParse`.
 */
export const storedConfigSchema = z.transform(parseConfig);
