import moment from 'moment';
import {ALL_WEEKDAYS, isValidDate} from './configSchema';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const COLOUR_NAMES = [
  {belowK: 2700, name: 'extra-warm white'},
  {belowK: 3300, name: 'warm white'},
  {belowK: 5300, name: 'neutral white'},
  {belowK: Infinity, name: 'daylight white'},
];

/** Formats a number with its unit. A draft's unparsed text shows as "?". */
export const formatQuantity = (value, unit) =>
  `${Number.isFinite(value) ? String(value).replace('-', '−') : '?'} ${unit}`;

export const formatLevel = (level) => formatQuantity(level, '%');

export const formatCct = (cctK) => formatQuantity(cctK, 'K');

export const formatSwitch = (isOn) => (isOn ? 'On' : 'Off');

/** Returns the colour's name, or '' for a draft's unparsed text. */
export const describeColour = (cctK) =>
  Number.isFinite(cctK)
    ? COLOUR_NAMES.find(({belowK}) => cctK < belowK).name
    : '';

/** Formats 'YYYY-MM-DD' as "24 Dec 2026". */
export const formatDate = (date) =>
  isValidDate(date) ? moment.utc(date).format('D MMM YYYY') : 'No date';

/** Returns "Every day", a run such as "Mon–Fri", or a list such as "Sat, Sun". */
export const formatWeekdays = (weekdays) => {
  const days = ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const names = days.map((weekday) => WEEKDAY_NAMES[weekday - 1]);
  if (days.length === 0) {
    return 'No days';
  }
  if (days.length === ALL_WEEKDAYS.length) {
    return 'Every day';
  }
  const lastIndex = days.length - 1;
  const isRun = lastIndex >= 2 && days[lastIndex] - days[0] === lastIndex;
  return isRun ? `${names[0]}–${names[lastIndex]}` : names.join(', ');
};

/** Joins the parts that are not false, null or empty. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

const NUMBER_AND_UNIT = /(\d) (%|°C|(?:K|W|s|min|m|km|kB|kWh)\b)/g;

/** Keeps "3000 K" on one line, with a no-break space. */
export const bindUnits = (text) => text.replace(NUMBER_AND_UNIT, '$1\u00A0$2');

export const formatChangeCount = (count) =>
  count === 1 ? '1 change' : `${count || 'No'} changes`;
