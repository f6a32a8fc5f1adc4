import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Booking } from '@/types/api';
import { formatInstantTime } from '@/utils/times';

import { getCounterpartyName } from '../counterparty';

/** Says who cancelled the booking and where its fee goes, or that the performer is en route. */
export function BookingNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { role, cancelledBy, settlementType, enRouteAt } = booking;
  const name = getCounterpartyName(booking);

  if (booking.dispute) return null;
  if (booking.status === 'cancelled' && settlementType) {
    const cause = cancelledBy === 'performer' ? 'byPerformer' : settlementType;
    return <Notice variant="filled">{t(`bookings.cancelled.${role}.${cause}`, { name })}</Notice>;
  }
  if (enRouteAt && now < new Date(booking.endsAt)) {
    return (
      <Notice variant="filled" tone="success" icon={Car}>
        {t(`bookings.enRoute.${role}`, { name, time: formatInstantTime(enRouteAt) })}
      </Notice>
    );
  }
  return null;
}
