import dayjs from 'dayjs';

import type { JobSummary } from '@/types/api';

import { formatShortDay, toLocalTime, type Instant } from './dates';
import { uses24HourClock } from './locale';

type JobZone = Pick<JobSummary, 'startsAt' | 'utcOffsetMinutes' | 'timeZoneLabel'>;
type JobTimes = JobZone & Pick<JobSummary, 'startTime' | 'endTime'>;

/** Returns `time` (`HH:MM`) on a fixed date that has no clock change. */
export function parseLocalTime(time: string): Date {
  return dayjs(`2024-01-10T${time}`).toDate();
}

/** "21:00" or "9:00pm", by the device's clock style. */
export function formatTime(time: string): string {
  return uses24HourClock() ? time : dayjs(parseLocalTime(time)).format('h:mma');
}

/** Formats the time of `instant` in the device's zone. */
export function formatInstantTime(instant: Instant): string {
  return formatTime(toLocalTime(instant));
}

/** Returns the venue's zone, such as "CDT", if its clock differs from the device's at the start. */
function getZoneLabel(job: JobZone): string | null {
  const deviceOffsetMinutes = -new Date(job.startsAt).getTimezoneOffset();
  return deviceOffsetMinutes === job.utcOffsetMinutes ? null : job.timeZoneLabel;
}

/** "19:00", or "19:00 CDT" on a device in another zone. */
export function formatVenueTime(time: string, job: JobZone): string {
  return [formatTime(time), getZoneLabel(job)].filter(Boolean).join(' ');
}

/** "19:00–22:00", or "19:00–22:00 CDT" on a device in another zone. */
export function formatJobTimes(job: JobTimes): string {
  return `${formatTime(job.startTime)}–${formatVenueTime(job.endTime, job)}`;
}

/** "Today 21:00–01:00" */
export function formatJobSchedule(job: JobTimes & Pick<JobSummary, 'date'>, now: Instant): string {
  return `${formatShortDay(job.date, now)} ${formatJobTimes(job)}`;
}
