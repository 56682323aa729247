import {describeError} from './errorText';

const POLE_ERROR_TEXTS = {
  interrupted: {
    title: 'Interrupted',
    advice: 'Polelux closed before this pole was verified. Retry it.',
  },
  cancelled: {title: 'Cancelled', advice: 'Retry it when you are ready.'},
  unconfirmed: {
    title: 'Needs your decision',
    advice: 'Nothing was written. Retry it to decide, or skip it.',
  },
  positionMissing: {
    title: 'No position',
    advice:
      'The profile needs one for its sun times. Step into the open and scan this pole again.',
  },
  positionDenied: {
    title: 'Location is not allowed',
    advice:
      'The profile needs a position for its sun times. Allow Location in Settings and scan this pole again.',
  },
  signedOut: {title: 'You are signed out', advice: 'Sign in and try again.'},
  startTimersFailed: {
    title: 'The sun timers have not started',
    advice: 'Retry before you leave, or they will not switch.',
  },
};

/** As `describeError`, with the further ways in which work at a pole can fail. */
export const describePoleError = (errorCode) =>
  POLE_ERROR_TEXTS[errorCode] ?? describeError(errorCode);

/** Null only if `writeConfig` verified the config and its sun timers run. */
export const getWriteErrorCode = ({errorCode, startTimers}) =>
  errorCode ?? (startTimers === 'failed' ? 'startTimersFailed' : null);

/** True if only scanning or typing the label again can help. */
export const isKeyError = (errorCode) =>
  errorCode === 'wrongKey' || errorCode === 'keyMissing';
