import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, SectionHeading } from '@/components/ui';
import type { Dashboard } from '@/types/api';
import { formatMoney } from '@/utils/money';

import { HighlightCard } from './HighlightCard';
import { JobProgressCard } from './JobProgressCard';
import { PostJobPrompt } from './PostJobPrompt';

const PREVIEW_COUNT = 3;

export function DashboardJobs({
  dashboard,
  now,
}: {
  dashboard: Dashboard;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const { highlight, activeJobs, recentJobs } = dashboard;
  const otherItems = activeJobs.filter(({ job }) => job.id !== highlight?.job.id);

  return (
    <>
      {highlight && <HighlightCard highlight={highlight} now={now} />}
      {activeJobs.length === 0 && <PostJobPrompt isFirstJob={recentJobs.length === 0} />}

      {otherItems.length > 0 && (
        <SectionHeading
          title={t('home.activeJobs')}
          action={
            otherItems.length > PREVIEW_COUNT && (
              <Button
                variant="link"
                label={t('home.seeAll')}
                accessibilityLabel={t('home.seeAllJobs')}
                onPress={() => router.navigate('/schedule')}
              />
            )
          }
        />
      )}
      {otherItems.slice(0, PREVIEW_COUNT).map((item) => (
        <JobProgressCard key={item.job.id} item={item} now={now} />
      ))}

      {recentJobs.length > 0 && <SectionHeading title={t('jobs.duplicate')} />}
      <RowGroup>
        {recentJobs.map((job) => (
          <ListRow
            key={job.id}
            icon={Repeat}
            label={job.title}
            description={job.venueSnapshot.name}
            numberOfLines={2}
            value={formatMoney(job.feeMinor, job.currency)}
            onPress={() =>
              router.navigate({ pathname: '/jobs/new', params: { duplicateJobId: job.id } })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
