import type { Href } from 'expo-router';

import type { PushData } from '@/types/api';

export type NotificationTarget = Omit<PushData, 'userId'>;

export function getNotificationHref({ refType, refId, performerId }: NotificationTarget): Href {
  switch (refType) {
    case 'job':
      return `/jobs/${refId}`;
    case 'applicants':
      return `/jobs/${refId}/applicants${performerId ? `?performerId=${performerId}` : ''}`;
    case 'offer':
      return `/offers/${refId}`;
    case 'booking':
      return `/bookings/${refId}`;
    case 'thread':
      return `/threads/${refId}`;
    case 'payment':
      return `/payments/${refId}`;
    case 'payout_account':
      return '/payments/payout-account';
    // A newer server may name a screen that this build does not have.
    default:
      return '/notifications';
  }
}
