import {act, render, screen} from '@testing-library/react-native';

import App from '../../App';
import FakeDateTimePicker from '../../dev/FakeDateTimePicker';
import {createFakeCamera} from '../../dev/FakeQrCamera';
import {createFakeServices} from '../../dev/createFakeServices';

/**
 * Fakes for a screen test; see `createFakeServices` for the options. The phone
 * has no fix until the test sets one, so that no location offer opens.
 */
export const createScreenServices = (options) => {
  const camera = createFakeCamera();
  const services = createFakeServices({
    camera,
    components: {QrCamera: camera.QrCamera, DateTimePicker: FakeDateTimePicker},
    ...options,
  });
  services.position.setFix(null);
  return services;
};

/** Advances the fake timers and renders what follows. */
export const advanceTime = (durationMs) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the whole app and returns its services. */
export const renderApp = async (services = createScreenServices()) => {
  render(<App services={services} />);
  await advanceTime(100);
  return services;
};

/** Ends the app as the system would, and starts it on the same stored data. */
export const restartApp = async (services) => {
  await advanceTime(100);
  screen.unmount();
  services.bleManager.dropLinks();
  // A new process builds a new services object, and with it a new store.
  await renderApp({...services});
};
