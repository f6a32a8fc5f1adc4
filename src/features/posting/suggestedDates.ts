import dayjs from 'dayjs';

import { addDays, toLocalDate, toLocalTime } from '@/utils/dates';

const FRIDAY = 5;
const SATURDAY = 6;

function getNextWeekday(afterDate: string, weekdayIndex: number): string {
  return addDays(afterDate, ((weekdayIndex - dayjs(afterDate).day() + 6) % 7) + 1);
}

/**
 * Returns, in order: today unless `startTime` has passed, tomorrow, the next Friday and Saturday,
 * and the next repeat of the weekday of `sourceDate`, but never `sourceDate` itself.
 */
export function getSuggestedDates(now: Date, startTime: string, sourceDate?: string): string[] {
  const today = toLocalDate(now);
  const dates = [addDays(today, 1), getNextWeekday(today, FRIDAY), getNextWeekday(today, SATURDAY)];
  if (!startTime || startTime > toLocalTime(now)) dates.push(today);
  if (sourceDate) {
    dates.push(getNextWeekday(sourceDate > today ? sourceDate : today, dayjs(sourceDate).day()));
  }
  return [...new Set(dates)].filter((date) => date !== sourceDate).sort();
}
