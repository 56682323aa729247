import {hasTunableWhite} from './capabilities';
import {MAX_TIMERS} from './configSchema';
import {
  GATE_LABELS,
  INSECT_DIM_MODE_LABELS,
  formatDaliAddress,
  listSectionRows,
} from './sectionRows';
import {formatCct, formatLevel, formatQuantity, joinParts} from './valueText';

export {describeTimer} from './timerText';
export {describeColour} from './valueText';

export const SECTIONS = [
  {key: 'output', title: 'Output'},
  {key: 'start', title: 'Start'},
  {key: 'timers', title: 'Timers'},
  {key: 'sensor', title: 'Sensor'},
  {key: 'temp', title: 'Temperature'},
  {key: 'insectDim', title: 'Insect-friendly dimming'},
  {key: 'daylightGate', title: 'Daylight gate'},
  {key: 'pst', title: 'Power-reduction steps'},
];

const SUMMARY_BUILDERS = {
  output: ({output, daliAddress, dt8}) =>
    output === 'DALI'
      ? joinParts(
          output,
          formatDaliAddress(daliAddress).toLowerCase(),
          dt8 && 'DT8',
        )
      : output,
  start: (config) =>
    joinParts(
      formatLevel(config.start.level),
      hasTunableWhite(config) && formatCct(config.start.cctK),
    ),
  timers: ({timers}) => {
    const disabledCount = timers.filter(({enabled}) => !enabled).length;
    return joinParts(
      timers.length === 0 ? 'None' : `${timers.length} of ${MAX_TIMERS}`,
      disabledCount > 0 && `${disabledCount} disabled`,
    );
  },
  sensor: ({sensor: {enabled, level, holdS}}) =>
    enabled ? `${formatLevel(level)} for ${formatQuantity(holdS, 's')}` : 'Off',
  temp: ({temp: {ntcEnabled, maxC}}) =>
    ntcEnabled ? joinParts('NTC', `max ${formatQuantity(maxC, '°C')}`) : 'Off',
  insectDim: ({insectDim: {enabled, limitC, mode}}) =>
    enabled
      ? joinParts(
          `At or below ${formatQuantity(limitC, '°C')}`,
          INSECT_DIM_MODE_LABELS[mode].toLowerCase(),
        )
      : 'Off',
  daylightGate: ({daylightGate}) => {
    const labels = Object.keys(GATE_LABELS)
      .filter((key) => daylightGate[key])
      .map((key) => GATE_LABELS[key].toLowerCase());
    return labels.length === 0 ? 'Off' : `Blocks ${labels.join(', ')}`;
  },
  pst: ({pst: {stages, level1, level2, delayMin}}) => {
    if (stages === 0) {
      return 'Off';
    }
    return stages === 1
      ? joinParts('One step', formatLevel(level1))
      : `${formatLevel(level1)}, then ${formatLevel(level2)} after ${formatQuantity(delayMin, 'min')}`;
  },
};

/** Returns a section's values on one line, such as "DALI · broadcast · DT8". */
export const summarizeSection = (sectionKey, config) =>
  SUMMARY_BUILDERS[sectionKey](config);

/** Returns `[{key, title, rows: [{label, value}]}]` with the settings in use. */
export const describeConfig = (config) =>
  SECTIONS.map(({key, title}) => ({
    key,
    title,
    rows: listSectionRows(key, config)
      .filter(({isInUse}) => isInUse)
      .map(({label, value}) => ({label, value})),
  }));

/** Returns "DALI · broadcast · DT8 · temperature probe on". */
export const describeWiring = (config) =>
  `${summarizeSection('output', config)} · temperature probe ${config.temp.ntcEnabled ? 'on' : 'off'}`;
