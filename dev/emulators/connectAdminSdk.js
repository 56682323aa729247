const {initializeApp} = require('firebase-admin/app');
const {ADMIN_ENVIRONMENT, PROJECT_ID} = require('./settings');

/** Initialises this process's default Admin SDK app against the emulators. */
const connectAdminSdk = () => {
  Object.assign(process.env, ADMIN_ENVIRONMENT);
  return initializeApp({projectId: PROJECT_ID});
};

module.exports = {connectAdminSdk};
