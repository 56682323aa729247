import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {advanceTime, renderApp} from '../support/renderApp';
import {press, scanController} from '../support/userActions';

let backListeners;

// Android calls the newest listener first, until one returns true.
const pressBackButton = async () => {
  act(() => {
    [...backListeners].reverse().some((listener) => listener());
  });
  await advanceTime(600);
};

beforeEach(() => {
  backListeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

test("Android's back button closes a sheet and keeps the screen", async () => {
  await scanController(await renderApp());
  await press('More');

  await pressBackButton();

  expect(screen.getByRole('tab', {name: 'Live'})).toBeOnTheScreen();
  expect(screen.queryByText('Rename')).not.toBeOnTheScreen();
});

test("Android's back button returns from a scanned device to the list", async () => {
  await scanController(await renderApp());

  await pressBackButton();

  expect(screen.getByRole('button', {name: 'Scan QR'})).toBeOnTheScreen();
});

test("Android's back button closes the device search", async () => {
  await renderApp();
  await press('Add demo');
  await press('Search');

  await pressBackButton();

  expect(screen.getByRole('button', {name: 'Search'})).toBeOnTheScreen();
});
