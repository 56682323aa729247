import {
  clampToRange,
  getUnavailableReason,
  hasTunableWhite,
  supportsPermanentInsectDim,
} from './capabilities';
import {mapColours} from './colourFields';
import {ALL_WEEKDAYS, LIMITS, isWithinLimit} from './configSchema';
import {DEFAULT_CCT_K, createDefaultConfig} from './defaultConfig';

const SENSOR_LIMITS = {
  level: LIMITS.level,
  holdS: LIMITS.holdS,
  fadeInS: LIMITS.fadeS,
  fadeOutS: LIMITS.fadeS,
  cctK: LIMITS.cctK,
};
const STEP_1_LIMITS = {
  fadeS: LIMITS.fadeS,
  level1: LIMITS.level,
  cct1K: LIMITS.cctK,
};
const STEP_2_LIMITS = {
  delayMin: LIMITS.delayMin,
  level2: LIMITS.level,
  cct2K: LIMITS.cctK,
};

const repairNumber = (value, limit, defaultValue) => {
  if (isWithinLimit(value, limit)) {
    return value;
  }
  return Number.isFinite(value)
    ? clampToRange(Math.round(value), limit)
    : defaultValue;
};

const disableUnavailableSections = (config, info) => {
  const disableIfUnavailable = (sectionKey, offValues) =>
    getUnavailableReason(sectionKey, {config, info}) === null
      ? config[sectionKey]
      : {...config[sectionKey], ...offValues};
  return {
    ...config,
    sensor: disableIfUnavailable('sensor', {enabled: false}),
    temp: disableIfUnavailable('temp', {ntcEnabled: false}),
    insectDim: disableIfUnavailable('insectDim', {enabled: false}),
    pst: disableIfUnavailable('pst', {stages: 0}),
  };
};

const repairDisabledSections = (config, info) => {
  const defaults = createDefaultConfig();
  const repairFields = (sectionKey, limitsByField) => {
    const section = {...config[sectionKey]};
    for (const [field, limit] of Object.entries(limitsByField)) {
      const defaultValue = defaults[sectionKey][field];
      section[field] = repairNumber(section[field], limit, defaultValue);
    }
    return section;
  };
  const {sensor, temp, insectDim, pst} = config;
  return {
    ...config,
    sensor: sensor.enabled ? sensor : repairFields('sensor', SENSOR_LIMITS),
    temp: temp.ntcEnabled ? temp : repairFields('temp', {maxC: LIMITS.maxC}),
    insectDim: insectDim.enabled
      ? insectDim
      : {
          ...repairFields('insectDim', {limitC: LIMITS.limitC}),
          mode: supportsPermanentInsectDim(info.firmware)
            ? insectDim.mode
            : 'startOnly',
        },
    pst: repairFields('pst', {
      ...(pst.stages < 1 && STEP_1_LIMITS),
      ...(pst.stages < 2 && STEP_2_LIMITS),
    }),
  };
};

const repairWeekdays = (timer) => ({
  ...timer,
  weekdays: [...new Set(timer.weekdays)].filter((weekday) =>
    ALL_WEEKDAYS.includes(weekday),
  ),
});

const repairOutput = (config) => {
  const isAddressKept =
    config.output === 'DALI' ||
    isWithinLimit(config.daliAddress, LIMITS.daliAddress);
  const repairedConfig = isAddressKept
    ? config
    : {...config, daliAddress: null};
  return hasTunableWhite(config)
    ? repairedConfig
    : mapColours(repairedConfig, (cctK) =>
        repairNumber(cctK, LIMITS.cctK, DEFAULT_CCT_K),
      );
};

/**
 * Makes every value valid that the user cannot reach: it switches off sections
 * that the device lacks, and clamps the fields of functions that are off and
 * colours without DT8. Validate and write the result, not the draft.
 */
export const repairHiddenValues = (config, info) =>
  repairOutput({
    ...repairDisabledSections(disableUnavailableSections(config, info), info),
    timers: config.timers.map(repairWeekdays),
  });
