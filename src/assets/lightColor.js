// How each colour temperature is drawn: warmer than life, so that neighbouring
// values can be told apart on a screen in daylight.
const COLOR_STOPS = [
  {cctK: 2200, rgb: [255, 158, 44]},
  {cctK: 3000, rgb: [255, 200, 120]},
  {cctK: 4000, rgb: [255, 230, 190]},
  {cctK: 5000, rgb: [244, 240, 234]},
  {cctK: 6500, rgb: [204, 222, 255]},
];
const FIXED_WHITE_CCT_K = 3000;

/** Returns the CSS colour for `cctK`; null stands for a lamp without DT8. */
export const getLightColor = (cctK) => {
  const kelvin = cctK ?? FIXED_WHITE_CCT_K;
  const upperIndex = COLOR_STOPS.findIndex((stop) => stop.cctK > kelvin);
  if (upperIndex <= 0) {
    return `rgb(${COLOR_STOPS.at(upperIndex).rgb.join(',')})`;
  }
  const lower = COLOR_STOPS[upperIndex - 1];
  const upper = COLOR_STOPS[upperIndex];
  const fraction = (kelvin - lower.cctK) / (upper.cctK - lower.cctK);
  const rgb = lower.rgb.map((channel, index) =>
    Math.round(channel + (upper.rgb[index] - channel) * fraction),
  );
  return `rgb(${rgb.join(',')})`;
};
