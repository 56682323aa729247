import {act, screen} from '@testing-library/react-native';
import Papa from 'papaparse';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {
  CLOCK_CONFIG,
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
import {signInAs, submitSignIn} from '../support/signIn';
import {enterText, openTab, press, showCode} from '../support/userActions';

const POLE_COUNT = 20;
const POLE_DISTANCE_M = 30;
const [FIRST, SECOND, THIRD, PWM_KIT] = SAMPLE_CONTROLLERS;

const openBatch = async () => {
  await press('More');
  await press('Commission a street');
};

const openSetup = async ({samples, config = SUN_CONFIG} = {}) => {
  const services = createScreenServices({samples});
  for (const name of ['Street A', 'Street B']) {
    services.firebase.collections.profiles.set(name, {
      name,
      config,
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
  return services;
};

const chooseProfile = async () => {
  await press('Choose a profile');
  await press('Street A');
};

const startBatch = async ({samples, includeWiring = true} = {}) => {
  const services = await openSetup({samples});
  await chooseProfile();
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

test('the shared CSV lists a saved, a failed and a skipped pole', async () => {
  const services = await startBatch();
  await scanLabel(services, FIRST);
  services.bleManager.setFault('disconnectOnWrite');
  moveTo(services, POLE_DISTANCE_M);
  await scanLabel(services, SECOND);
  services.position.setFix(null);
  await scanLabel(services, THIRD);
  await press(/^Mill Road 3, /);
  await press('Skip with a note');
  await enterText('Note', 'Under trees');
  await press('Skip pole');

  await press('Finish and share report');
  await press('Finish');
  await press('CSV', 'radio');
  await press('Share CSV');

  const [{text}] = services.sharing.sharedFiles;
  const {data: rows} = Papa.parse(text, {header: true, skipEmptyLines: true});
  expect(rows).toMatchObject([
    {
      Name: 'Mill Road 1',
      Serial: FIRST.serial,
      Result: 'Verified',
      Latitude: '52.52',
      Longitude: '13.405',
      User: 'staff@city-north.test',
      Profile: 'Street A',
      Timers: expect.stringContaining('At sunset'),
    },
    {
      Name: 'Mill Road 2',
      Serial: SECOND.serial,
      Result: 'Failed',
      Remarks: expect.stringMatching(/^Connection lost\./),
      Latitude: '52.52027',
      Timers: '',
    },
    {
      Name: 'Mill Road 3',
      Serial: THIRD.serial,
      Result: 'Skipped',
      Remarks: 'No position. Note: Under trees.',
      Latitude: '',
    },
  ]);
});

describe('the set-up', () => {
  const [CLOCK_TIMER, SUN_TIMER] = SUN_CONFIG.timers;
  const DARK_STREET = /^The street is dark for part of the night/;
  const DARK_SUN_CONFIG = {
    ...SUN_CONFIG,
    timers: [
      CLOCK_TIMER,
      {...CLOCK_TIMER, id: 'copy'},
      {...SUN_TIMER, level: 0},
    ],
  };

  test('warns of a dark street and still starts', async () => {
    await openSetup({config: DARK_SUN_CONFIG});
    await chooseProfile();
    expect(screen.getByText(DARK_STREET)).toBeOnTheScreen();
    await press('Start scanning');
    expect(screen.getByText('Scan the first pole')).toBeOnTheScreen();
  });

  test('checks a profile without sun times although it has no position', async () => {
    const config = {...CLOCK_CONFIG, timers: [{...CLOCK_TIMER, level: 0}]};
    const services = await openSetup({config});
    services.position.setFix(null);
    await chooseProfile();
    expect(screen.getByText(DARK_STREET)).toBeOnTheScreen();
    expect(screen.queryByText('No position')).toBeNull();
  });

  test('leaves out the checks that need the sun until it has a position', async () => {
    const services = await openSetup({config: DARK_SUN_CONFIG});
    services.position.setFix(null);
    await chooseProfile();
    expect(screen.getByText(/switch at the same time/)).toBeOnTheScreen();
    expect(screen.queryByText(/^The lamp is on all day/)).toBeNull();

    moveTo(services, 0);
    await press('Try again');

    expect(screen.getByText(DARK_STREET)).toBeOnTheScreen();
  });

  test('keeps a street that was typed before the sign-in', async () => {
    await renderApp();
    await openBatch();
    await enterText('Street (optional)', 'Mill Road');
    await press('Sign in');
    await submitSignIn();
    expect(screen.getByDisplayValue('Mill Road')).toBeOnTheScreen();
  });
});

test('a finished batch closes when its session is revoked', async () => {
  const services = await startBatch();
  await scanLabel(services, FIRST);
  await press('Finish and share report');
  await press('Finish');
  await press('Back');

  services.firebase.setFailure('sessionExpired');
  act(() => services.network.setOnline(true));
  await advanceTime(3000);

  expect(screen.getByText('This batch is closed')).toBeOnTheScreen();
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
