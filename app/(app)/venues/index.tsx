import type { ReactElement } from 'react';

import { VenuesScreen } from '@/features/venues/VenuesScreen';

export default function VenuesRoute(): ReactElement {
  return <VenuesScreen />;
}
