import dayjs from 'dayjs';

import { t } from '@/lib/i18n';

import { getDateFormatter } from './locale';
import { joinDetails } from './text';

// A `date` is a calendar date, `YYYY-MM-DD`, and a `month` is `YYYY-MM`. Neither has a zone, so a
// venue-local date is shown as the server sent it.

/** A point in time: a Date, epoch milliseconds or an ISO 8601 string. */
export type Instant = Date | number | string;

/** Returns the date of `instant` in the device's zone. */
export function toLocalDate(instant: Instant): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Returns the month of `instant` in the device's zone. */
export function toLocalMonth(instant: Instant): string {
  return dayjs(instant).format('YYYY-MM');
}

/** Returns the time of `instant` in the device's zone, as `HH:MM`. */
export function toLocalTime(instant: Instant): string {
  return dayjs(instant).format('HH:mm');
}

/** Returns noon on `date` in the device's zone. A clock change can skip midnight, but not noon. */
export function parseLocalDate(date: string): Date {
  return dayjs(`${date}T12:00`).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** "Fri 11 June" */
export function formatDate(date: string): string {
  return getDateFormatter({ weekday: 'short', day: 'numeric', month: 'long' }).format(
    parseLocalDate(date),
  );
}

/** "Wed 29 Sep" */
export function formatShortDate(date: string): string {
  return getDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }).format(
    parseLocalDate(date),
  );
}

/** "9 April 1962" */
export function formatLongDate(date: string): string {
  return getDateFormatter({ day: 'numeric', month: 'long', year: 'numeric' }).format(
    parseLocalDate(date),
  );
}

/** "13 June" */
export function formatDayMonth(date: string): string {
  return getDateFormatter({ day: 'numeric', month: 'long' }).format(parseLocalDate(date));
}

/** "June 2027", or "Jun" in the short style. */
export function formatMonth(month: string, style: 'long' | 'short' = 'long'): string {
  const year = style === 'long' ? 'numeric' : undefined;
  return getDateFormatter({ month: style, year }).format(parseLocalDate(`${month}-01`));
}

/** `weekdayIndex` is 0 for Sunday to 6 for Saturday. */
export function formatWeekdayInitial(weekdayIndex: number): string {
  return getDateFormatter({ weekday: 'narrow' }).format(dayjs().day(weekdayIndex).toDate());
}

function getRelativeDayName(date: string, now: Instant): string | null {
  const today = toLocalDate(now);
  if (date === today) return t('format.today');
  if (date === addDays(today, 1)) return t('format.tomorrow');
  if (date === addDays(today, -1)) return t('format.yesterday');
  return null;
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 19 June" */
export function formatRelativeDay(date: string, now: Instant): string {
  return getRelativeDayName(date, now) ?? formatDate(date);
}

/** "Today", "Tomorrow", "Yesterday" or "Wed 29 Sep" */
export function formatShortDay(date: string, now: Instant): string {
  return getRelativeDayName(date, now) ?? formatShortDate(date);
}

/** "Today · Fri 11 June" or "Sat 19 June" */
export function formatDayHeading(date: string, now: Instant): string {
  return joinDetails([getRelativeDayName(date, now), formatDate(date)]);
}
