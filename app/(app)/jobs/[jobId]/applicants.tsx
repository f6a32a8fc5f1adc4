import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ApplicantsScreen } from '@/features/applicants/ApplicantsScreen';

export default function ApplicantsRoute(): ReactElement {
  const { jobId, performerId } = useLocalSearchParams<{ jobId: string; performerId?: string }>();
  return <ApplicantsScreen key={jobId} jobId={jobId} requestedPerformerId={performerId} />;
}
