import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

const RECENT_DAY_LABELS = ['Today', 'Yesterday'];

/** "17 July 2026", in the device's time zone. */
export function formatDate(time) {
  return format(time, 'd MMMM yyyy');
}

/** "Today", "Yesterday" or "Friday 17 July 2026". */
export function formatDay(time, now) {
  return RECENT_DAY_LABELS[differenceInCalendarDays(now, time)] ?? format(time, 'EEEE d MMMM yyyy');
}

/** "Today, 9:05 PM". */
export function formatDayAndTime(time, now) {
  return `${formatDay(time, now)}, ${format(time, 'p')}`;
}
