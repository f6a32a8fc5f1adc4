import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CardSkeleton,
  ErrorNotice,
  IconTile,
  Notice,
  Row,
  RowGroup,
  SectionHeading,
  Text,
} from '@/components/ui';
import { ApplicantRow } from '@/features/applicants/components/ApplicantRow';
import type { ApplicantsResult } from '@/features/applicants/hooks/useApplicants';
import type { Job } from '@/types/api';

interface ApplicantsPreviewProps extends Pick<ApplicantsResult, 'query' | 'applicants'> {
  job: Job;
}

const PREVIEW_COUNT = 3;

export function ApplicantsPreview({
  job,
  query,
  applicants,
}: ApplicantsPreviewProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = job.status === 'open';

  function openApplicants(): void {
    router.navigate(`/jobs/${job.id}/applicants`);
  }

  function renderContent(): ReactElement {
    if (query.data === undefined) {
      if (query.isFetching) return <CardSkeleton count={1} />;
      return <ErrorNotice error={query.error} onRetry={query.refetch} />;
    }
    return (
      <RowGroup gap="md">
        {applicants.slice(0, PREVIEW_COUNT).map((applicant) => (
          <ApplicantRow
            key={applicant.performer.id}
            applicant={applicant}
            onPress={openApplicants}
          />
        ))}
        {applicants.length === 0 && (
          <Row>
            <IconTile icon={Users} tone="neutral" />
            <Text color="secondary" flex>
              {t(isOpen ? 'jobs.applicants.empty' : 'jobs.applicants.none')}
            </Text>
          </Row>
        )}
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeading
        title={t('jobs.applicants.title')}
        action={
          applicants.length > 0 && (
            <Button
              variant="link"
              label={t('jobs.applicants.seeAll')}
              accessibilityLabel={t('jobs.applicants.seeAllLabel')}
              onPress={openApplicants}
            />
          )
        }
      />
      {renderContent()}
      {isOpen && (
        <Notice tone="neutral" icon={BellRing}>
          {t('jobs.applicants.alertedCount', { count: job.alertedCount ?? 0 })}
        </Notice>
      )}
    </>
  );
}
