import {
  createDefaultConfig,
  createTimer,
} from '../../src/lighting/defaultConfig';
import {createSite} from '../../src/lighting/site';

export const PROPERTY_OPTIONS = {seed: 20260329, numRuns: 300};

export const BERLIN = {lat: 52.52, lon: 13.405, zone: 'Europe/Berlin'};
export const MELBOURNE = {
  lat: -37.814,
  lon: 144.96332,
  zone: 'Australia/Melbourne',
};
export const REYKJAVIK = {
  lat: 64.13548,
  lon: -21.89541,
  zone: 'Atlantic/Reykjavik',
};
export const TROMSO = {lat: 69.6489, lon: 18.95508, zone: 'Europe/Oslo'};
export const APIA = {lat: -13.8599, lon: -171.8032, zone: 'Pacific/Apia'};
export const ORIGIN = {lat: 0, lon: 0, zone: 'UTC'};

/** A stopped clock in an IANA time zone. */
export const createZoneClock = (timeZone, isoTime = '2025-12-01T00:00:00Z') => {
  const formatter = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return {
    now: () => Date.parse(isoTime),
    getUtcOffsetMin: (time) => {
      const [, sign = '+', hours = 0, minutes = 0] = formatter
        .format(time)
        .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
      return Number(`${sign}1`) * (hours * 60 + Number(minutes));
    },
  };
};

export const createSiteAt = ({lat, lon, zone}) =>
  createSite({location: {lat, lon}, clock: createZoneClock(zone)});

export const createSiteWithoutLocation = () =>
  createSite({location: null, clock: createZoneClock(BERLIN.zone)});

/** The default config with `overrides`; sections and timers may be partial. */
export const buildConfig = ({timers = [], ...overrides} = {}) => {
  const config = createDefaultConfig();
  for (const [key, value] of Object.entries(overrides)) {
    const isSection = typeof value === 'object' && value !== null;
    config[key] = isSection ? {...config[key], ...value} : value;
  }
  config.timers = timers.map((values, index) => ({
    ...createTimer(`timer-${index}`),
    ...values,
  }));
  return config;
};

export const buildSunTimer = (mode, values) => ({
  mode,
  time: null,
  offsetMin: 0,
  ...values,
});

export const buildDateTimer = (date, values) => ({
  mode: 'date',
  date,
  weekdays: [],
  ...values,
});

/** Formats epoch ms as 'YYYY-MM-DDTHH:mmZ'. */
export const formatUtc = (time) =>
  `${new Date(time).toISOString().slice(0, 16)}Z`;
