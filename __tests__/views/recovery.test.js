import {screen} from '@testing-library/react-native';

import {createScreenServices, renderApp} from '../support/renderApp';
import {press} from '../support/userActions';

test('a rendering error shows a recovery screen that leads back to the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createScreenServices();
  services.components.QrCamera = () => {
    throw new Error('QrCamera failed to render');
  };
  await renderApp(services);

  await press('Scan QR');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();

  await press('Try again');
  expect(screen.getByText(/^No devices yet/)).toBeOnTheScreen();
});

test('data of a newer format asks for an app update', async () => {
  const services = createScreenServices();
  services.keyValueStorage.entries.set('formatVersion', '2');

  await renderApp(services);

  expect(screen.getByText('Update Polelux')).toBeOnTheScreen();
});

test('a failed storage write is reported', async () => {
  const services = await renderApp();
  services.keyValueStorage.setFailing(true);

  await press('Add demo');

  expect(screen.getByText('Not stored on this phone')).toBeOnTheScreen();
});

test('a damaged record is reported', async () => {
  const services = createScreenServices();
  services.keyValueStorage.entries.set('device/1', '{"id":');

  await renderApp(services);

  expect(screen.getByText('A stored record is damaged')).toBeOnTheScreen();
});

test('a failed start-up can be retried', async () => {
  const services = createScreenServices();
  services.keyValueStorage.setFailing(true);
  await renderApp(services);
  expect(screen.getByText('Stored data could not be opened')).toBeOnTheScreen();
  services.keyValueStorage.setFailing(false);

  await press('Try again');

  expect(screen.getByText(/^No devices yet/)).toBeOnTheScreen();
});
