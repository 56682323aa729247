import {screen} from '@testing-library/react-native';

import {advanceTime, renderApp} from '../support/renderApp';
import {enterText, openDemo, press} from '../support/userActions';

const getStateChipLabel = () =>
  screen.getByLabelText(/^State: /).props['aria-label'];

test('acceptance 1: an added demo has its badge and a state chip that changes within 10 s', async () => {
  await renderApp();
  expect(
    screen.getByText(
      "No devices yet — scan a controller's QR code or add the demo",
    ),
  ).toBeOnTheScreen();

  await press('Add demo');
  expect(
    screen.getByRole('button', {name: /^Demo controller.*Demo$/}),
  ).toBeOnTheScreen();

  await press(/^Demo controller/);
  const chipLabels = new Set();
  for (let second = 0; second < 9; second++) {
    await advanceTime(1000);
    chipLabels.add(getStateChipLabel());
  }
  expect(chipLabels).toEqual(new Set(['State: Timer', 'State: Sensor']));
});

test('acceptance 2: brightness 50 % with a 2 s fade brings the output to 50 %', async () => {
  await renderApp();
  await openDemo();

  await enterText('Fade time in s', '2');
  await press('50 %', 'radio');
  expect(screen.queryByLabelText('Output 50 %')).not.toBeOnTheScreen();

  await advanceTime(2000);
  expect(screen.getByLabelText('Output 50 %')).toBeOnTheScreen();
});
