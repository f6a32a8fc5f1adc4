import { t } from '@/lib/i18n';
import { toLocalDate, type Instant } from '@/utils/dates';
import { formatInstantTime } from '@/utils/times';

/** Standby lasts at most 24 hours, so `standbyUntil` is either today or tomorrow. */
export function formatStandbyUntil(standbyUntil: Instant, now: Instant): string {
  const isToday = toLocalDate(standbyUntil) === toLocalDate(now);
  return t(isToday ? 'standby.untilToday' : 'standby.untilTomorrow', {
    time: formatInstantTime(standbyUntil),
  });
}
