import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { JobCard } from '@/components/JobCard';
import { Badge } from '@/components/ui';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { JobSummary } from '@/types/api';

import { getFeedBadge } from '../feedBadge';

interface FeedJobCardProps {
  job: JobSummary;
  now: Date;
}

export const FeedJobCard = memo(function FeedJobCard({ job, now }: FeedJobCardProps): ReactElement {
  const formatDistance = useFormatDistance();
  const badge = getFeedBadge(job, now);
  return (
    <JobCard
      job={job}
      detail={job.distanceKm === undefined ? null : formatDistance(job.distanceKm)}
      badge={badge && <Badge {...badge} />}
      badgeLabel={badge?.label}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
});
