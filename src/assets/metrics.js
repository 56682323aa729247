export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {control: 12, button: 14, card: 16, sheet: 24, pill: 999};

export const TOUCH_TARGET_SIZE = 48;
export const BUTTON_HEIGHT = 56;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

// Text in bars that do not scroll grows less than body text, so that it still
// fits and leaves room for the content.
export const MAX_BAR_FONT_SCALE = 1.3;
export const MAX_TITLE_FONT_SCALE = 1.5;

export const typography = {
  display: {fontSize: 52, fontWeight: '300', fontVariant: ['tabular-nums']},
  figure: {fontSize: 36, fontWeight: '300', fontVariant: ['tabular-nums']},
  title: {fontSize: 22, fontWeight: '600'},
  heading: {fontSize: 18, fontWeight: '600'},
  value: {fontSize: 16, fontWeight: '600', fontVariant: ['tabular-nums']},
  label: {fontSize: 16, fontWeight: '500'},
  body: {fontSize: 16, lineHeight: 22},
  secondary: {fontSize: 14, lineHeight: 19},
  secondaryLabel: {fontSize: 14, fontWeight: '600'},
  caption: {fontSize: 12, fontWeight: '600'},
};
