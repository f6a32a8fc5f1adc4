import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Row, Text } from '@/components/ui';
import type { Venue } from '@/types/api';
import { joinDetails } from '@/utils/text';
import { formatVenueAddress } from '@/utils/venueAddress';

import type { JobFormValues } from '../jobSchema';

interface VenueSummaryProps {
  savedVenue: Venue;
  onEdit: () => void;
}

export function VenueSummary({ savedVenue, onEdit }: VenueSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { address, town } = useWatch<JobFormValues, 'venue'>({ name: 'venue' });

  function getPrefillLabel(): string | null {
    const { accessNotes, defaultBring } = savedVenue;
    if (accessNotes) {
      return t(defaultBring ? 'posting.prefilled.both' : 'posting.prefilled.accessNotes');
    }
    return defaultBring ? t('posting.prefilled.bring') : null;
  }

  return (
    <Row>
      <Text variant="caption" flex>
        {joinDetails([
          formatVenueAddress({ address, town: town?.name ?? savedVenue.town }),
          getPrefillLabel(),
        ])}
      </Text>
      <Button
        variant="link"
        label={t('posting.editVenue')}
        accessibilityLabel={t('posting.editVenueLabel')}
        onPress={onEdit}
      />
    </Row>
  );
}
