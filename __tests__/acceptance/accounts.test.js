import {act, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {renderApp} from '../support/renderApp';
import {signInAs, submitSignIn} from '../support/signIn';
import {
  enterText,
  openTab,
  press,
  scanController,
} from '../support/userActions';

test('acceptance 10: a profile saved from one device is written to another and read back', async () => {
  const services = await renderApp();
  const [source, target] = services.controllers;
  await signInAs();
  await scanController(services);
  await press('More');
  await press('Save as profile');
  await enterText('Profile name', 'Street A');
  await press('Save profile');
  await press('Back');

  await scanController(services, SAMPLE_CONTROLLERS[1]);
  expect(target.getState().config).not.toEqual(source.getState().config);
  await press('More');
  await press('Apply profile');
  await press(/^Street A/);
  await press('Write to device');

  expect(screen.getByText('Read back and matched.')).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Config'})).toBeSelected();
  expect(target.getState().config).toEqual(source.getState().config);
});

test('acceptance 12: an offline sign-in shows "Sign-in needs internet" and makes no request', async () => {
  const services = await renderApp();
  act(() => services.network.setOnline(false));
  await openTab('Account');
  await submitSignIn();

  expect(screen.getByText('Sign-in needs internet')).toBeOnTheScreen();
  expect(services.firebase.requestLog).toEqual([]);
});
