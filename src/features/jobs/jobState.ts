import dayjs from 'dayjs';

import type { Job } from '@/types/api';

export type PerformerState =
  | 'applied'
  | 'offered'
  | 'booked'
  | 'completed'
  | 'declined'
  | 'filled'
  | 'cancelled'
  | 'expired'
  | 'closed';

type BookerState = 'offered' | 'cancelled' | 'expired' | 'closed';

/** Returns why a user other than the booker cannot apply for `job`, or null if they can. */
export function getPerformerState({
  status,
  application,
  allowedActions,
}: Pick<Job, 'status' | 'application' | 'allowedActions'>): PerformerState | null {
  if (allowedActions.includes('apply')) return null;
  if (status === 'cancelled' || status === 'expired') return status;
  if (application?.declineReason === 'booker_declined') return 'declined';
  if (application?.status === 'applied' || application?.status === 'offered') {
    return application.status;
  }
  if (status === 'booked' || status === 'completed') {
    return application?.status === 'accepted' ? status : 'filled';
  }
  return 'closed';
}

/** Returns the state that the booker needs explained, or null if the status says enough. */
export function getBookerState(
  { status, applicationDeadlineAt }: Pick<Job, 'status' | 'applicationDeadlineAt'>,
  now: Date,
): BookerState | null {
  if (status === 'booked' || status === 'completed') return null;
  if (status !== 'open') return status;
  return dayjs(now).isBefore(applicationDeadlineAt) ? null : 'closed';
}
