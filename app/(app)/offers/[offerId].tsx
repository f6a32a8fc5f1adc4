import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OfferScreen } from '@/features/offers/OfferScreen';

export default function OfferRoute(): ReactElement {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  return <OfferScreen key={offerId} offerId={offerId} />;
}
