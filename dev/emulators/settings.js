const {emulators} = require('../../firebase.json');

// The Firebase tools never contact a real project for an id that starts with "demo-".
const PROJECT_ID = 'demo-polelux';
const HOST = '127.0.0.1';
const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  firmware: 8090,
};

/** Points the Admin SDK at the emulators and stops it searching for credentials. */
const ADMIN_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};

module.exports = {ADMIN_ENVIRONMENT, HOST, PORTS, PROJECT_ID};
