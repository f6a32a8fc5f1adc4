import { t } from '@/lib/i18n';
import type { Booking } from '@/types/api';
import { formatDayMonth } from '@/utils/dates';

import { hasActiveDispute } from './bookingStatus';

interface FeeProgress {
  labels: string[];
  completedCount: number;
}

function getOutcomeLabel({ dispute, status }: Booking): string {
  if (dispute && status !== 'completed') return t('bookings.fee.steps.disputed');
  return status === 'cancelled' ? t('bookings.fee.steps.cancelled') : t('bookings.fee.steps.done');
}

function getSettlementLabel(booking: Booking): string {
  if (booking.settlementType) return t(`bookings.fee.steps.${booking.settlementType}`);
  if (hasActiveDispute(booking)) return t('bookings.fee.steps.decision');
  return t('bookings.fee.steps.scheduled', { date: formatDayMonth(booking.job.payoutDate) });
}

function countCompletedSteps(
  { paymentStatus, status, dispute, endsAt }: Booking,
  now: Date,
): number {
  if (paymentStatus === 'released' || paymentStatus === 'refunded') return 3;
  return status !== 'confirmed' || dispute || now >= new Date(endsAt) ? 2 : 1;
}

/** Returns the fee's three steps: the hold, the booking's outcome and the settlement. */
export function getFeeProgress(booking: Booking, now: Date): FeeProgress {
  return {
    labels: [t('bookings.fee.steps.held'), getOutcomeLabel(booking), getSettlementLabel(booking)],
    completedCount: countCompletedSteps(booking, now),
  };
}
