import {darkColors, lightColors} from '../../src/assets/colors';

const TEXT_ON_BACKGROUND = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((background) => [
    ['text', background],
    ['textSecondary', background],
  ]),
  ...['success', 'warning', 'error'].flatMap((tone) => [
    [tone, `${tone}Background`],
    [tone, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['onSelected', 'selected'],
  ['onHeaderSecondary', 'header'],
  ['onHeaderSecondary', 'nightBottom'],
  ['accent', 'nightBottom'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
const getLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/[0-9A-F]{2}/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (themeName, colors) => {
  test.each(TEXT_ON_BACKGROUND)(
    'has a contrast of 4.5 or more for %s on %s',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
