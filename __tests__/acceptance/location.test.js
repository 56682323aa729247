import {screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {press, scanController} from '../support/userActions';

test('acceptance 6: a stored location 6 km from the phone is updated on request', async () => {
  const services = await renderApp();
  const [controller] = services.controllers;
  await controller.controls.setLocation({lat: 52.52, lon: 13.405});
  services.position.setFix({lat: 52.574, lon: 13.405, accuracyM: 8});

  await scanController(services);
  expect(screen.getByText(/6\.0 km from your phone/)).toBeOnTheScreen();
  await press('Update location');

  expect(controller.getState().location).toEqual({lat: 52.574, lon: 13.405});
});
