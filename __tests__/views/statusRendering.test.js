import {screen} from '@testing-library/react-native';

import AppText from '../../src/views/components/AppText';
import {advanceTime, renderApp} from '../support/renderApp';
import {openTab, scanController} from '../support/userActions';

// Every component that shows text renders an AppText, so its calls tell which
// components rendered.
jest.mock('../../src/views/components/AppText', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../src/views/components/AppText').default,
  ),
}));

const listRenderedTexts = () =>
  AppText.mock.calls.map(([{children}]) => children);

const changeTemperature = async ({controllers}) => {
  AppText.mockClear();
  await controllers[0].controls.setTemperature(55);
  await advanceTime(2000);
};

test('a status update on Live renders neither the header nor the controls', async () => {
  const services = await renderApp();
  await scanController(services);

  await changeTemperature(services);

  expect(screen.getByLabelText('Temperature 55 °C')).toBeOnTheScreen();
  expect(listRenderedTexts()).toContain('55 °C');
  expect(listRenderedTexts()).not.toContain('PX-2641-00187');
  expect(listRenderedTexts()).not.toContain('Brightness');
});

test.each(['Config', 'Overview', 'Firmware'])(
  'a status update renders nothing on %s',
  async (tab) => {
    const services = await renderApp();
    await scanController(services);
    await openTab(tab);

    await changeTemperature(services);

    expect(listRenderedTexts()).toEqual([]);
  },
);
