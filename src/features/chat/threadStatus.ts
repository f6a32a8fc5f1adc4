import type { ScheduleStatus, Thread } from '@/types/api';

/** Returns the state of the job between the thread's members, or `filled` if another was booked. */
export function getThreadStatus({
  job,
  bookingId,
  offerId,
  applicationStatus,
}: Thread): ScheduleStatus | 'filled' {
  if (bookingId) return job.status;
  if (offerId) return 'offered';
  if (job.status === 'cancelled' || job.status === 'expired') return job.status;
  if (job.status === 'booked' || job.status === 'completed') return 'filled';
  // An accepted application without a booking belongs to a performer who cancelled.
  return applicationStatus === 'accepted' ? 'cancelled' : (applicationStatus ?? 'open');
}
