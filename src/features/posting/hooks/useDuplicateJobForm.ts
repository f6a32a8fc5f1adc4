import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useVenues } from '@/features/venues/hooks/useVenues';
import { createId } from '@/lib/createId';
import { hasErrorCode } from '@/lib/errors';
import { invalidateQueries } from '@/lib/queryClient';
import { listCandidates } from '@/services/applicants';
import { addFavorite } from '@/services/favorites';
import { createJob } from '@/services/jobs';
import type { Job } from '@/types/api';

import { toDuplicateValues } from '../jobValues';
import { useJobForm, type JobForm } from './useJobForm';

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

/**
 * Publishes a copy of `sourceJob`. It then opens the offer to `performerId`, or the applicants if
 * the job already has a candidate.
 */
export function useDuplicateJobForm(sourceJob: Job, performerId?: string): JobForm {
  const { t } = useTranslation();
  const [id] = useState(createId);
  const savedVenue = useVenues().data?.find((venue) => venue.id === sourceJob.venueId);

  return useJobForm({
    values: toDuplicateValues(sourceJob, savedVenue),
    // Every step is idempotent, so Retry may repeat them all.
    saveJob: async (request) => {
      const job = await createJob({ ...request, id });
      if (performerId) await addOfferRecipient(performerId);
      const hasRecipient = Boolean(performerId) || (await listCandidates(id)).items.length > 0;
      return { job, hasRecipient };
    },
    onSaved: ({ hasRecipient }) => {
      showToast({ message: t('posting.published') });
      router.replace(`/jobs/${id}`);
      if (hasRecipient) {
        router.navigate({ pathname: `/jobs/${id}/applicants`, params: { performerId } });
      }
    },
  });
}
