import {explainError} from '../errorText';
import {MIN_BATTERY_PCT} from '../reducers/firmwareReducer';

export const FAILURE_TITLE = 'Update failed — device unchanged';

const REPORT_RELEASE = 'Tell your operator about this release.';

const ERROR_TEXTS = {
  signInRequired: 'Only staff can update firmware. Sign in first.',
  batteryLow: `The phone’s battery needs ${MIN_BATTERY_PCT} % or more. Charge it first.`,
  wrongKind: 'This release is for another type of device.',
  offline: 'The phone is offline. Downloads need internet.',
  listFailed:
    'The release list could not be loaded. Check the phone’s internet and try again.',
  network: 'The download broke off. Check the phone’s internet and try again.',
  httpStatus: `The server did not deliver the firmware file. ${REPORT_RELEASE}`,
  insecureUrl: `The firmware file is not on a secure server. ${REPORT_RELEASE}`,
  releaseTooLarge: `The firmware file is too large for Polelux. ${REPORT_RELEASE}`,
  tooLarge: `The firmware file is larger than published. ${REPORT_RELEASE}`,
  wrongSize: 'The firmware file is incomplete. Try again.',
  wrongHash: 'The firmware file does not match its checksum. Try again.',
  notAnImage: `The file is not controller firmware. ${REPORT_RELEASE}`,
  wrongVersion: `The file holds another firmware version. ${REPORT_RELEASE}`,
  storageFailed:
    'The phone could not store the update. Free some storage space.',
  slotInUse: 'An earlier update on this controller has not finished.',
  flashError:
    'The controller could not write to its memory. If this repeats, replace the controller.',
  imageTooLarge: `The firmware does not fit this controller. ${REPORT_RELEASE}`,
  imageRefused: 'The controller refused the firmware. Try again.',
  uploadCorrupted:
    'The firmware arrived damaged each time. Move closer to the pole and try again.',
  imageDidNotBoot: `The new firmware did not start, so the controller runs the old one. ${REPORT_RELEASE}`,
  updateInterrupted:
    'The update was interrupted before the new firmware was confirmed, so the controller runs the old one.',
};

/** Returns the cause of a failed download or update, and what to do, as text. */
export const explainFirmwareError = (errorCode) =>
  ERROR_TEXTS[errorCode] ?? explainError(errorCode);

const describeInstalledUpdate = ({toVersion, areSettingsKept}) =>
  areSettingsKept === false
    ? {
        tone: 'warning',
        title: `Updated to ${toVersion}`,
        description:
          'The controller’s settings differ from before the update. Check them in Config.',
      }
    : {
        tone: 'success',
        title: `Updated to ${toVersion}`,
        description: areSettingsKept
          ? 'The new firmware is confirmed, and the settings are unchanged.'
          : 'The new firmware is confirmed.',
      };

/** Returns `{tone, title, description}` for an update that is not running. */
export const describeUpdate = (update) => {
  const {phase, fromVersion, toVersion, errorCode} = update;
  switch (phase) {
    case 'installed':
      return describeInstalledUpdate(update);
    case 'failed':
      return {
        tone: 'error',
        title: FAILURE_TITLE,
        description: explainFirmwareError(errorCode),
      };
    case 'cancelled':
      return {
        tone: 'neutral',
        title: 'Update cancelled — device unchanged',
        description: `The controller still runs ${fromVersion}.`,
      };
    case 'pending':
      return {
        tone: 'warning',
        title: 'The update needs a reconnect to finish',
        description: `Firmware ${toVersion} is not confirmed yet. Until it is, a power cut can bring back ${fromVersion}.`,
      };
    case 'unfinished':
      return {
        tone: 'warning',
        title: `An update to ${toVersion} was not finished`,
        description: `It was started from another phone. Until it is confirmed, a power cut can bring back ${fromVersion}.`,
      };
    default:
      return {
        tone: 'warning',
        title: `The update to ${toVersion} was superseded`,
        description: 'Other firmware was installed in the meantime.',
      };
  }
};
