import {createLamp} from '../../src/simulator/lamp';
import {DEMO_INFO} from '../../src/simulator/demoDevice';
import {BERLIN, buildConfig, createSiteAt} from '../lighting/fixtures';

export const NIGHT = '2026-03-10T23:00+01:00';
export const NOON = '2026-03-10T12:00+01:00';
const BERLIN_SITE = createSiteAt(BERLIN);

/**
 * Returns a lamp with a manual clock. `getStatusAfter(seconds)` and
 * `getStatusAt(time)` move the clock; a time is ISO text or epoch ms.
 */
export const createTestLamp = (
  configOverrides,
  {startTime = NIGHT, site = BERLIN_SITE, info = {}} = {},
) => {
  let time = new Date(startTime).getTime();
  const lamp = createLamp({
    info: {...DEMO_INFO, ...info},
    config: buildConfig(configOverrides),
    site,
    getTime: () => time,
  });
  const setTime = (newTime) => {
    time = new Date(newTime).getTime();
  };
  const getStatusAt = (newTime) => {
    setTime(newTime);
    return lamp.getStatus();
  };
  const getStatusAfter = (seconds) => getStatusAt(time + seconds * 1000);
  return {...lamp, setTime, getStatusAt, getStatusAfter};
};
