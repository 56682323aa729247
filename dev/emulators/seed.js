const {deleteApp} = require('firebase-admin/app');
const {getAuth} = require('firebase-admin/auth');
const {getFirestore} = require('firebase-admin/firestore');
const {publishRelease} = require('../../functions/admin/firmwareReleases');
const {setStaffClaims} = require('../../functions/admin/staffAccounts');
const {DEVICE_KINDS} = require('../../functions/releases');
const {TEST_LOGINS, TEST_OPERATOR_IDS} = require('../testLogins');
const {connectAdminSdk} = require('./connectAdminSdk');
const {FIRMWARE_FILES} = require('./firmwareServer');
const {SAMPLE_PROFILE} = require('./sampleProfile');

// Fixed user ids keep the preview's per-account data valid across restarts.
const seedLogins = async () => {
  for (const [name, {email, password}] of Object.entries(TEST_LOGINS)) {
    await getAuth().createUser({uid: name, email, password});
    await setStaffClaims({email, operatorId: TEST_OPERATOR_IDS[name]});
  }
};

const seedProfile = () =>
  getFirestore()
    .doc('profiles/sample')
    .set({
      ...SAMPLE_PROFILE,
      createdAt: new Date(),
      updatedAt: new Date(),
      ownerId: 'colleague',
      operatorId: TEST_OPERATOR_IDS.colleague,
    });

/** Fills empty emulators with the test logins, a profile and the releases. */
const seedEmulators = async () => {
  const app = connectAdminSdk();
  await seedLogins();
  await seedProfile();
  for (const file of FIRMWARE_FILES) {
    await publishRelease({...file, kinds: DEVICE_KINDS});
  }
  await deleteApp(app);
};

module.exports = {seedEmulators};
