import {clampToRange, getCctRange, hasTunableWhite} from './capabilities';

/**
 * Lists the colour temperatures that the user can set, as `{section, path,
 * cctK}`: none without DT8, and none of a function that is switched off.
 */
export const listColourFields = (config) => {
  if (!hasTunableWhite(config)) {
    return [];
  }
  const {start, timers, sensor, pst} = config;
  return [
    {section: 'start', path: 'start.cctK', cctK: start.cctK},
    ...timers.map(({cctK}, index) => ({
      section: 'timers',
      path: `timers.${index}.cctK`,
      cctK,
    })),
    sensor.enabled && {
      section: 'sensor',
      path: 'sensor.cctK',
      cctK: sensor.cctK,
    },
    pst.stages >= 1 && {section: 'pst', path: 'pst.cct1K', cctK: pst.cct1K},
    pst.stages >= 2 && {section: 'pst', path: 'pst.cct2K', cctK: pst.cct2K},
  ].filter(Boolean);
};

/** Returns `config` with `transform(cctK)` in place of every colour temperature. */
export const mapColours = (config, transform) => ({
  ...config,
  start: {...config.start, cctK: transform(config.start.cctK)},
  timers: config.timers.map((timer) => ({
    ...timer,
    cctK: transform(timer.cctK),
  })),
  sensor: {...config.sensor, cctK: transform(config.sensor.cctK)},
  pst: {
    ...config.pst,
    cct1K: transform(config.pst.cct1K),
    cct2K: transform(config.pst.cct2K),
  },
});

/** Returns the colour that the lamp shows when set to `cctK`; null without DT8. */
export const fitColourToLamp = (cctK, {config, info}) =>
  hasTunableWhite(config) ? clampToRange(cctK, getCctRange(info)) : null;

export const fitColoursToLamp = (config, info) =>
  mapColours(config, (cctK) => fitColourToLamp(cctK, {config, info}));
