import type { Tone } from '@/constants/theme';
import { t } from '@/lib/i18n';
import type { Thread } from '@/types/api';

const statusTones = {
  open: 'accent',
  applied: 'info',
  offered: 'warning',
  booked: 'success',
  completed: 'success',
  filled: 'neutral',
  declined: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
  cancelled: 'danger',
} as const satisfies Record<string, Tone>;

function getThreadStatus({
  job,
  bookingId,
  offerId,
  applicationStatus,
}: Thread): keyof typeof statusTones {
  if (bookingId) return job.status === 'completed' ? 'completed' : 'booked';
  if (offerId) return 'offered';
  if (job.status === 'cancelled' || job.status === 'expired') return job.status;
  if (job.status === 'booked' || job.status === 'completed') return 'filled';
  if (applicationStatus === 'applied' || applicationStatus === 'declined') return applicationStatus;
  return applicationStatus === 'withdrawn' ? 'withdrawn' : 'open';
}

/** Describes the job as it stands between the thread's two members. */
export function getThreadBadge(thread: Thread): { label: string; tone: Tone } {
  const status = getThreadStatus(thread);
  return { label: t(`chat.statuses.${status}`), tone: statusTones[status] };
}
