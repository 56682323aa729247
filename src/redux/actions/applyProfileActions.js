import {discardDraft} from './configActions';
import {reportWriteResult, writeConfig} from './writeActions';

/**
 * Writes `config`, the adapted profile that the user reviewed. Once it is
 * verified, it replaces the device's unwritten edits; a failure keeps them.
 */
export const applyProfile =
  ({deviceId, config, profileName}) =>
  async (dispatch) => {
    const result = await dispatch(
      writeConfig({
        deviceId,
        config,
        source: 'profile',
        details: {profileName},
      }),
    );
    if (result.isSaved) {
      await dispatch(discardDraft(deviceId));
    }
    dispatch(reportWriteResult(result));
    return result;
  };
