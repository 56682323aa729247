import {hasTunableWhite, isSunTimer} from './capabilities';
import {
  formatCct,
  formatDate,
  formatLevel,
  formatQuantity,
  formatWeekdays,
  joinParts,
} from './valueText';

const describeTrigger = (timer) => {
  const {mode, time, offsetMin} = timer;
  if (!isSunTimer(timer)) {
    return time ?? 'No time';
  }
  if (offsetMin === 0) {
    return `At ${mode}`;
  }
  const minutes = Number.isFinite(offsetMin) ? Math.abs(offsetMin) : null;
  const direction = offsetMin < 0 ? 'before' : 'after';
  return `${formatQuantity(minutes, 'min')} ${direction} ${mode}`;
};

/** Returns `{title: '10 min after sunset', detail: 'Mon–Fri · 80 % · 3000 K'}`. */
export const describeTimer = (timer, config) => {
  const isOff = timer.level === 0;
  return {
    title: describeTrigger(timer),
    detail: joinParts(
      timer.mode === 'date'
        ? formatDate(timer.date)
        : formatWeekdays(timer.weekdays),
      isOff ? 'light off' : formatLevel(timer.level),
      !isOff && hasTunableWhite(config) && formatCct(timer.cctK),
      !timer.enabled && 'disabled',
    ),
  };
};

/** Returns the title and the detail on one line. */
export const summarizeTimer = (timer, config) => {
  const {title, detail} = describeTimer(timer, config);
  return joinParts(title, detail);
};

/** Returns "Timer 1" for index 0. */
export const getTimerLabel = (index) => `Timer ${index + 1}`;
