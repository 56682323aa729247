import {LIMITS} from './configSchema';
import {compareFirmwareVersions} from './firmwareVersion';

export const PERMANENT_INSECT_DIM_FIRMWARE = '1.80';
const AUTOMATIC_SUN_TIMERS_FIRMWARE = '1.82';

const REQUIRED_INPUTS = {
  sensor: {input: 'pir', reason: 'This device has no presence sensor input.'},
  temp: {input: 'ntc', reason: 'This device has no temperature probe input.'},
  pst: {input: 'pst', reason: 'This device has no power-reduction input.'},
};

export const hasTunableWhite = (config) =>
  config.output === 'DALI' && config.dt8;

export const isSunTimer = (timer) =>
  timer.mode === 'sunrise' || timer.mode === 'sunset';

/** Disabled timers count too. */
export const hasSunTimer = (config) => config.timers.some(isSunTimer);

export const hasDaylightGate = (config) =>
  Object.values(config.daylightGate).includes(true);

export const needsLocation = (config) =>
  hasSunTimer(config) || hasDaylightGate(config);

export const supportsPermanentInsectDim = (firmware) =>
  compareFirmwareVersions(firmware, PERMANENT_INSECT_DIM_FIRMWARE) >= 0;

export const needsStartTimersCommand = (config, firmware) =>
  hasSunTimer(config) &&
  compareFirmwareVersions(firmware, AUTOMATIC_SUN_TIMERS_FIRMWARE) < 0;

export const clampToRange = (value, {min, max}) =>
  Math.min(max, Math.max(min, value));

/** The lamp's colour temperature range, within the range that a config allows. */
export const getCctRange = (info) => ({
  min: clampToRange(info.cctMinK, LIMITS.cctK),
  max: clampToRange(info.cctMaxK, LIMITS.cctK),
});

/** Returns why the device cannot use a section, as a sentence, or null. */
export const getUnavailableReason = (sectionKey, {config, info}) => {
  if (sectionKey === 'insectDim' && !hasTunableWhite(config)) {
    return 'Needs DALI output with DT8 tunable white.';
  }
  const requirement = REQUIRED_INPUTS[sectionKey];
  return requirement && !info.inputs.includes(requirement.input)
    ? requirement.reason
    : null;
};

/** Whether the config switches on a section that can be unavailable. */
export const isSectionEnabled = (sectionKey, config) =>
  ({
    sensor: config.sensor.enabled,
    temp: config.temp.ntcEnabled,
    insectDim: config.insectDim.enabled,
    pst: config.pst.stages !== 0,
  })[sectionKey] ?? false;
