import {describeError} from '../../redux/errorText';

const SOURCE_TITLES = {
  edit: 'Settings edited',
  location: 'Location changed',
  profile: 'Settings from a profile',
  batch: 'Street commissioning',
  replacement: 'Settings from the old controller',
};

const describeWriteResult = ({errorCode, startTimers}) => {
  if (errorCode !== null) {
    return {
      tone: 'error',
      label: 'Not saved',
      title: 'Not saved to device',
      message: `${describeError(errorCode).title}.`,
    };
  }
  if (startTimers === 'failed') {
    return {
      tone: 'warning',
      label: 'Timers not started',
      title: 'Saved, but the sun timers did not start',
      message: 'Read back and matched. The command that starts them failed.',
    };
  }
  return {
    tone: 'success',
    label: 'Saved',
    title: 'Saved to device',
    message: 'Read back and matched.',
  };
};

const describeFirmwareResult = ({errorMessage, toVersion}) =>
  errorMessage === null
    ? {
        tone: 'success',
        label: 'Updated',
        title: 'Firmware updated',
        message: `The controller confirmed version ${toVersion}.`,
      }
    : {
        tone: 'error',
        label: 'Not completed',
        title: 'Update not completed',
        message: errorMessage,
      };

const DESCRIBERS = {
  write: (entry) => ({
    icon: 'tune-variant',
    action: SOURCE_TITLES[entry.source],
    result: describeWriteResult(entry),
  }),
  firmware: (entry) => ({
    icon: 'chip',
    action: `Firmware ${entry.fromVersion} to ${entry.toVersion}`,
    result: describeFirmwareResult(entry),
  }),
  replacement: ({serial, replacedSerial}) => ({
    icon: 'swap-horizontal',
    action: `Old: ${replacedSerial}\nNew: ${serial}`,
    result: {
      tone: 'neutral',
      label: 'Replaced',
      title: 'Controller replaced',
      message: 'The new controller took over the old one’s settings.',
    },
  }),
};

/** Returns `{icon, action, result: {tone, label, title, message}}`. */
export const describeEntry = (entry) => DESCRIBERS[entry.type](entry);
