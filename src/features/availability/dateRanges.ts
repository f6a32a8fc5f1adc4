import { addDays } from '@/utils/dates';

export interface DateRange {
  firstDate: string;
  lastDate: string;
  dates: string[];
}

/** Groups `dates` into ranges of consecutive days, earliest first. */
export function groupConsecutiveDates(dates: readonly string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const range = ranges.at(-1);
    if (range && addDays(range.lastDate, 1) === date) {
      range.lastDate = date;
      range.dates.push(date);
    } else {
      ranges.push({ firstDate: date, lastDate: date, dates: [date] });
    }
  }
  return ranges;
}
