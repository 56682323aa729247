import {shallowEqual, useSelector} from 'react-redux';

import {selectDeviceById} from '../../redux/reducers/deviceReducer';
import {
  selectConfigErrors,
  selectPendingChanges,
  selectWritableConfig,
} from '../../redux/reducers/draftSelectors';

/**
 * Returns `{device, config, errors, changes}` for the next write. `config` is
 * null if none has been read or the device has been removed.
 */
export const usePendingWrite = (deviceId) =>
  useSelector(
    (state) => ({
      device: selectDeviceById(state, deviceId),
      config: selectWritableConfig(state, deviceId),
      errors: selectConfigErrors(state, deviceId),
      changes: selectPendingChanges(state, deviceId),
    }),
    shallowEqual,
  );
