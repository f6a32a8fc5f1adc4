import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DuplicateJobScreen } from '@/features/posting/DuplicateJobScreen';
import { PostJobScreen } from '@/features/posting/PostJobScreen';

export default function NewJobRoute(): ReactElement {
  const { duplicateJobId, performerId } = useLocalSearchParams<{
    duplicateJobId?: string;
    performerId?: string;
  }>();
  if (!duplicateJobId) return <PostJobScreen />;
  return <DuplicateJobScreen sourceJobId={duplicateJobId} performerId={performerId} />;
}
