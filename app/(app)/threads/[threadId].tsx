import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ThreadScreen } from '@/features/chat/ThreadScreen';

export default function ThreadRoute(): ReactElement {
  const { threadId } = useLocalSearchParams<{ threadId: string }>();
  return <ThreadScreen threadId={threadId} />;
}
