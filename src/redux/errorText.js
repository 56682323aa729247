const UNKNOWN_ERROR = {
  title: 'Something went wrong',
  advice: 'Try again. If it repeats, switch Bluetooth off and on.',
};

const ERROR_TEXTS = {
  bluetoothOff: {
    title: 'Turn on Bluetooth',
    advice: 'Polelux reaches the controller over Bluetooth.',
  },
  bluetoothUnauthorized: {
    title: 'Bluetooth is not allowed',
    advice: 'Allow Polelux to find and connect to nearby devices in Settings.',
  },
  bluetoothUnsupported: {
    title: 'No Bluetooth on this phone',
    advice: 'Controllers need a phone with Bluetooth Low Energy.',
  },
  locationServicesOff: {
    title: 'Turn on Location',
    advice: 'This phone finds Bluetooth devices only while Location is on.',
  },
  connectTimeout: {
    title: 'Controller not found',
    advice: 'Check that the luminaire has power, and move closer to the pole.',
  },
  cancelled: {title: 'Cancelled', advice: 'Connect again when you are ready.'},
  wrongKey: {
    title: 'Wrong key',
    advice: 'The controller refused this key. Scan or type its label again.',
  },
  keyMissing: {
    title: 'Key needed',
    advice: 'This phone has no key for the controller. Scan or type its label.',
  },
  wrongSerial: {
    title: 'A different controller answered',
    advice: 'Its serial does not match the label. Check the label.',
  },
  disconnected: {
    title: 'Connection lost',
    advice: 'Move closer to the pole and reconnect.',
  },
  timeout: {
    title: 'The controller did not answer',
    advice: 'Move closer to the pole and try again.',
  },
  malformedReply: {
    title: 'The controller’s answer was unreadable',
    advice: 'Try again. If it repeats, switch the luminaire off and on.',
  },
  rejected: {
    title: 'The controller refused the request',
    advice: 'Check the settings and try again.',
  },
  mismatch: {
    title: 'The read-back did not match',
    advice: 'The controller may hold other settings. Write again.',
  },
  busy: {
    title: 'The controller is busy',
    advice: 'Wait a moment and try again.',
  },
  unsupportedController: {
    title: 'Controller not supported',
    advice: 'Its firmware does not work with Polelux.',
  },
  unsupportedConfigVersion: {
    title: 'Polelux needs an update',
    advice: 'This controller’s settings are newer than the app can read.',
  },
  invalidSettings: {
    title: 'Some settings are not valid',
    advice: 'Correct the marked settings in Config, then write again.',
  },
  locationMissing: {
    title: 'Set device location first',
    advice: 'Sun timers and the daylight gate need it.',
  },
  draftConflict: {
    title: 'The controller’s settings have changed',
    advice: 'Choose in Config whether to keep your edits.',
  },
};

export const getErrorCode = (error) => error.code ?? 'unknown';

/** Returns the user-facing `{title, advice}` for a connection or write error. */
export const describeError = (errorCode) =>
  ERROR_TEXTS[errorCode] ?? UNKNOWN_ERROR;

/** Returns the cause and the advice as one text. */
export const explainError = (errorCode) => {
  const {title, advice} = describeError(errorCode);
  return `${title}. ${advice}`;
};
