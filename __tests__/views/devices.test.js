import {fireEvent, screen} from '@testing-library/react-native';

import {storeSampleDevices} from '../../dev/sampleDevices';
import {
  advanceTime,
  createScreenServices,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {enterText, press, scanController} from '../support/userActions';

const renderWithDevices = async (count) => {
  const services = createScreenServices();
  await storeSampleDevices(services, count);
  return renderApp(services);
};

test('a scanned device is still listed after a restart', async () => {
  const services = await renderApp();
  await scanController(services);

  await restartApp(services);

  expect(screen.getByText('PX-2641-00187')).toBeOnTheScreen();
});

test('a row shows the serial and the last-connected time', async () => {
  await renderWithDevices(2);

  expect(screen.getByText('PX-2700-00001 · 50 min ago')).toBeOnTheScreen();
});

test('search matches words of the name in any case and order', async () => {
  await renderWithDevices(9);
  await press('Search');

  await enterText('Search by name or serial', ' LANE church ');

  expect(screen.getAllByText(/^PX-2700/)).toHaveLength(2);
});

test('a search without a match says so', async () => {
  await renderWithDevices(1);
  await press('Search');

  await enterText('Search by name or serial', 'xyz');

  expect(screen.getByText('No matching device')).toBeOnTheScreen();
});

test('a renamed device is listed under its trimmed name', async () => {
  await renderWithDevices(1);
  await press('Options for Mill Road 1');
  await press('Rename');

  await enterText('Name', '  Depot gate ');
  await press('Save');

  expect(screen.getByLabelText('Options for Depot gate')).toBeOnTheScreen();
});

test('an empty name is refused at the field', async () => {
  await renderWithDevices(1);
  await press('Options for Mill Road 1');
  await press('Rename');

  await enterText('Name', '  ');
  await press('Save');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('a device is removed from its menu after a confirmation', async () => {
  await renderWithDevices(1);
  await press('Options for Mill Road 1');
  await press('Remove');

  await press('Remove');

  expect(screen.getByText(/^No devices yet/)).toBeOnTheScreen();
});

test('the swipe action asks before it removes', async () => {
  await renderWithDevices(1);

  fireEvent.press(screen.getByText('Remove', {includeHiddenElements: true}));
  await advanceTime(500);

  expect(screen.getByText('Remove “Mill Road 1”?')).toBeOnTheScreen();
});

test('the tabs name the connected device and can disconnect it', async () => {
  const services = await renderApp();
  await scanController(services);
  await press('Back');
  expect(screen.getByLabelText('Connected to PX-2641-00187')).toBeOnTheScreen();

  await press('Disconnect');

  expect(services.bleManager.countLinks()).toBe(0);
});
