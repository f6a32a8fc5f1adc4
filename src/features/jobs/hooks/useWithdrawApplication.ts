import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { invalidateJobQueries } from '@/lib/queryClient';
import { withdrawApplication } from '@/services/jobs';
import type { Application } from '@/types/api';

export function useWithdrawApplication(onWithdrawn: () => void): ApiMutation<Application, string> {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: withdrawApplication,
    onSuccess: async () => {
      await invalidateJobQueries();
      showToast({ message: t('jobs.withdraw.done') });
      onWithdrawn();
    },
  });
}
