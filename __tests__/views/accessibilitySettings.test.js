import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Animated, Dimensions} from 'react-native';

import ListRow from '../../src/views/components/ListRow';
import RoundIcon from '../../src/views/components/RoundIcon';
import {advanceTime, renderApp} from '../support/renderApp';
import {openTab, press, scanController} from '../support/userActions';

test.each([
  [1, 1],
  [2, 0],
])('at font scale %i a row has %i decorative icons', (fontScale, iconCount) => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});

  render(<ListRow icon="post-lamp" title="Mill Road 14" />);

  expect(screen.UNSAFE_queryAllByType(RoundIcon)).toHaveLength(iconCount);
});

test('a notice is announced once, with its description', async () => {
  await scanController(await renderApp());
  await openTab('Config');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await press('Write to device');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Saved to device. Read back and matched.'],
  ]);
});

test('with reduced motion the lamp drawing changes without a transition', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  await scanController(await renderApp());
  const timing = jest.spyOn(Animated, 'timing');

  await press('25 %', 'radio');
  await advanceTime(2000);

  const durations = timing.mock.calls.map(([, {duration}]) => duration);
  expect(new Set(durations)).toEqual(new Set([0]));
});
