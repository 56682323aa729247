import isEqual from 'fast-deep-equal';

import {listEntryConfigIds} from '../../storage/historyEntrySchema';
import {selectControllerConfig} from '../reducers/configReducer';
import {showNotice} from '../reducers/noticeReducer';
import {discardDraft, editConfig, loadCachedConfig} from './configActions';
import {describeHistoryUsage} from './historyActions';

/**
 * Resolves to `{entries, nextCursor, limitNotice}`: the newest entries, or with
 * `cursor` the next older ones. Without `deviceId` it lists every device.
 */
export const loadHistoryPage =
  ({deviceId, cursor}) =>
  async (dispatch, getState, {storage}) => ({
    ...(await storage.history.list({deviceId, cursor})),
    limitNotice: describeHistoryUsage(await storage.history.getUsage()),
  });

/** Resolves to the entry with its configs `before` and `after`, or to null. */
export const loadHistoryEntry =
  (entryId) =>
  async (dispatch, getState, {storage}) => {
    const {[entryId]: entry} = await storage.history.getMany([entryId]);
    if (entry === undefined) {
      return null;
    }
    const configsById = await storage.history.getConfigs(
      listEntryConfigIds(entry),
    );
    return {
      ...entry,
      before: configsById[entry.beforeId] ?? null,
      after: configsById[entry.afterId] ?? null,
    };
  };

const RESTORE_NOTICES = {
  restored: {
    tone: 'success',
    title: 'Loaded as edits',
    description: 'Review them, then write to the device.',
  },
  unchanged: {
    tone: 'success',
    title: 'Nothing to restore',
    description: 'The controller held these settings when it was last read.',
  },
  unread: {
    tone: 'warning',
    title: 'Connect first',
    description: 'Restoring needs the settings that the controller holds now.',
  },
};

/**
 * Replaces the device's edits with `config`. Nothing is written. Resolves to
 * false if the controller's present config is unknown.
 */
export const restoreConfig =
  (deviceId, config) => async (dispatch, getState) => {
    await dispatch(loadCachedConfig(deviceId));
    const controllerConfig = selectControllerConfig(getState(), deviceId);
    if (controllerConfig === null) {
      dispatch(showNotice(RESTORE_NOTICES.unread));
      return false;
    }
    // Discarding first bases the new edits on the present config, not an older one.
    await Promise.all([
      dispatch(discardDraft(deviceId)),
      dispatch(editConfig(deviceId, config)),
    ]);
    const isUnchanged = isEqual(config, controllerConfig);
    dispatch(
      showNotice(RESTORE_NOTICES[isUnchanged ? 'unchanged' : 'restored']),
    );
    return true;
  };
