import type { ReactElement } from 'react';

import { FeedScreen } from '@/features/feed/FeedScreen';
import { HomeScreen } from '@/features/home/HomeScreen';
import { useActiveRole } from '@/hooks/useActiveRole';

export default function HomeRoute(): ReactElement {
  return useActiveRole() === 'booker' ? <HomeScreen /> : <FeedScreen />;
}
