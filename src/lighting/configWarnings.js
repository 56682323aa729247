import {getWeekday, parseDay} from './calendar';
import {isSunTimer} from './capabilities';
import {listOutputWarnings} from './outputWarnings';
import {getTimerTime, sortTimersByPrecedence} from './schedule';
import {describeTimer, getTimerLabel} from './timerText';
import {formatDate} from './valueText';

const hasDatePassed = (timer, {site, now}) =>
  timer.mode === 'date' && getTimerTime(timer, {site, date: timer.date}) < now;

const listWeekdays = (timer) =>
  timer.mode === 'date' ? [getWeekday(parseDay(timer.date))] : timer.weekdays;

const hasSameTrigger = (a, b) =>
  isSunTimer(a) || isSunTimer(b)
    ? a.mode === b.mode && a.offsetMin === b.offsetMin
    : a.time === b.time;

const hasCommonDay = (a, b) =>
  a.mode === 'date' && b.mode === 'date'
    ? a.date === b.date
    : listWeekdays(a).some((weekday) => listWeekdays(b).includes(weekday));

const getLabel = (timer, config) => getTimerLabel(config.timers.indexOf(timer));

/** A sun timer that meets a fixed time on a few days a year is no collision. */
const listCollisionWarnings = ({config, site, now}) => {
  const timers = sortTimersByPrecedence(config.timers).filter(
    (timer) => !hasDatePassed(timer, {site, now}),
  );
  return timers.flatMap((timer, index) => {
    const winner = timers
      .slice(index + 1)
      .filter(
        (other) => hasSameTrigger(timer, other) && hasCommonDay(timer, other),
      )
      .pop();
    if (!winner) {
      return [];
    }
    const trigger = describeTimer(timer, config).title.toLowerCase();
    const winnerLabel = getLabel(winner, config);
    const message = `${getLabel(timer, config)} and ${winnerLabel} switch at the same time (${trigger}). ${winnerLabel} takes priority.`;
    return [{code: 'timerCollision', message}];
  });
};

const listPassedDateWarnings = ({config, site, now}) =>
  config.timers
    .filter((timer) => timer.enabled && hasDatePassed(timer, {site, now}))
    .map((timer) => ({
      code: 'datePassed',
      message: `The date of ${getLabel(timer, config)} has passed (${formatDate(timer.date)}, ${timer.time}). It will not switch again.`,
    }));

const listStepWarnings = ({pst}) =>
  [pst.level1, pst.level2].slice(0, pst.stages).includes(0)
    ? [
        {
          code: 'stepSwitchesOff',
          message:
            'A power-reduction step is set to 0 %. The street is dark while that step is active.',
        },
      ]
    : [];

/** Returns `[{code, message}]` for a valid config. Warnings never block a write. */
export const listConfigWarnings = ({config, info, site, now}) => [
  ...listOutputWarnings({config, info, site, now}),
  ...listStepWarnings(config),
  ...listCollisionWarnings({config, site, now}),
  ...listPassedDateWarnings({config, site, now}),
];
