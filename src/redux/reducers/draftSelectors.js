import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import {listConfigChanges} from '../../lighting/configChanges';
import {repairHiddenValues} from '../../lighting/configRepair';
import {validateConfig} from '../../lighting/configValidation';
import {formatLocation} from '../../lighting/location';
import {
  selectCachedConfig,
  selectControllerConfig,
  selectDraft,
  selectEditedConfig,
  selectHasDraftConflict,
} from './configReducer';
import {getDeviceLocation, selectDeviceById} from './deviceReducer';

/** The config that `writeEdits` sends, or null if none has been read. */
export const selectWritableConfig = createSelector(
  [selectEditedConfig, selectDeviceById],
  (config, device) => config && device && repairHiddenValues(config, device),
);

/** The result of `validateConfig` for the writable config. */
export const selectConfigErrors = createSelector(
  [selectWritableConfig, selectDeviceById],
  (config, device) =>
    config === null
      ? []
      : validateConfig(config, {
          info: device,
          location: getDeviceLocation(device),
        }),
);

const describeLocationChange = (before, after) => ({
  section: 'location',
  sectionTitle: 'Location',
  label: 'Location',
  before: before === null ? 'None' : formatLocation(before),
  after: formatLocation(after),
});

/** What a write changes, in the format of `listConfigChanges`, with the location. */
export const selectPendingChanges = createSelector(
  [selectCachedConfig, selectWritableConfig, selectDeviceById],
  (cachedConfig, config, device) => {
    if (!cachedConfig || config === null) {
      return [];
    }
    const changes = listConfigChanges(cachedConfig.config, config);
    const location = getDeviceLocation(device);
    return device.isLocationUnwritten && location !== null
      ? [...changes, describeLocationChange(cachedConfig.location, location)]
      : changes;
  },
);

/** What changed on the controller, if that conflicts with the edits. */
export const selectConflictingChanges = createSelector(
  [selectHasDraftConflict, selectDraft, selectControllerConfig],
  (hasConflict, draft, config) =>
    hasConflict ? listConfigChanges(draft.baseConfig, config) : [],
);

/** True if the controller holds the edits, but no write has verified them. */
export const selectIsDraftUnconfirmed = (state, deviceId) =>
  isEqual(
    selectDraft(state, deviceId)?.config,
    selectControllerConfig(state, deviceId),
  );
