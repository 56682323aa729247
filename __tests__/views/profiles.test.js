import {act, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {createDefaultConfig} from '../../src/lighting/defaultConfig';
import {
  advanceTime,
  createScreenServices,
  renderApp,
} from '../support/renderApp';
import {signInAs, submitSignIn} from '../support/signIn';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

const [DT8_SAMPLE, , , PWM_SAMPLE] = SAMPLE_CONTROLLERS;
const DEFAULT_CONFIG = createDefaultConfig();
const PROFILE_CONFIG = {
  ...DEFAULT_CONFIG,
  dt8: true,
  start: {...DEFAULT_CONFIG.start, level: 60},
  sensor: {...DEFAULT_CONFIG.sensor, enabled: true},
};

const seedProfile = (services, fields) =>
  services.firebase.collections.profiles.set('profile-1', {
    name: 'Street A',
    config: PROFILE_CONFIG,
    createdAt: 1,
    updatedAt: 1,
    ownerId: 'staff',
    operatorId: 'city-north',
    ...fields,
  });

const listServerProfiles = (services) => [
  ...services.firebase.collections.profiles.values(),
];

const getControllerConfig = (services, sample) =>
  services.controllers[SAMPLE_CONTROLLERS.indexOf(sample)].getState().config;

const startWithProfile = async (fields) => {
  const services = createScreenServices();
  seedProfile(services, fields);
  await renderApp(services);
  await signInAs();
  return services;
};

const openProfile = async (fields) => {
  const services = await startWithProfile(fields);
  await openTab('Profiles');
  await press(/^Street A/);
  return services;
};

const chooseProfile = async () => {
  await press('More');
  await press('Apply profile');
  await press(/^Street A/);
};

const openApplyScreen = async (sample, fields) => {
  const services = await startWithProfile(fields);
  await scanController(services, sample);
  await chooseProfile();
  return services;
};

const editStartLevel = async (text) => {
  await openTab('Config');
  await press(/^Start/);
  await enterText('Brightness in %', text);
  await press('Back');
};

const openSaveScreen = async () => {
  await press('More');
  await press('Save as profile');
};

describe('the Profiles tab', () => {
  test('a guest signs in from the prompt and returns to the list', async () => {
    await renderApp();
    await openTab('Profiles');
    await press('Sign in');
    await submitSignIn();
    expect(screen.getByText('No profiles saved')).toBeOnTheScreen();
  });

  test('shows a spinner, not the empty state, during the first download', async () => {
    const services = await renderApp();
    services.firebase.documents.listDocuments = () => new Promise(() => {});
    await signInAs();
    await openTab('Profiles');
    expect(screen.getByText('Loading profiles')).toBeOnTheScreen();
  });

  test('downloads new profiles when it gains focus', async () => {
    const services = await renderApp();
    await signInAs();
    seedProfile(services, {ownerId: 'colleague'});
    await openTab('Profiles');
    expect(screen.getByText('From colleagues')).toBeOnTheScreen();
  });

  test('saves the config of the connected device', async () => {
    const services = await renderApp();
    await signInAs();
    await scanController(services);
    await press('Back');
    await openTab('Profiles');
    await press('Save current settings');
    await enterText('Profile name', ' Ring road ');
    await press('Save profile');
    expect(screen.getByRole('button', {name: /^Ring road/})).toBeOnTheScreen();
    expect(listServerProfiles(services)[0].config).toEqual(DT8_SAMPLE.config);
  });
});

describe('a profile', () => {
  test('changed offline is marked in the list', async () => {
    const {network} = await openProfile();
    act(() => network.setOnline(false));
    await press('More');
    await press('Save a copy');
    await press('Back');
    expect(
      screen.getByRole('button', {name: /copy.*Not synced$/}),
    ).toBeOnTheScreen();
  });

  test('is applied to the connected device from its own screen', async () => {
    const services = await startWithProfile();
    await scanController(services);
    await press('Back');
    await openTab('Profiles');
    await press(/^Street A/);
    await press('Apply to connected device');
    await press('Write to device');
    expect(screen.getByRole('tab', {name: 'Config'})).toBeSelected();
    expect(getControllerConfig(services, DT8_SAMPLE)).toEqual(PROFILE_CONFIG);
  });

  test('is renamed by its owner', async () => {
    const services = await openProfile();
    await press('More');
    await press('Rename');
    await enterText('Name', 'Street B');
    await press('Save');
    expect(listServerProfiles(services)).toMatchObject([{name: 'Street B'}]);
  });

  test('is deleted by its owner', async () => {
    const services = await openProfile();
    await press('More');
    await press('Delete');
    await press('Delete');
    expect(screen.getByText('No profiles saved')).toBeOnTheScreen();
    expect(listServerProfiles(services)).toEqual([]);
  });

  test('of a colleague cannot be renamed or deleted', async () => {
    await openProfile({ownerId: 'colleague'});
    await press('More');
    expect(screen.getByRole('button', {name: 'Rename'})).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Delete'})).toBeDisabled();
  });

  test('of a colleague is copied, and the copy opens', async () => {
    await openProfile({ownerId: 'colleague'});
    await press('More');
    await press('Save a copy');
    expect(
      screen.getByRole('heading', {name: 'Street A (copy)'}),
    ).toBeOnTheScreen();
  });

  test('that is deleted on another phone while open says so', async () => {
    const services = await openProfile({ownerId: 'colleague'});
    services.firebase.collections.profiles.clear();
    act(() => services.network.setOnline(false));
    act(() => services.network.setOnline(true));
    await advanceTime(100);
    expect(screen.getByText('This profile has been deleted')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  const openWithEdit = async (levelText) => {
    const services = await renderApp();
    await signInAs();
    await scanController(services);
    await editStartLevel(levelText);
    await openSaveScreen();
    await enterText('Profile name', 'Street A');
    return services;
  };

  test('is disabled for a guest', async () => {
    await scanController(await renderApp());
    await openSaveScreen();
    expect(screen.getByText('Sign in to save profiles')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save profile'})).toBeDisabled();
  });

  test('needs a name', async () => {
    await scanController(await startWithProfile());
    await openSaveScreen();
    await press('Save profile');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('asks before a typed name is discarded', async () => {
    await scanController(await startWithProfile());
    await openSaveScreen();
    await enterText('Profile name', 'Street B');
    await press('Close');
    expect(screen.getByText('Discard this profile?')).toBeOnTheScreen();
  });

  test('includes unwritten edits', async () => {
    const services = await openWithEdit('35');
    await press('Save profile');
    expect(listServerProfiles(services)[0].config.start.level).toBe(35);
  });

  test('leaves out unwritten edits on request', async () => {
    const services = await openWithEdit('35');
    await press('Include unwritten edits', 'switch');
    await press('Save profile');
    expect(listServerProfiles(services)[0].config).toEqual(DT8_SAMPLE.config);
  });

  test('refuses an invalid edit and names its section', async () => {
    await openWithEdit('250');
    expect(screen.getByText(/^Start: Enter /)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save profile'})).toBeDisabled();
  });
});

describe('applying', () => {
  test('lists the changes and what the target cannot do', async () => {
    await openApplyScreen(PWM_SAMPLE);
    expect(screen.getByLabelText(/from 100.% to 60.%$/)).toBeOnTheScreen();
    expect(
      screen.getByText(/^The presence sensor stays off/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Colour temperatures have no/)).toBeOnTheScreen();
  });

  test('warns of a dark street', async () => {
    const start = {...DEFAULT_CONFIG.start, level: 0};
    await openApplyScreen(DT8_SAMPLE, {config: {...DEFAULT_CONFIG, start}});
    expect(screen.getByText('Check before you write')).toBeOnTheScreen();
  });

  test('keeps the wiring of the target', async () => {
    const services = await openApplyScreen(PWM_SAMPLE);
    await press('Write to device');
    expect(getControllerConfig(services, PWM_SAMPLE)).toMatchObject({
      output: 'PWM',
      start: {level: 60},
    });
  });

  test('overwrites the wiring on request', async () => {
    const services = await openApplyScreen(PWM_SAMPLE);
    await press('Overwrite the wiring too', 'switch');
    await press('Write to device');
    expect(getControllerConfig(services, PWM_SAMPLE).output).toBe('DALI');
  });

  test('is blocked until a needed location is set', async () => {
    const daylightGate = {...DEFAULT_CONFIG.daylightGate, idle: true};
    const config = {...PROFILE_CONFIG, daylightGate};
    const services = await openApplyScreen(DT8_SAMPLE, {config});
    expect(
      screen.getByRole('button', {name: 'Write to device'}),
    ).toBeDisabled();
    services.position.setFix({lat: 52.52, lon: 13.405, accuracyM: 5});
    await press('Use phone position');
    await press('Write to device');
    expect(getControllerConfig(services, DT8_SAMPLE)).toEqual(config);
  });

  test('replaces unwritten edits after a confirmation', async () => {
    await scanController(await startWithProfile());
    await editStartLevel('35');
    await chooseProfile();
    await press('Write to device');
    await press('Replace');
    expect(screen.getByRole('button', {name: /^Start, 60/})).toBeOnTheScreen();
  });

  test('keeps unwritten edits if the write fails', async () => {
    const services = await startWithProfile();
    await scanController(services);
    await editStartLevel('35');
    await chooseProfile();
    services.bleManager.setFault('disconnectOnWrite');
    await press('Write to device');
    await press('Replace');
    expect(
      screen.getByText('This device has unwritten edits'),
    ).toBeOnTheScreen();
  });

  test('shows a lost link until a retry succeeds', async () => {
    const services = await openApplyScreen(DT8_SAMPLE);
    services.bleManager.setFault('disconnectOnWrite');
    await press('Write to device');
    await advanceTime(30000);
    expect(screen.getByText(/^Not saved to device\. /)).toBeOnTheScreen();

    services.bleManager.setFault(null);
    await press('Reconnect');
    await advanceTime(1000);
    await press('Write again');
    expect(screen.getByText('Read back and matched.')).toBeOnTheScreen();
    expect(getControllerConfig(services, DT8_SAMPLE)).toEqual(PROFILE_CONFIG);
  });
});
