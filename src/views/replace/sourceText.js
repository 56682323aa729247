import {formatDateTime} from '../components/timeText';

export const SOURCE_LABELS = {
  verified: 'Last verified write',
  read: 'Last read',
};

/** Returns "Last verified write, 12 Jan 2027, 19:00". */
export const describeSource = ({type, time}) =>
  `${SOURCE_LABELS[type]}, ${formatDateTime(time)}`;
