const {SAMPLE_PROFILE} = require('../../dev/emulators/sampleProfile');
const {
  createProfileDocument,
  storeServerDocuments,
} = require('../support/serverDocuments');
const {signIn} = require('../support/signIn');
const {
  SAMPLE_CODE,
  enterText,
  openTab,
  press,
  scanController,
  setFault,
  showCode,
  waitForText,
} = require('../support/userActions');

const SECOND_CODE = 'POLELUX:1:PX-2641-00188:R4VG6ZC1YJ5PE0SA';
const THIRD_CODE = 'POLELUX:1:PX-2519-04420:B8N2TW7HK3DQ9XMF';
const PWM_KIT_CODE = 'POLELUX:1:RK-2603-00931:5EAJ1PY6CS0VZG4R';
const ABSENT_CODE = 'POLELUX:1:PX-2641-09999:7K3M9QXD2HFT8WNB';

const [DUSK, NIGHT, , DAWN] = SAMPLE_PROFILE.config.timers;

// Dark from 22:30, with two timers at that minute.
const PART_NIGHT_PROFILE = {
  name: 'Part-night lane',
  config: {
    ...SAMPLE_PROFILE.config,
    timers: [DUSK, NIGHT, {...NIGHT, id: 'off', level: 0}, DAWN],
  },
};

const signInWithTwoProfiles = async (page) => {
  await storeServerDocuments(page, 'profiles', {
    partNight: createProfileDocument(PART_NIGHT_PROFILE),
  });
  await signIn(page);
};

const openBatch = async (page) => {
  await press(page, 'More');
  await press(page, 'Commission a street');
};

const fillSetup = async (page, streetName) => {
  await press(page, 'Choose a profile');
  await press(page, 'Residential street');
  await enterText(page, 'Street (optional)', streetName);
  await enterText(page, 'First pole', '10');
  await enterText(page, 'Step', '2');
};

module.exports = {
  guest: async (page, capture) => {
    await openBatch(page);
    await capture('signed-out');
  },

  street: async (page, capture) => {
    await signIn(page);
    await openBatch(page);
    await fillSetup(page, 'Mill Road');
    await capture('setup');
    await press(page, 'Write the profile’s wiring', 'switch');
    await press(page, 'Start scanning');
    await capture('empty');
    await showCode(page, SAMPLE_CODE);
    await waitForText(page, 'Mill Road 10 saved');
    await setFault(page, 'disconnectOnWrite');
    await showCode(page, SECOND_CODE);
    await waitForText(page, 'Mill Road 12 not saved');
    await capture('failed');
    await setFault(page, null);
    await showCode(page, THIRD_CODE);
    await waitForText(page, 'Mill Road 14 saved');
    await capture('saved');
    await showCode(page, SAMPLE_CODE);
    await waitForText(page, 'is already saved');
    await capture('duplicate');
    await showCode(page, ABSENT_CODE);
    await capture('connecting');
    await waitForText(page, 'Mill Road 16 not saved');
    await press(page, /^Mill Road 16, /);
    await capture('pole');
    await press(page, 'Skip with a note');
    await enterText(page, 'Note', 'No power: fuse blown in the base');
    await press(page, 'Skip pole');
    await press(page, 'Next number');
    await enterText(page, 'Number', '12');
    await press(page, 'Use this number');
    await capture('next-number');
    await press(page, 'Cancel');
    await press(page, 'Finish and share report');
    await capture('finish');
    await press(page, 'Finish');
    await press(page, 'Back');
    await capture('finished');
    await press(page, 'Back');
    await openBatch(page);
    await capture('finished-list');
  },

  warnings: async (page, capture) => {
    await signInWithTwoProfiles(page);
    await page.evaluate(() => window.services.position.setFix(null));
    await openBatch(page);
    await press(page, 'Choose a profile');
    await press(page, PART_NIGHT_PROFILE.name);
    await waitForText(page, 'No position');
    await capture('warnings-no-position');
    await page.evaluate(() =>
      window.services.position.setFix({lat: 52.52, lon: 13.405, accuracyM: 8}),
    );
    await press(page, 'Try again');
    await waitForText(page, 'The street is dark');
    await capture('warnings');
  },

  unfinished: async (page, capture) => {
    await signInWithTwoProfiles(page);
    await openBatch(page);
    await fillSetup(page, 'Mill Road');
    await press(page, 'Start scanning');
    await press(page, 'Type code');
    await capture('typed-code');
    await enterText(page, 'Serial', 'px-2641-00187');
    await enterText(page, 'Key', '7K3M-9QXD');
    await press(page, 'Connect');
    await capture('typed-code-error');
    await enterText(page, 'Key', '7K3M-9QXD-2HFT-8WNB');
    await press(page, 'Connect');
    await waitForText(page, 'Mill Road 10 saved');
    await press(page, 'Close');
    await openTab(page, 'Profiles');
    await press(page, new RegExp(`^${PART_NIGHT_PROFILE.name}`));
    await press(page, 'Commission a street');
    await waitForText(page, 'Another batch is not finished');
    await capture('unfinished');
  },

  problems: async (page, capture) => {
    await signIn(page);
    await scanController(page, PWM_KIT_CODE);
    await press(page, 'More');
    await press(page, 'Rename');
    await enterText(page, 'Name', 'Depot test bench');
    await press(page, 'Save');
    await press(page, 'Back');
    await page.evaluate(() =>
      window.services.controllers[3].controls.setLocation({
        lat: 52.53,
        lon: 13.405,
      }),
    );
    await openBatch(page);
    await fillSetup(page, 'Bürgermeister-Friedrich-Wilhelm-Müller-Allee');
    await press(page, 'Start scanning');
    await showCode(page, PWM_KIT_CODE);
    await waitForText(page, 'Its wiring differs');
    await capture('confirm');
    await press(page, 'Not now');
    await page.evaluate(() => window.services.position.setFix(null));
    await showCode(page, SAMPLE_CODE);
    await waitForText(page, 'No position');
    await capture('no-position');
    await page.evaluate(() =>
      window.services.bleManager.setState('PoweredOff'),
    );
    await showCode(page, SECOND_CODE);
    await waitForText(page, 'Bluetooth settings');
    await capture('bluetooth-off');
    await press(page, 'Close');
    await page.evaluate(() =>
      window.services.permissions.setStatus('camera', 'blocked'),
    );
    await openBatch(page);
    await capture('camera-denied');
  },
};
