import dayjs from 'dayjs';

import { t } from '@/lib/i18n';
import type { ActKind, Job, JobSummary, Skill } from '@/types/api';
import { getActKindLabel, getSkillLabel } from '@/utils/acts';
import { formatShortDay, toLocalDate } from '@/utils/dates';
import { formatMoney, getMinorUnitFactor } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobSchedule, formatVenueTime } from '@/utils/times';

/** Names the most specific of `skill` and `actKind`. */
export function getActLabel(actKind: ActKind, skill?: Skill | null): string {
  return skill ? getSkillLabel(skill) : getActKindLabel(actKind);
}

/** "Drums for a wedding band · Today 21:00–01:00" */
export function formatJobSubtitle(job: JobSummary, now: Date): string {
  return joinDetails([job.title, formatJobSchedule(job, now)]);
}

/** "£55 an hour", in whole units. Returns null under an hour, where a rate overstates the fee. */
export function formatHourlyRate(
  job: Pick<JobSummary, 'startsAt' | 'endsAt' | 'feeMinor' | 'currency'>,
): string | null {
  const hourCount = dayjs(job.endsAt).diff(job.startsAt, 'hour', true);
  const factor = getMinorUnitFactor(job.currency);
  const rateMinor = Math.round(job.feeMinor / hourCount / factor) * factor;
  if (hourCount < 1 || rateMinor === 0) return null;
  return t('jobs.hourlyRate', { rate: formatMoney(rateMinor, job.currency) });
}

export function hasApplicationDeadline(job: JobSummary): boolean {
  return dayjs(job.applicationDeadlineAt).isBefore(job.startsAt);
}

/** "17:00" today, otherwise "Sat 19 Jun 17:00", in the venue's zone. */
export function formatApplicationDeadline(job: Job, now: Date): string {
  const date = job.applicationDeadlineDate;
  const time = formatVenueTime(job.applicationDeadlineTime, job);
  return date === toLocalDate(now) ? time : `${formatShortDay(date, now)} ${time}`;
}
