import {screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {getController} from '../support/batchFixtures';
import {
  advanceTime,
  createScreenServices,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {signInAs} from '../support/signIn';
import {
  enterText,
  press,
  scanController,
  showCode,
} from '../support/userActions';

const [LUMINAIRE, , , PWM_KIT] = SAMPLE_CONTROLLERS;
const OLD = {
  ...LUMINAIRE,
  config: {
    ...LUMINAIRE.config,
    sensor: {...LUMINAIRE.config.sensor, enabled: true},
  },
};

/** Names the old controller, lets it die, and opens "Replace controller". */
const openReplacement = async ({isStaff = true} = {}) => {
  const services = await renderApp(
    createScreenServices({samples: [OLD, PWM_KIT]}),
  );
  if (isStaff) {
    await signInAs();
  }
  await scanController(services, OLD);
  services.bleManager.setInRange(OLD.serial, false);
  await restartApp(services);
  await press(`Options for ${OLD.serial}`);
  await press('Rename');
  await enterText('Name', 'Mill Road 14');
  await press('Save');
  await press('Options for Mill Road 14');
  await press('Replace controller');
  return services;
};

const scanReplacement = async (services, {code}) => {
  await press('Scan the new controller');
  await showCode(services, code);
  await advanceTime(600);
};

test('an unreachable controller is replaced after its limitations were shown', async () => {
  const services = await openReplacement();
  const newController = getController(services, PWM_KIT);
  await scanReplacement(services, PWM_KIT);
  expect(screen.getByText(/^The presence sensor stays off/)).toBeOnTheScreen();
  expect(newController.getState().config).toEqual(PWM_KIT.config);

  await press('Write and replace');

  expect(newController.getState().config).toEqual(LUMINAIRE.config);
  expect(screen.getByRole('heading', {name: 'Mill Road 14'})).toBeOnTheScreen();
  expect(screen.getByText(`${PWM_KIT.serial} · Connected`)).toBeOnTheScreen();
});

test('a failed write is shown and can be repeated', async () => {
  const services = await openReplacement();
  await scanReplacement(services, PWM_KIT);
  services.bleManager.setFault('disconnectOnWrite');
  await press('Write and replace');
  expect(screen.getByText('Not saved to device')).toBeOnTheScreen();

  services.bleManager.setFault(null);
  await press('Try again');
  await press('Write and replace');

  expect(screen.getByRole('heading', {name: 'Mill Road 14'})).toBeOnTheScreen();
});

test('a guest sees a sign-in prompt and cannot scan', async () => {
  await openReplacement({isStaff: false});
  expect(screen.getByText('Sign in to replace a controller')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Scan the new controller'}),
  ).toBeDisabled();
});
