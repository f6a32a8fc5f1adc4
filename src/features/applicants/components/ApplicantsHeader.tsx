import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Notice, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Job } from '@/types/api';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { formatJobSchedule } from '@/utils/times';

interface ApplicantsHeaderProps {
  job: Job;
  isRecipientUnavailable: boolean;
}

export function ApplicantsHeader({
  job,
  isRecipientUnavailable,
}: ApplicantsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const duplicateAction = {
    label: t('jobs.duplicate'),
    onPress: () => router.navigate({ pathname: '/jobs/new', params: { duplicateJobId: job.id } }),
  };

  return (
    <>
      <Column gap="xxs">
        <Text variant="heading" role="heading">
          {job.title}
        </Text>
        <Text variant="caption">
          {joinDetails([
            formatJobSchedule(job, now),
            formatMoney(job.feeMinor, job.currency),
            job.alertedCount
              ? t('jobs.applicants.alertedCount', { count: job.alertedCount })
              : null,
          ])}
        </Text>
      </Column>
      {job.status === 'open' && isRecipientUnavailable && (
        <Notice variant="filled">{t('applicants.requestedUnavailable')}</Notice>
      )}
      {job.status === 'offered' && (
        <Notice variant="filled" tone="neutral">
          {t('applicants.jobNotices.offered')}
        </Notice>
      )}
      {(job.status === 'cancelled' || job.status === 'expired') && (
        <Notice
          variant="filled"
          tone="neutral"
          action={job.allowedActions.includes('duplicate') ? duplicateAction : undefined}
        >
          {t(`applicants.jobNotices.${job.status}`)}
        </Notice>
      )}
    </>
  );
}
