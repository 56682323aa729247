import {
  PERMANENT_INSECT_DIM_FIRMWARE,
  getCctRange,
  getUnavailableReason,
  hasTunableWhite,
  isSectionEnabled,
  needsLocation,
  supportsPermanentInsectDim,
} from './capabilities';
import {fitColoursToLamp, listColourFields} from './colourFields';
import {repairHiddenValues} from './configRepair';
import {LIMITS, isWithinLimit} from './configSchema';

const FUNCTION_NAMES = {
  sensor: 'The presence sensor',
  temp: 'Temperature monitoring',
  insectDim: 'Insect-friendly dimming',
  pst: 'Power reduction',
};

/** The DALI address and DT8 do not count with PWM output. */
export const hasSameWiring = (a, b) =>
  a.output === b.output &&
  (a.output === 'PWM' ||
    (a.daliAddress === b.daliAddress && a.dt8 === b.dt8)) &&
  a.temp.ntcEnabled === b.temp.ntcEnabled;

const copyWiring = (config, {output, daliAddress, dt8, temp}) => ({
  ...config,
  output,
  daliAddress,
  dt8,
  temp: {...config.temp, ntcEnabled: temp.ntcEnabled},
});

// Each step takes a config and returns `{config, limitations}`.

const adaptAddress = (config) => {
  const {daliAddress} = config;
  if (daliAddress === null || isWithinLimit(daliAddress, LIMITS.daliAddress)) {
    return {config, limitations: []};
  }
  const message = `DALI address ${daliAddress} is not valid. Broadcast is used instead.`;
  return {
    config: {...config, daliAddress: null},
    limitations: [{code: 'invalidAddress', message}],
  };
};

const adaptSections = (config, {profileConfig, info}) => ({
  config: repairHiddenValues(config, info),
  limitations: Object.entries(FUNCTION_NAMES).flatMap(([sectionKey, name]) => {
    const reason = getUnavailableReason(sectionKey, {config, info});
    return reason !== null && isSectionEnabled(sectionKey, profileConfig)
      ? [
          {
            code: `${sectionKey}Unavailable`,
            message: `${name} stays off. ${reason}`,
          },
        ]
      : [];
  }),
});

const adaptColours = (config, {profileConfig, info}) => {
  if (hasTunableWhite(profileConfig) && !hasTunableWhite(config)) {
    const message =
      'Colour temperatures have no effect. This device is not set up for DALI with DT8 tunable white.';
    return {config, limitations: [{code: 'coloursUnavailable', message}]};
  }
  const {min, max} = getCctRange(info);
  if (listColourFields(config).every(({cctK}) => cctK >= min && cctK <= max)) {
    return {config, limitations: []};
  }
  const message = `This lamp covers ${min} K to ${max} K. Colours outside that range are set to the nearest one.`;
  return {
    config: fitColoursToLamp(config, info),
    limitations: [{code: 'coloursOutOfRange', message}],
  };
};

const adaptInsectDimMode = (config, {info}) => {
  const {insectDim} = config;
  if (
    insectDim.mode !== 'permanent' ||
    supportsPermanentInsectDim(info.firmware)
  ) {
    return {config, limitations: []};
  }
  const message = `Insect-friendly dimming applies at start only. Permanent mode needs firmware ${PERMANENT_INSECT_DIM_FIRMWARE} or later, and this device has ${info.firmware}.`;
  return {
    config: {...config, insectDim: {...insectDim, mode: 'startOnly'}},
    limitations: [{code: 'permanentInsectDimUnavailable', message}],
  };
};

const ADAPTATION_STEPS = [
  adaptAddress,
  adaptSections,
  adaptColours,
  adaptInsectDimMode,
];

/**
 * Fits a profile to a device. Returns `{config, limitations: [{code, message}],
 * isLocationMissing}`. `config` is valid for the device unless the location is
 * missing: sun timers and the gate are never dropped.
 */
export const adaptProfile = ({
  profileConfig,
  targetConfig,
  info,
  location,
  includeWiring,
}) => {
  let config = includeWiring
    ? profileConfig
    : copyWiring(profileConfig, targetConfig);
  const limitations = [];
  for (const adaptConfig of ADAPTATION_STEPS) {
    const result = adaptConfig(config, {profileConfig, info});
    config = result.config;
    limitations.push(...result.limitations);
  }
  const isLocationMissing = !location && needsLocation(config);
  if (isLocationMissing) {
    limitations.push({
      code: 'locationMissing',
      message:
        'Set device location first. Sun timers and the daylight gate need it.',
    });
  }
  return {config, limitations, isLocationMissing};
};
