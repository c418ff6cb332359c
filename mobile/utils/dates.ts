import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const EARLIEST_DATE = '1900-01-01';

/** Reads an ISO time, or a calendar date such as `2026-03-01` as that day in the phone's zone. */
export const toDate: (iso: string) => Date = parseISO;

/** `2026-03-01`, from the local day: `toISOString` would shift it for people east of Greenwich. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `4 Jan`, with the year when it is not this one. */
export function shortDate(iso: string, now = new Date()): string {
  const date = toDate(iso);
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** `4 January 2027` */
export function longDate(iso: string): string {
  return format(toDate(iso), 'd MMMM yyyy');
}

/** `09:12` */
export function clockTime(iso: string): string {
  return format(toDate(iso), 'HH:mm');
}

/** `Today`, `Yesterday` or the short date. */
export function dayLabel(iso: string, now = new Date()): string {
  return ['Today', 'Yesterday'][differenceInCalendarDays(now, toDate(iso))] ?? shortDate(iso, now);
}

export function isSameLocalDay(first: string, second: string): boolean {
  return differenceInCalendarDays(toDate(first), toDate(second)) === 0;
}

/** `Just now`, `5m ago`, `3h ago`, `2d ago`, and after a week the short date. */
export function timeAgo(iso: string, now = new Date()): string {
  const minutes = differenceInMinutes(now, toDate(iso));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'Just now';
  if (hours < 1) return `${minutes}m ago`;
  if (days < 1) return `${hours}h ago`;
  return days < 7 ? `${days}d ago` : shortDate(iso, now);
}
