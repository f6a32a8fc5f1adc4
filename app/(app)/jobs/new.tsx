import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { BookPerformerScreen } from '@/features/posting/BookPerformerScreen';
import { DuplicateJobScreen } from '@/features/posting/DuplicateJobScreen';
import { PostJobScreen } from '@/features/posting/PostJobScreen';

export default function NewJobRoute(): ReactElement {
  const { duplicateJobId, performerId } = useLocalSearchParams<{
    duplicateJobId?: string;
    performerId?: string;
  }>();
  if (duplicateJobId) {
    return <DuplicateJobScreen sourceJobId={duplicateJobId} performerId={performerId} />;
  }
  return performerId ? <BookPerformerScreen performerId={performerId} /> : <PostJobScreen />;
}
