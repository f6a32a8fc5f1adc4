import type { ReactElement } from 'react';

import { VenueFormScreen } from '@/features/venues/VenueFormScreen';

export default function NewVenueRoute(): ReactElement {
  return <VenueFormScreen />;
}
