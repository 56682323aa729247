const KIND_ICONS = {
  luminaire: 'post-lamp',
  retrofitKit: 'led-strip-variant',
  sensor: 'motion-sensor',
};

export const getDeviceIcon = ({isDemo, kind}) =>
  isDemo ? 'flask-outline' : KIND_ICONS[kind];
