import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button, Column, DetailScreen, Notice, Text } from '@/components/ui';
import { useCalendarEvent } from '@/features/bookings/hooks/useCalendarEvent';
import { useNow } from '@/hooks/useNow';
import type { Offer } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobSchedule } from '@/utils/times';

import { ConfirmationAnimation } from './ConfirmationAnimation';

/** Shown once, directly after the performer accepts `offer`. */
export function BookingConfirmation({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { job, bookingId } = offer;
  const { isSaved, saveEvent } = useCalendarEvent({
    id: bookingId,
    job,
    performer: offer.performer,
    role: 'performer',
  });
  const title = t('offers.confirmation.title');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    void notificationAsync(NotificationFeedbackType.Success);
  }, [title]);

  return (
    <DetailScreen
      navigationIcon="close"
      tint="success"
      footer={
        <>
          <Button
            label={t('offers.viewBooking')}
            onPress={() => router.replace(`/bookings/${bookingId}`)}
          />
          <Button
            label={isSaved ? t('bookings.calendar.addedLabel') : t('bookings.calendar.addLabel')}
            icon={isSaved ? CalendarCheck : CalendarPlus}
            variant="secondary"
            onPress={saveEvent}
          />
        </>
      }
    >
      <Column align="center" justify="center" style={styles.content}>
        <ConfirmationAnimation />
        <Text variant="display" role="heading" align="center">
          {title}
        </Text>
        <Column gap="xs">
          <Text variant="section" align="center">
            {job.title}
          </Text>
          <Text color="secondary" align="center">
            {joinDetails([formatJobSchedule(job, now), job.venueSnapshot.name])}
          </Text>
        </Column>
      </Column>
      <Notice variant="filled" tone="success" icon={ShieldCheck}>
        {t('offers.confirmation.fee', {
          fee: formatMoney(offer.feeMinor, offer.currency),
          date: formatDate(job.payoutDate),
        })}
      </Notice>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
