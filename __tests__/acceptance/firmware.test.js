import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {openTab, scanController} from '../support/userActions';

test('acceptance 9: signed out, Update is disabled with a sign-in prompt', async () => {
  const services = await renderApp();
  await scanController(services);

  await openTab('Firmware');

  expect(screen.getByRole('button', {name: 'Update'})).toBeDisabled();
  expect(screen.getByText('Sign in to update firmware')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeEnabled();
  expect(services.firebase.requestLog).toEqual([]);
});
