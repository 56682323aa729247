import {act, fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_CONTROLLERS} from '../../dev/sampleControllers';
import {advanceTime} from './renderApp';

const TRANSITION_MS = 600;

/** Presses the control with this accessible name and lets the screen settle. */
export const press = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, {name}));
  await advanceTime(TRANSITION_MS);
};

export const openTab = (name) => press(name, 'tab');

/** Replaces the text of the field with this label, then leaves the field. */
export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
};

export const showCode = async (services, text) => {
  act(() => services.camera.showCode(text));
  await advanceTime(TRANSITION_MS);
};

/** From the Devices tab: scans a sample controller and waits for Live. */
export const scanController = async (
  services,
  sample = SAMPLE_CONTROLLERS[0],
) => {
  await press('Scan QR');
  await showCode(services, sample.code);
  await advanceTime(TRANSITION_MS);
};

/** From the Devices tab of a fresh install: adds the demo and opens it. */
export const openDemo = async () => {
  await press('Add demo');
  await press(/^Demo controller/);
  await advanceTime(TRANSITION_MS);
};
