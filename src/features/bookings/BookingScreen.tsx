import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';
import { JobBriefing } from '@/features/jobs/components/JobBriefing';

import { getBookingQueryOptions } from './bookingQueries';
import { BookingHeader } from './components/BookingHeader';
import { BookingLayout } from './components/BookingLayout';
import { BookingNotice } from './components/BookingNotice';
import { BookingTiles } from './components/BookingTiles';
import { CounterpartyCard } from './components/CounterpartyCard';
import { DisputeCard } from './components/DisputeCard';
import { FeeCard } from './components/FeeCard';
import { PayoutNotice } from './components/PayoutNotice';
import { VenueCard } from './components/VenueCard';

export function BookingScreen({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(getBookingQueryOptions(bookingId));

  return (
    <QueryScreen query={query} title={t('bookings.title')} goneTitle={t('bookings.goneTitle')}>
      {(booking) => (
        <BookingLayout booking={booking} onRefresh={query.refetch}>
          <BookingHeader booking={booking} />
          <BookingNotice booking={booking} />
          {booking.dispute && <DisputeCard booking={booking} dispute={booking.dispute} />}
          {booking.status === 'confirmed' && <BookingTiles booking={booking} />}
          {booking.role === 'booker' && <CounterpartyCard booking={booking} />}
          <VenueCard venue={booking.job.venueSnapshot} />
          <FeeCard booking={booking} />
          <PayoutNotice booking={booking} />
          {booking.role === 'performer' && <CounterpartyCard booking={booking} />}
          {booking.status === 'confirmed' && <JobBriefing job={booking.job} />}
        </BookingLayout>
      )}
    </QueryScreen>
  );
}
