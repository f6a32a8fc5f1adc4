import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { updateJob } from '@/services/jobs';
import type { Job } from '@/types/api';
import { goBack } from '@/utils/navigation';

import { toJobValues } from '../jobValues';
import { useJobForm, type JobForm } from './useJobForm';

export function useEditJobForm(job: Job, isLocked: boolean): JobForm {
  const { t } = useTranslation();
  const values = toJobValues(job);
  const jobForm = useJobForm({
    values,
    saveJob: async (request) => ({
      job: await updateJob({ ...request, id: job.id, version: job.version }),
    }),
    onSaved: () => {
      showToast({ message: t('posting.saved') });
      goBack();
    },
  });

  // An offer made on another device hides the locked fields, and edits to them would be refused.
  const revertLockedFields = useEffectEvent(() => {
    const { bring, notes, dressCode, venue } = jobForm.form.getValues();
    jobForm.form.reset(
      {
        ...values,
        bring,
        notes,
        dressCode,
        venue: { ...values.venue, accessNotes: venue.accessNotes },
      },
      { keepDefaultValues: true, keepDirtyValues: false },
    );
  });
  useEffect(() => {
    if (isLocked) revertLockedFields();
  }, [isLocked]);

  return jobForm;
}
