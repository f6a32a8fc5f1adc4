import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup, SectionHeading } from '@/components/ui';
import type { VenueSnapshot } from '@/types/api';
import { formatVenueAddress } from '@/utils/venueAddress';

export function JobAddress({ venue }: { venue: VenueSnapshot }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('jobs.address')} />
      <RowGroup>
        {venue.address && <ListRow icon={MapPin} label={formatVenueAddress(venue)} />}
        {venue.accessNotes && <ListRow icon={DoorOpen} label={venue.accessNotes} />}
      </RowGroup>
      <Notice tone="neutral" icon={Lock}>
        {t('jobs.addressPrivate')}
      </Notice>
    </>
  );
}
