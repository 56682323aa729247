import moment from 'moment';

/** Returns "just now", "4 min ago", "08:15", "7 Jan" or "7 Jan 2025". */
export const formatRecentTime = (time, now) => {
  const elapsedMin = Math.floor((now - time) / 60000);
  const date = moment(time);
  if (elapsedMin < 1) {
    return 'just now';
  }
  if (elapsedMin < 60) {
    return `${elapsedMin} min ago`;
  }
  if (date.isSame(now, 'day')) {
    return date.format('HH:mm');
  }
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
};

export const formatDateTime = (time) =>
  moment(time).format('D MMM YYYY, HH:mm');
