import dayjs from 'dayjs';

import { t } from '@/lib/i18n';

import type { Instant } from './dates';

export const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** "27 min", "1 h 30 min", "7 h" or "3 days". Minutes round up, so a countdown ends at zero. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(Math.ceil(durationMs / MINUTE_MS), 0);
  if (minuteCount < 60) return t('format.minutes', { count: minuteCount });
  if (minuteCount > 60 && minuteCount < 120) {
    return `${t('format.hours', { count: 1 })} ${t('format.minutes', { count: minuteCount - 60 })}`;
  }
  if (durationMs < 2 * DAY_MS) return t('format.hours', { count: Math.round(minuteCount / 60) });
  return t('format.days', { count: Math.round(durationMs / DAY_MS) });
}

/** "In 7 h", or "Now" once `instant` is reached. */
export function formatTimeUntil(instant: Instant, now: Instant): string {
  const durationMs = dayjs(instant).diff(now);
  return durationMs > 0
    ? t('format.timeUntil', { duration: formatDuration(durationMs) })
    : t('format.now');
}

/** "Now", "3m", "2h" or "5d" */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = dayjs(now).diff(instant);
  if (ageMs < MINUTE_MS) return t('format.now');
  if (ageMs < HOUR_MS) return t('format.ageMinutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('format.ageHours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('format.ageDays', { count: Math.floor(ageMs / DAY_MS) });
}
