import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

/** For example "12 minutes ago" or "in 6 days". */
export function formatRelativeTime(time, now = Date.now()) {
  return dayjs(time).from(now);
}

export function formatDayHeading(time, now = Date.now()) {
  const date = dayjs(time);
  if (date.isSame(now, 'day')) return 'Today';
  if (date.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
  return date.isSame(now, 'year') ? date.format('MMMM D') : formatDate(time);
}

export function formatDate(time) {
  return dayjs(time).format('MMMM D, YYYY');
}

export function formatTime(time) {
  return dayjs(time).format('HH:mm');
}

export function formatTimeWithSeconds(time) {
  return dayjs(time).format('HH:mm:ss');
}
