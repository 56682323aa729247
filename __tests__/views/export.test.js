import {act, screen} from '@testing-library/react-native';

import {storeSampleDevices} from '../../dev/sampleDevices';
import {storeSampleHistory} from '../../dev/sampleHistory';
import {createScreenServices, renderApp} from '../support/renderApp';
import {signInAs} from '../support/signIn';
import {press} from '../support/userActions';

const renderWithHistory = async (deviceCount) => {
  const services = createScreenServices();
  await storeSampleDevices(services, deviceCount);
  await storeSampleHistory(services, 3);
  return renderApp(services);
};

const openExportOfAllDevices = async () => {
  await press('More');
  await press('Export all devices');
};

test('a guest is asked to sign in and cannot share', async () => {
  await renderWithHistory(3);
  await openExportOfAllDevices();
  expect(screen.getByText('Sign in to export')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();
});

test('the demo alone gives nothing to export', async () => {
  await renderApp();
  await press('Add demo');
  await openExportOfAllDevices();
  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

test('staff share a day as CSV with semicolons, offline', async () => {
  const {sharing, network} = await renderWithHistory(5);
  await signInAs();
  act(() => network.setOnline(false));
  await press('History');
  await press('Export Today');
  await press('CSV', 'radio');
  await press('Semicolon', 'radio');
  await press('Share CSV');
  const [{fileName, text}] = sharing.sharedFiles;
  expect(fileName).toBe('Polelux 2027-01-12.csv');
  expect(text.split('\r\n')).toHaveLength(4);
  expect(text).toContain('Mill Road 1;PX-2700-00000;Verified;;52,5;13,4;');
});

test('past the PDF limit, another format is offered', async () => {
  await renderWithHistory(501);
  await signInAs();
  await openExportOfAllDevices();
  expect(screen.getByText(/Choose CSV or GeoJSON/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share PDF'})).toBeDisabled();
  await press('GeoJSON', 'radio');
  expect(screen.getByRole('button', {name: 'Share GeoJSON'})).toBeEnabled();
});
