import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlanScreen } from '@/features/plan/PlanScreen';

export default function PlanRoute(): ReactElement {
  const { limitName } = useLocalSearchParams<{ limitName?: string }>();
  return <PlanScreen limitName={limitName} />;
}
