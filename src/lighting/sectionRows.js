import {hasTunableWhite} from './capabilities';
import {getTimerLabel, summarizeTimer} from './timerText';
import {
  formatCct,
  formatLevel,
  formatQuantity,
  formatSwitch,
} from './valueText';

export const GATE_LABELS = {
  sensor: 'Sensor',
  timers: 'Timers',
  pst: 'Power reduction',
  idle: 'Start level',
};

export const INSECT_DIM_MODE_LABELS = {
  startOnly: 'At start only',
  permanent: 'Permanent',
};

export const STAGE_LABELS = ['Off', 'One step', 'Two steps'];

const createRow = (label, value, isInUse = true) => ({label, value, isInUse});

export const formatDaliAddress = (daliAddress) => {
  if (daliAddress === null) {
    return 'Broadcast';
  }
  return `Address ${Number.isFinite(daliAddress) ? daliAddress : '?'}`;
};

const ROW_BUILDERS = {
  output: ({output, daliAddress, dt8}) => [
    createRow('Output mode', output),
    createRow(
      'DALI addressing',
      formatDaliAddress(daliAddress),
      output === 'DALI',
    ),
    createRow('Tunable white (DT8)', formatSwitch(dt8), output === 'DALI'),
  ],
  start: ({start}, hasColour) => [
    createRow('Brightness', formatLevel(start.level)),
    createRow('Colour temperature', formatCct(start.cctK), hasColour),
  ],
  timers: (config) =>
    config.timers.length === 0
      ? [createRow('Timers', 'None')]
      : config.timers.map((timer, index) =>
          createRow(getTimerLabel(index), summarizeTimer(timer, config)),
        ),
  sensor: ({sensor: {enabled, ...sensor}}, hasColour) => [
    createRow('Presence sensor', formatSwitch(enabled)),
    createRow('Brightness', formatLevel(sensor.level), enabled),
    createRow('Hold time', formatQuantity(sensor.holdS, 's'), enabled),
    createRow('Fade-in', formatQuantity(sensor.fadeInS, 's'), enabled),
    createRow('Fade-out', formatQuantity(sensor.fadeOutS, 's'), enabled),
    createRow(
      'Colour temperature',
      formatCct(sensor.cctK),
      enabled && hasColour,
    ),
  ],
  temp: ({temp: {ntcEnabled, maxC}}) => [
    createRow('NTC probe', formatSwitch(ntcEnabled)),
    createRow('Maximum temperature', formatQuantity(maxC, '°C'), ntcEnabled),
  ],
  insectDim: ({insectDim: {enabled, limitC, mode}}) => [
    createRow('Insect-friendly dimming', formatSwitch(enabled)),
    createRow(
      'Warmest colour at or below',
      formatQuantity(limitC, '°C'),
      enabled,
    ),
    createRow('Mode', INSECT_DIM_MODE_LABELS[mode], enabled),
  ],
  daylightGate: ({daylightGate}) =>
    Object.entries(GATE_LABELS).map(([key, label]) =>
      createRow(label, daylightGate[key] ? 'Blocked by day' : 'Not blocked'),
    ),
  pst: ({pst}, hasColour) => {
    const hasStep1 = pst.stages >= 1;
    const hasStep2 = pst.stages >= 2;
    return [
      createRow('Steps', STAGE_LABELS[pst.stages] ?? '?'),
      createRow('Step 1 brightness', formatLevel(pst.level1), hasStep1),
      createRow('Step 1 colour', formatCct(pst.cct1K), hasStep1 && hasColour),
      createRow('Step delay', formatQuantity(pst.delayMin, 'min'), hasStep2),
      createRow('Step 2 brightness', formatLevel(pst.level2), hasStep2),
      createRow('Step 2 colour', formatCct(pst.cct2K), hasStep2 && hasColour),
      createRow('Fade time', formatQuantity(pst.fadeS, 's'), hasStep1),
    ];
  },
};

/**
 * Returns `[{label, value, isInUse}]`. Except for timers, a section has the same
 * rows for every config; those of a function that is off are not in use.
 */
export const listSectionRows = (sectionKey, config) =>
  ROW_BUILDERS[sectionKey](config, hasTunableWhite(config));
