import {act, screen} from '@testing-library/react-native';

import {renderApp} from '../support/renderApp';
import {press, scanController} from '../support/userActions';

test('acceptance 11: tapping a real device with Bluetooth off says "Turn on Bluetooth"', async () => {
  const services = await renderApp();
  await scanController(services);
  await press('Back');
  act(() => services.bleManager.setState('PoweredOff'));

  await press(/^PX-2641-00187/);

  expect(screen.getByText('Turn on Bluetooth')).toBeOnTheScreen();
});
