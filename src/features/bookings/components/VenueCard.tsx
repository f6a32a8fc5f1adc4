import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, Overline, Text } from '@/components/ui';
import type { VenueSnapshot } from '@/types/api';
import { formatVenueAddress } from '@/utils/venueAddress';

export function VenueCard({ venue }: { venue: VenueSnapshot }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="none">
        <Overline>{t('bookings.venue')}</Overline>
        <Text variant="heading">{venue.name}</Text>
        <Text color="secondary" selectable>
          {formatVenueAddress(venue)}
        </Text>
      </Column>
      {venue.accessNotes ? (
        <>
          <Divider />
          <Text color="secondary" selectable>
            {venue.accessNotes}
          </Text>
        </>
      ) : null}
    </Card>
  );
}
