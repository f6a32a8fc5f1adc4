import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditVenueScreen } from '@/features/venues/EditVenueScreen';

export default function VenueRoute(): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  return <EditVenueScreen venueId={venueId} />;
}
