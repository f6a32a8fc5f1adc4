import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { createId } from '@/lib/createId';
import { createJob } from '@/services/jobs';

import { EMPTY_JOB } from '../jobValues';
import { useJobForm, type JobForm } from './useJobForm';

export function usePostJobForm(): JobForm {
  const { t } = useTranslation();
  const [id] = useState(createId);
  return useJobForm({
    values: EMPTY_JOB,
    saveJob: async (request) => ({ job: await createJob({ ...request, id }) }),
    onSaved: () => {
      showToast({ message: t('posting.published') });
      router.replace(`/jobs/${id}`);
    },
  });
}
