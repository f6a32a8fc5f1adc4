import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile, Row } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Booking } from '@/types/api';
import { openExternalUrl } from '@/utils/openExternalUrl';
import { buildDirectionsUrl } from '@/utils/venueAddress';

import { useCalendarEvent } from '../hooks/useCalendarEvent';

export function BookingTiles({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { isSaved, saveEvent } = useCalendarEvent(booking);
  const { contactPhone: phone, threadId, job } = booking;
  const hasEnded = useNow() >= new Date(booking.endsAt);

  return (
    <Row gap="sm" align="stretch">
      <ActionTile
        icon={MessageCircle}
        label={t('bookings.tiles.message')}
        onPress={() => router.navigate(`/threads/${threadId}`)}
      />
      {phone && (
        <ActionTile
          icon={Phone}
          label={t('bookings.tiles.call')}
          onPress={() => openExternalUrl(`tel:${phone}`, t('bookings.tiles.callFailed', { phone }))}
        />
      )}
      {job.venueSnapshot.address && !hasEnded ? (
        <ActionTile
          icon={Navigation}
          label={t('bookings.tiles.directions')}
          onPress={() =>
            openExternalUrl(
              buildDirectionsUrl(job.venueSnapshot),
              t('bookings.tiles.directionsFailed'),
            )
          }
        />
      ) : null}
      {!hasEnded && (
        <ActionTile
          icon={isSaved ? CalendarCheck : CalendarPlus}
          label={isSaved ? t('bookings.calendar.added') : t('bookings.calendar.add')}
          accessibilityLabel={
            isSaved ? t('bookings.calendar.addedLabel') : t('bookings.calendar.addLabel')
          }
          onPress={saveEvent}
        />
      )}
    </Row>
  );
}
