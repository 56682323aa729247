import {KIND_LABELS} from '../../lighting/infoSchema';
import {hasCustomName} from '../../redux/reducers/deviceReducer';

/** The line under a device's name: its serial, or its type if that is the name. */
export const describeIdentity = (device) =>
  hasCustomName(device) ? device.serial : KIND_LABELS[device.kind];
