export const SECTION_ICONS = {
  output: 'tune',
  start: 'power',
  timers: 'clock-outline',
  sensor: 'motion-sensor',
  temp: 'thermometer',
  insectDim: 'butterfly-outline',
  daylightGate: 'weather-sunny',
  pst: 'stairs-down',
};
