import moment from 'moment';
import {formatCct, formatLevel, joinParts} from './valueText';

/** Formats epoch ms as 'HH:mm' in the phone's time zone. */
export const formatClockTime = (time) => moment(time).format('HH:mm');

const describeOutput = ({state, level, cctK}) => {
  if (state === 'unpowered') {
    return 'Supply off';
  }
  return level === 0
    ? 'Off'
    : joinParts(formatLevel(level), cctK !== null && formatCct(cctK));
};

/** Returns `[{startTime, period, output}]` for the result of computeNightPreview. */
export const describeSegments = ({segments}) => {
  const outputs = segments.map(describeOutput);
  const changes = segments
    .map(({startTime}, index) => ({startTime, output: outputs[index]}))
    .filter(({output}, index) => output !== outputs[index - 1]);
  return changes.map((change, index) => {
    const endTime = changes[index + 1]?.startTime ?? segments.at(-1).endTime;
    return {
      ...change,
      period: `${formatClockTime(change.startTime)} to ${formatClockTime(endTime)}`,
    };
  });
};

/** Returns the texts for sunset and sunrise, or one text for their absence. */
export const describeSunEvents = ({sunset, sunrise, darkPeriods}) => {
  if (sunset === null && sunrise === null) {
    return [
      darkPeriods.length === 0
        ? 'Polar day: the sun does not set'
        : 'Polar night: the sun does not rise',
    ];
  }
  return [
    sunset === null ? 'No sunset' : `Sunset ${formatClockTime(sunset)}`,
    sunrise === null ? 'No sunrise' : `Sunrise ${formatClockTime(sunrise)}`,
  ];
};

export const describeSaving = (savingPct) => {
  const roundedPct = Math.round(savingPct);
  if (roundedPct === 0) {
    return 'No saving';
  }
  return `${Math.abs(roundedPct)} % ${roundedPct > 0 ? 'less' : 'more'} energy`;
};
