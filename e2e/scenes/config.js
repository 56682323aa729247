const {reloadApp} = require('../support/browser');
const {
  OLD_FIRMWARE_CODE,
  enterText,
  getPhone,
  openTab,
  press,
  scanController,
  setFault,
  waitForNoticeEnd,
  waitForText,
} = require('../support/userActions');

const PWM_CODE = 'POLELUX:1:RK-2603-00931:5EAJ1PY6CS0VZG4R';

const openSection = (page, title) => press(page, new RegExp(`^${title},`));

const openConfig = async (page, code) => {
  await scanController(page, code);
  await openTab(page, 'Config');
  await waitForText(page, 'kWh a year');
};

const editStartLevel = async (page, text) => {
  await openSection(page, 'Start');
  await enterText(page, 'Brightness in %', text);
  await press(page, 'Done');
};

module.exports = {
  timers: async (page, capture) => {
    await openConfig(page);
    await capture('no-location');
    await openSection(page, 'Timers');
    await press(page, /Timer 2/);
    await enterText(page, 'Brightness in %', '30');
    await enterText(page, 'Colour temperature in K', '2200');
    await capture('timer-weekday');
    await press(page, 'Save timer');
    await press(page, /Timer 1/);
    await press(page, 'Date', 'radio');
    await capture('timer-date');
    await press(page, 'Sunset', 'radio');
    await press(page, '5 minutes later');
    await press(page, 'Save timer');
    await capture('timer-no-location');
    await press(page, 'Use phone position');
    await waitForText(page, 'today at');
    await capture('timer-sunset');
    await press(page, 'Save timer');
    await waitForText(page, 'kWh a year');
    await capture('timers');
    await press(page, 'Back');
    await waitForText(page, 'kWh a year');
    await capture('edited');
    await press(page, /preview options$/);
    await capture('preview-options');
    await press(page, /review$/);
    await capture('review');
    await press(page, 'Discard changes');
    await capture('discard');
  },

  sections: async (page, capture) => {
    const captureSection = async (title, name, ...switchOn) => {
      await openSection(page, title);
      await press(page, ...switchOn);
      await capture(name);
      await press(page, 'Done');
    };
    await openConfig(page, OLD_FIRMWARE_CODE);
    await captureSection('Output', 'output', 'Single address', 'radio');
    await captureSection('Sensor', 'sensor', 'Presence sensor', 'switch');
    await captureSection('Temperature', 'temperature', 'NTC probe', 'switch');
    await captureSection(
      'Insect-friendly dimming',
      'insect',
      'Insect-friendly dimming',
      'switch',
    );
    await captureSection('Daylight gate', 'gate', 'Sensor', 'switch');
    await captureSection(
      'Power-reduction steps',
      'steps',
      'Two steps',
      'radio',
    );
    await openSection(page, 'Timers');
    await capture('timers-empty');
    await press(page, 'Back');
    await openSection(page, 'Start');
    await enterText(page, 'Brightness in %', '120');
    await capture('start-invalid');
    await press(page, 'Done');
    await press(page, 'Write to device');
    await capture('errors');
  },

  failures: async (page, capture) => {
    await openConfig(page, PWM_CODE);
    await editStartLevel(page, '10');
    await getPhone(page).getByText('Needs DALI').scrollIntoViewIfNeeded();
    await capture('unavailable');
    await press(page, 'Write to device');
    await capture('warnings');
    await setFault(page, 'disconnectOnWrite');
    await press(page, 'Write anyway');
    await waitForText(page, 'Your edits are kept');
    await capture('not-saved');
  },

  stoppedTimers: async (page, capture) => {
    await openConfig(page, OLD_FIRMWARE_CODE);
    await openSection(page, 'Timers');
    await press(page, 'Add timer');
    await press(page, 'Sunset', 'radio');
    await press(page, 'Save timer');
    await press(page, 'Use phone position');
    await waitForText(page, 'today at');
    await press(page, 'Save timer');
    await press(page, 'Back');
    await setFault(page, 'failStartTimers');
    await press(page, /review$/);
    await press(page, 'Write to device');
    await waitForText(page, 'Saved, but the sun timers have not started');
    await capture('timers-stopped-notice');
    await waitForNoticeEnd(page);
    await capture('timers-stopped');
    await openTab(page, 'Live');
    await page.evaluate(() => window.services.bleManager.dropLinks());
    await waitForText(page, 'Reconnect before you leave');
    await capture('timers-stopped-link-lost');
  },

  extremes: async (page, capture) => {
    await page.evaluate(() =>
      window.services.position.setFix({lat: 78.22, lon: 15.63, accuracyM: 8}),
    );
    await openConfig(page);
    await openSection(page, 'Timers');
    await press(page, /Timer 2/);
    await press(page, 'Sunrise', 'radio');
    await press(page, 'Save timer');
    await press(page, 'Use phone position');
    await press(page, /^Offset: /);
    await enterText(page, 'Offset in min', '-180');
    await capture('timer-offset');
    await press(page, 'Done');
    await capture('timer-longest-offset');
    await enterText(page, 'Brightness in %', '10');
    await press(page, 'Save timer');
    for (let timerCount = 3; timerCount < 8; timerCount++) {
      await press(page, 'Add timer');
      await enterText(page, 'Brightness in %', '10');
      await press(page, 'Save timer');
    }
    await press(page, /preview options$/);
    await press(page, /^\d+ \w+ \d{4}$/);
    await enterText(page, 'YYYY-MM-DD', '2030-06-21');
    await press(page, 'OK');
    await press(page, /preview options$/);
    await capture('timers-full-polar-day');
  },

  unreadable: async (page, capture) => {
    await openConfig(page);
    await page.evaluate(async () => {
      const {keyValueStorage} = window.services;
      const keys = await keyValueStorage.getAllKeys();
      await keyValueStorage.removeItem(
        keys.find((key) => key.startsWith('config/')),
      );
    });
    await reloadApp(page);
    await press(page, /^Options for/);
    await press(page, 'Show last-read settings');
    await waitForText(page, 'Settings not read yet');
    await capture('never-read');
    await page.evaluate(async () => {
      const [controller] = window.services.controllers;
      await controller.controls.reset();
      const state = controller.getState();
      state.config = {...state.config, version: 2};
      window.services.position.setFix(null);
    });
    await press(page, 'Connect');
    await waitForText(page, 'Polelux needs an update');
    await capture('needs-update');
  },

  conflict: async (page, capture) => {
    await openConfig(page);
    await editStartLevel(page, '40');
    await press(page, 'Write to device');
    await waitForText(page, 'No changes');
    await editStartLevel(page, '60');
    await page.evaluate(async () => {
      await window.services.controllers[0].controls.reset();
      window.services.bleManager.dropLinks();
    });
    await press(page, 'Reconnect');
    await press(page, 'Not now');
    await waitForText(page, 'Keep my edits');
    await capture('conflict');
  },
};
