import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useVenues } from '@/features/venues/hooks/useVenues';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Job } from '@/types/api';

import { JobFields } from './JobFields';
import { JobFormScreen } from './JobFormScreen';
import { JobSummaryCard } from './JobSummaryCard';
import { ScheduleSection } from './ScheduleSection';
import { usePostJobForm } from '../hooks/usePostJobForm';
import { toDuplicateValues } from '../jobValues';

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
  const savedVenue = useVenues().data?.find((venue) => venue.id === sourceJob.venueId);
  const jobForm = usePostJobForm({
    values: toDuplicateValues(sourceJob, savedVenue),
    performerId,
    shouldOpenCandidates: true,
  });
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
