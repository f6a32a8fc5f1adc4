import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/ui';

import { useVenue } from './hooks/useVenues';
import { VenueFormScreen } from './VenueFormScreen';

export function EditVenueScreen({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      query={useVenue(venueId)}
      title={t('venues.editTitle')}
      goneTitle={t('venues.goneTitle')}
      goneMessage={t('venues.goneMessage')}
    >
      {(venue) => <VenueFormScreen venue={venue} />}
    </QueryScreen>
  );
}
