import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, Notice, Overline } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import type { Booking } from '@/types/api';

import { getCounterparty, getCounterpartyName } from '../counterparty';

export function CounterpartyCard({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const counterparty = getCounterparty(booking);

  return (
    <Card gap="sm">
      <Overline>{t(`bookings.counterparty.${booking.role}`)}</Overline>
      <UserRow
        user={counterparty}
        onPress={() => router.navigate(`/users/${counterparty.id}`)}
        trailing={
          booking.status !== 'confirmed' && (
            <IconButton
              icon={MessageCircle}
              accessibilityLabel={t('bookings.tiles.message')}
              onPress={() => router.navigate(`/threads/${booking.threadId}`)}
            />
          )
        }
      />
      {booking.ratingStars ? (
        <Notice icon={Star}>
          {t('bookings.rating.given', {
            name: getCounterpartyName(booking),
            stars: booking.ratingStars,
          })}
        </Notice>
      ) : null}
    </Card>
  );
}
