import { router } from 'expo-router';

import { t } from '@/lib/i18n';
import type { Job } from '@/types/api';

/** Returns the action that opens the viewer's pending offer or booking, or null without either. */
export function getEngagementAction({
  offerId,
  bookingId,
}: Job): { label: string; onPress: () => void } | null {
  if (offerId) {
    return { label: t('jobs.viewOffer'), onPress: () => router.navigate(`/offers/${offerId}`) };
  }
  if (!bookingId) return null;
  return { label: t('jobs.viewBooking'), onPress: () => router.navigate(`/bookings/${bookingId}`) };
}
