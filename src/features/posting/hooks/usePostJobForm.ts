import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { hasErrorCode } from '@/lib/errors';
import { invalidateQueries } from '@/lib/queryClient';
import { listCandidates } from '@/services/applicants';
import { addFavorite } from '@/services/favorites';

import type { JobFormValues } from '../jobSchema';
import { useCreateJob } from './useCreateJob';
import { useJobForm, type JobForm } from './useJobForm';

interface PostJobOptions {
  values: JobFormValues;
  /** Opens the offer sheet for this performer after publishing. */
  performerId?: string;
  /** Opens the applicants after publishing, if the job already has a candidate. */
  shouldOpenCandidates?: boolean;
}

/** Only a favorite can be offered a job without applying or being on standby. */
async function addOfferRecipient(performerId: string): Promise<void> {
  try {
    await addFavorite(performerId);
    void invalidateQueries(queryKeys.favorites);
  } catch (error) {
    // The Applicants screen explains why such a performer cannot receive the offer.
    if (!hasErrorCode(error, 'not_found', 'validation_failed')) throw error;
  }
}

export function usePostJobForm({
  values,
  performerId,
  shouldOpenCandidates,
}: PostJobOptions): JobForm {
  const { t } = useTranslation();
  const createJob = useCreateJob();

  return useJobForm({
    values,
    // Every step is idempotent, so Retry may repeat them all.
    saveJob: async (request) => {
      const job = await createJob(request);
      if (performerId) await addOfferRecipient(performerId);
      const hasRecipient =
        Boolean(performerId) ||
        (shouldOpenCandidates && (await listCandidates(job.id)).items.length > 0);
      return { job, hasRecipient };
    },
    onSaved: ({ job, hasRecipient }) => {
      showToast({ message: t('posting.published') });
      router.replace(`/jobs/${job.id}`);
      if (hasRecipient) {
        router.navigate({ pathname: `/jobs/${job.id}/applicants`, params: { performerId } });
      }
    },
  });
}
