import {
  PERMANENT_INSECT_DIM_FIRMWARE,
  getCctRange,
  getUnavailableReason,
  hasDaylightGate,
  isSectionEnabled,
  isSunTimer,
  supportsPermanentInsectDim,
} from './capabilities';
import {listColourFields} from './colourFields';
import {configSchema} from './configSchema';

export {repairHiddenValues} from './configRepair';

const OUTPUT_FIELDS = ['version', 'output', 'daliAddress', 'dt8'];
const SWITCH_PATHS = {
  sensor: 'sensor.enabled',
  temp: 'temp.ntcEnabled',
  insectDim: 'insectDim.enabled',
  pst: 'pst.stages',
};

const listSchemaErrors = (config) =>
  (configSchema.safeParse(config).error?.issues ?? []).map(
    ({path, message}) => ({
      section: OUTPUT_FIELDS.includes(path[0]) ? 'output' : path[0],
      path: path.join('.'),
      message,
      code: 'invalidValue',
    }),
  );

const listColourErrors = (config, info) => {
  const {min, max} = getCctRange(info);
  return listColourFields(config)
    .filter(({cctK}) => !(Number.isInteger(cctK) && cctK >= min && cctK <= max))
    .map(({section, path}) => ({
      section,
      path,
      message: `Enter a whole number from ${min} to ${max}`,
      code: 'invalidValue',
    }));
};

const listUnavailableSectionErrors = (config, info) =>
  Object.entries(SWITCH_PATHS)
    .filter(([section]) => isSectionEnabled(section, config))
    .map(([section, path]) => ({
      section,
      path,
      message: getUnavailableReason(section, {config, info}),
      code: 'unavailable',
    }))
    .filter(({message}) => message !== null);

const listFirmwareErrors = (config, info) =>
  config.insectDim.mode === 'permanent' &&
  !supportsPermanentInsectDim(info.firmware)
    ? [
        {
          section: 'insectDim',
          path: 'insectDim.mode',
          message: `Permanent mode needs firmware ${PERMANENT_INSECT_DIM_FIRMWARE} or later`,
          code: 'firmwareTooOld',
        },
      ]
    : [];

const listLocationErrors = (config) =>
  [
    ...config.timers.map(
      (timer, index) =>
        isSunTimer(timer) && {section: 'timers', path: `timers.${index}.mode`},
    ),
    hasDaylightGate(config) && {section: 'daylightGate', path: 'daylightGate'},
  ]
    .filter(Boolean)
    .map((field) => ({
      ...field,
      message: 'Set device location first',
      code: 'locationMissing',
    }));

/**
 * Returns `[{section, path, message, code}]`, at most one for each path and empty
 * if `config` may be written. Pass a draft through repairHiddenValues first.
 */
export const validateConfig = (config, {info, location}) =>
  [
    // The lamp's colour range is narrower than the schema's, so its error wins.
    ...listColourErrors(config, info),
    ...listSchemaErrors(config),
    ...listUnavailableSectionErrors(config, info),
    ...listFirmwareErrors(config, info),
    ...(location ? [] : listLocationErrors(config)),
  ].filter(
    (error, index, errors) =>
      errors.findIndex(({path}) => path === error.path) === index,
  );

/**
 * Validates `timer` as a timer of `config`. Returns the messages by field name;
 * a missing location is reported at `mode`.
 */
export const validateTimer = (timer, {config, info, location}) =>
  Object.fromEntries(
    validateConfig({...config, timers: [timer]}, {info, location})
      .filter(({section}) => section === 'timers')
      .map(({path, message}) => [path.split('.')[2], message]),
  );
