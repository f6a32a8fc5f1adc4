import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { useDependencies } from '@/lib/dependencies';
import { t } from '@/lib/i18n';
import { deleteAccount, exportData, getDeletionPreview } from '@/services/account';
import { getNow } from '@/stores/clockStore';
import { endSession } from '@/stores/sessionStore';
import type { DeletionPreview } from '@/types/api';
import { toLocalDate } from '@/utils/dates';

export function useExportData(): ApiMutation<void> {
  const { shareFile } = useDependencies();
  return useApiMutation({
    mutationFn: async () =>
      shareFile({
        name: `understudy-data-${toLocalDate(getNow())}.json`,
        mimeType: 'application/json',
        contents: JSON.stringify(await exportData(), null, 2),
      }),
  });
}

/** Never served from the cache, because the user decides by it. */
export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useQuery({ queryKey: queryKeys.deletionPreview, queryFn: getDeletionPreview, gcTime: 0 });
}

export function useDeleteAccount(): ApiMutation<void> {
  return useApiMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      endSession();
      showToast({ message: t('settings.deletion.done') });
    },
  });
}
