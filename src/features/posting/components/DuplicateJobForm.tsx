import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Job } from '@/types/api';

import { JobFields } from './JobFields';
import { JobFormScreen } from './JobFormScreen';
import { JobSummaryCard } from './JobSummaryCard';
import { ScheduleSection } from './ScheduleSection';
import { useDuplicateJobForm } from '../hooks/useDuplicateJobForm';

interface DuplicateJobFormProps {
  title: string;
  sourceJob: Job;
  /** Receives the offer after publishing. */
  performerId?: string;
  header?: ReactNode;
}

export function DuplicateJobForm({
  title,
  sourceJob,
  performerId,
  header,
}: DuplicateJobFormProps): ReactElement {
  const { t } = useTranslation();
  const jobForm = useDuplicateJobForm(sourceJob, performerId);
  const allFields = useDisclosure();
  // An earlier start can invalidate the copied arrival time, whose field is hidden at first.
  if (jobForm.form.formState.errors.arrivalTime && !allFields.isOpen) allFields.open();

  return (
    <JobFormScreen
      title={title}
      submitLabel={t(performerId ? 'posting.publishAndOffer' : 'posting.publish')}
      jobForm={jobForm}
    >
      {header}
      {allFields.isOpen ? (
        <JobFields sourceDate={sourceJob.date} />
      ) : (
        <>
          <JobSummaryCard job={sourceJob} />
          <ScheduleSection sourceDate={sourceJob.date} />
          <Button
            variant="secondary"
            size="small"
            label={t('posting.changeDetails')}
            onPress={allFields.open}
          />
        </>
      )}
    </JobFormScreen>
  );
}
