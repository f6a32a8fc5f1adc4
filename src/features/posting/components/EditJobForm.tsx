import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Job } from '@/types/api';
import { formatJobSchedule } from '@/utils/times';

import { DetailsSection } from './DetailsSection';
import { JobFields } from './JobFields';
import { JobFormScreen } from './JobFormScreen';
import { JobSummaryCard } from './JobSummaryCard';
import { useEditJobForm } from '../hooks/useEditJobForm';

export function EditJobForm({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isLocked = !job.allowedActions.includes('edit');
  const jobForm = useEditJobForm(job, isLocked);
  const { applicantCount = 0 } = job;

  return (
    <JobFormScreen title={t('posting.editTitle')} submitLabel={t('posting.save')} jobForm={jobForm}>
      {isLocked ? (
        <>
          <JobSummaryCard job={job} detail={formatJobSchedule(job, now)} />
          <Notice tone="neutral" icon={Lock}>
            {t(job.status === 'booked' ? 'posting.locked.booked' : 'posting.locked.offered')}
          </Notice>
          <DetailsSection isLocked />
        </>
      ) : (
        <>
          {applicantCount > 0 && (
            <Notice tone="info" variant="filled">
              {t('posting.applicantsNotified', { count: applicantCount })}
            </Notice>
          )}
          <JobFields />
        </>
      )}
    </JobFormScreen>
  );
}
