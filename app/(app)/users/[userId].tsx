import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PublicProfileScreen } from '@/features/profile/PublicProfileScreen';

export default function UserRoute(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return <PublicProfileScreen userId={userId} />;
}
