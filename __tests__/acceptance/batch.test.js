import {act, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {
  SUN_CONFIG,
  createStreetSamples,
  getController,
  getStreetLocation,
  moveTo,
} from '../support/batchFixtures';
import {
  advanceTime,
  createScreenServices,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {signInAs} from '../support/signIn';
import {enterText, openTab, press, showCode} from '../support/userActions';

const POLE_COUNT = 20;
const POLE_DISTANCE_M = 30;
const [FIRST, SECOND, , PWM_KIT] = SAMPLE_CONTROLLERS;

const openBatch = async () => {
  await press('More');
  await press('Commission a street');
};

const startBatch = async ({samples, includeWiring = true} = {}) => {
  const services = createScreenServices({samples});
  for (const name of ['Street A', 'Street B']) {
    services.firebase.collections.profiles.set(name, {
      name,
      config: SUN_CONFIG,
      createdAt: 1,
      updatedAt: 1,
      ownerId: 'colleague',
      operatorId: 'city-north',
    });
  }
  await renderApp(services);
  await signInAs();
  act(() => services.network.setOnline(false));
  moveTo(services, 0);
  await openBatch();
  await press('Choose a profile');
  await press('Street A');
  if (includeWiring) {
    await press('Write the profile’s wiring', 'switch');
  }
  await enterText('Street (optional)', 'Mill Road');
  await press('Start scanning');
  return services;
};

/** Shows a label to the camera and waits for the vibration. */
const scanLabel = async (services, {code}) => {
  const signalCount = services.haptics.signals.length;
  await showCode(services, code);
  for (let second = 0; second < 60; second += 3) {
    await advanceTime(3000);
    if (services.haptics.signals.length > signalCount) {
      return;
    }
  }
  throw new Error(`No vibration within 60 s of scanning ${code}`);
};

const getRowLabel = (name) =>
  screen.getByLabelText(new RegExp(`^${name}, `)).props.accessibilityLabel;

const expectCommissioned = (services, sample, index) =>
  expect(getController(services, sample).getState()).toMatchObject({
    config: SUN_CONFIG,
    location: getStreetLocation(index * POLE_DISTANCE_M),
    areSunTimersActive: true,
  });

test('20 mixed controllers are commissioned offline with no tap between scans', async () => {
  const samples = createStreetSamples(POLE_COUNT);
  const services = await startBatch({samples});

  for (const [index, sample] of samples.entries()) {
    moveTo(services, index * POLE_DISTANCE_M);
    await scanLabel(services, sample);
    expect(screen.getByText(`Mill Road ${index + 1} saved`)).toBeOnTheScreen();
  }

  expect(screen.getByText('20 saved')).toBeOnTheScreen();
  expect(services.haptics.signals).toEqual(Array(POLE_COUNT).fill('success'));
  samples.forEach((sample, index) =>
    expectCommissioned(services, sample, index),
  );
});

test('under link faults each "Saved" pole holds the profile and each other needs attention', async () => {
  const faults = [
    ...[null, 'failStartTimers', 'gatt133', 'corruptReadBack', 'dropReplies'],
    ...['failStartTimers', 'disconnectOnWrite', 'disconnectAfterWrite'],
    ...['duplicateReplies', 'truncateReplies', 'delayReplies', 'lateReplies'],
    ...['slowNotifications', 'hangingWrites', 'corruptReadBack', 'gatt133'],
    ...[null, 'failStartTimers', 'disconnectAfterWrite', null],
  ];
  const samples = createStreetSamples(POLE_COUNT);
  const services = await startBatch({samples});

  const savedIndexes = [];
  for (const [index, sample] of samples.entries()) {
    moveTo(services, index * POLE_DISTANCE_M);
    services.bleManager.setFault(faults[index]);
    await scanLabel(services, sample);
    const rowLabel = getRowLabel(`Mill Road ${index + 1}`);
    expect(rowLabel).toMatch(/, (Saved|Retry)$/);
    if (rowLabel.endsWith('Saved')) {
      savedIndexes.push(index);
    }
  }

  expect(savedIndexes).toEqual([0, 2, 5, 8, 10, 12, 15, 16, 19]);
  savedIndexes.forEach((index) =>
    expectCommissioned(services, samples[index], index),
  );
  expect(screen.getByText('9 saved · 11 need attention')).toBeOnTheScreen();
});

test('after a restart the batch resumes and a failed pole is retried without a scan', async () => {
  const services = await startBatch();
  services.bleManager.setInRange(FIRST.serial, false);
  await scanLabel(services, FIRST);
  services.bleManager.setInRange(FIRST.serial, true);
  moveTo(services, 90);

  await restartApp(services);
  await openBatch();
  await press(/^Mill Road 1, Controller not found/);
  await press('Retry');

  expect(screen.getByText('Mill Road 1 saved')).toBeOnTheScreen();
  expectCommissioned(services, FIRST, 0);
});

test('other wiring stops the batch until the user decides', async () => {
  const services = await startBatch({includeWiring: false});
  await scanLabel(services, PWM_KIT);
  expect(screen.getByText('Its wiring differs')).toBeOnTheScreen();

  await press('Write');

  expect(getController(services, PWM_KIT).getState().config).toEqual({
    ...SUN_CONFIG,
    output: 'PWM',
  });
});

test('a typed code gets the corrected pole number', async () => {
  await startBatch();
  await press('Next number');
  await enterText('Number', '14');
  await press('Use this number');

  await press('Type code');
  await enterText('Serial', FIRST.serial.toLowerCase());
  await enterText('Key', FIRST.key);
  await press('Connect');

  expect(screen.getByText('Mill Road 14 saved')).toBeOnTheScreen();
  expect(screen.getByText('Next: 15 · Mill Road')).toBeOnTheScreen();
});

test('Bluetooth off shows its fix once, however many poles failed', async () => {
  const services = await startBatch();
  services.bleManager.setState('PoweredOff');
  await scanLabel(services, FIRST);
  await scanLabel(services, SECOND);

  await press('Bluetooth settings');

  expect(services.permissions.openedSettings).toEqual(['bluetooth']);
});

test('finishing opens the export, and the batch can be opened again', async () => {
  const services = await startBatch();
  await scanLabel(services, FIRST);
  services.bleManager.setFault('disconnectOnWrite');
  await scanLabel(services, SECOND);
  await press(/^Mill Road 2, /);
  await press('Skip with a note');
  await enterText('Note', 'Fuse blown');
  await press('Skip pole');

  await press('Finish and share report');
  await press('Finish');
  expect(screen.getByRole('heading', {name: 'Export'})).toBeOnTheScreen();

  await restartApp(services);
  await openBatch();
  await press(/^Mill Road, .*1 saved · 1 skipped/s);
  expect(
    screen.getByLabelText('Mill Road 2, Fuse blown, Skipped'),
  ).toBeOnTheScreen();
});

test('the screen stays awake only while the batch is shown', async () => {
  const services = await startBatch();
  expect(services.keepAwake.activeTags.size).toBe(1);
  await press('Close');
  expect(services.keepAwake.activeTags.size).toBe(0);
});

test('choosing another profile does not silently resume the unfinished batch', async () => {
  await startBatch();
  await press('Close');
  await openTab('Profiles');
  await press(/^Street B/);
  await press('Commission a street');

  await press('Finish it and start a new one');
  await press('Start scanning');

  expect(screen.getByText('Apply “Street B”')).toBeOnTheScreen();
});

test('a guest sees a sign-in prompt and cannot start', async () => {
  await renderApp();
  await openBatch();
  expect(screen.getByText('Sign in to commission a street')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Start scanning'})).toBeDisabled();
});
