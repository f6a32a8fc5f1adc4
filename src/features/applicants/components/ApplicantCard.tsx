import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, Column, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { UserSummary } from '@/types/api';
import { formatActs } from '@/utils/acts';
import { joinDetails } from '@/utils/text';

import { ApplicantActions, type ApplicantProps } from './ApplicantActions';
import { ApplicantRow } from './ApplicantRow';

function formatExperience(performer: UserSummary): string {
  const { completedBookingCount, cancelledBookingCount } = performer;
  return joinDetails([
    formatActs(performer),
    completedBookingCount > 0 && t('applicants.completedCount', { count: completedBookingCount }),
    cancelledBookingCount > 0 && t('jobs.cancelledCount', { count: cancelledBookingCount }),
  ]);
}

export function ApplicantCard({ job, applicant, onOffer }: ApplicantProps): ReactElement {
  const { performer, application, group } = applicant;
  const identity = (
    <ApplicantRow applicant={applicant} onPress={() => router.navigate(`/users/${performer.id}`)} />
  );

  if (group === 'closed') return <Card>{identity}</Card>;

  return (
    <Card variant={group === 'offered' ? 'highlighted' : 'plain'}>
      {identity}
      <Column gap="xs">
        {application?.message ? (
          <Text color="secondary" numberOfLines={6}>
            {application.message}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {formatExperience(performer)}
        </Text>
      </Column>
      <ApplicantActions job={job} applicant={applicant} onOffer={onOffer} />
    </Card>
  );
}
