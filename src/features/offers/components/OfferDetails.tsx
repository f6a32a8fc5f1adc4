import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { getActIcon } from '@/constants/actKinds';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';
import type { Offer } from '@/types/api';
import { formatDate } from '@/utils/dates';
import { formatJobSchedule, formatTime } from '@/utils/times';

interface OfferDetailsProps {
  offer: Offer;
  distanceKm?: number;
}

export function OfferDetails({ offer, distanceKm }: OfferDetailsProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const formatDistance = useFormatDistance();
  const { job } = offer;

  return (
    <RowGroup>
      <ListRow
        icon={getActIcon(job.actKind, job.skill)}
        label={job.title}
        onPress={() => router.navigate(`/jobs/${job.id}`)}
      />
      <ListRow
        icon={Calendar}
        label={formatJobSchedule(job, now)}
        value={job.arrivalTime && t('offers.terms.arrival', { time: formatTime(job.arrivalTime) })}
      />
      <ListRow
        icon={MapPin}
        label={`${job.venueSnapshot.name}, ${job.venueSnapshot.town}`}
        value={distanceKm === undefined ? null : formatDistance(distanceKm)}
      />
      {offer.status === 'pending' && (
        <ListRow
          icon={Wallet}
          label={t('offers.terms.payout')}
          value={formatDate(job.payoutDate)}
        />
      )}
    </RowGroup>
  );
}
