import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { hasErrorCode } from '@/lib/errors';
import { cancelJob } from '@/services/jobs';
import type { CancelJobRequest, Job } from '@/types/api';

import { cacheJob } from './useJob';

/** The caller shows a `settlement_changed` error itself, beside the refetched settlement. */
export function useCancelJob(
  jobId: string,
  onCancelled: () => void,
): ApiMutation<Job, CancelJobRequest> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (request) => cancelJob(jobId, request),
    onSuccess: (job) => {
      onCancelled();
      cacheJob(job);
      showToast({ message: t('jobs.cancel.done') });
    },
    onError: (error) => hasErrorCode(error, 'settlement_changed'),
  });
}
