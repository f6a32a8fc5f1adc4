import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, FactRow, Row, Text } from '@/components/ui';
import { ScheduleBadge } from '@/features/schedule/components/ScheduleBadge';
import { useNow } from '@/hooks/useNow';
import type { Booking } from '@/types/api';
import { addDays, formatRelativeDay, formatShortDate } from '@/utils/dates';
import { formatTimeUntil } from '@/utils/durations';
import { formatVenueTime } from '@/utils/times';

import { getBookingScheduleStatus } from '../bookingStatus';

export function BookingHeader({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { job } = booking;
  const { arrivalTime } = job;
  // For a start after midnight, the arrival may be on the evening before.
  const arrivalDate = arrivalTime && arrivalTime > job.startTime ? addDays(job.date, -1) : job.date;

  function getStartCaption(): string {
    if (booking.status !== 'confirmed' || now >= new Date(job.endsAt)) {
      return formatShortDate(job.date);
    }
    return now >= new Date(job.startsAt)
      ? t('bookings.times.inProgress')
      : formatTimeUntil(job.startsAt, now);
  }

  return (
    <>
      <Row gap="sm" wrap>
        <ScheduleBadge status={getBookingScheduleStatus(booking)} />
        <Badge label={formatRelativeDay(job.date, now)} />
      </Row>
      <Text variant="title" role="heading">
        {job.title}
      </Text>
      <FactRow
        facts={[
          ...(arrivalTime
            ? [
                {
                  label: t('bookings.times.arrival'),
                  value: formatVenueTime(arrivalTime, job),
                  caption: formatShortDate(arrivalDate),
                },
              ]
            : []),
          {
            label: t('bookings.times.start'),
            value: formatVenueTime(job.startTime, job),
            caption: getStartCaption(),
          },
          {
            label: t('bookings.times.end'),
            value: formatVenueTime(job.endTime, job),
            caption: job.endsNextDay ? t('bookings.times.nextDay') : t('bookings.times.sameDay'),
          },
        ]}
      />
    </>
  );
}
