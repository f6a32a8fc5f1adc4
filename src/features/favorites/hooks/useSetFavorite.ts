import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { queryKeys } from '@/constants/queryKeys';
import { useApiMutation, type ApiMutation } from '@/hooks/useApiMutation';
import { invalidateQueries } from '@/lib/queryClient';
import { addFavorite, removeFavorite } from '@/services/favorites';

interface FavoriteChange {
  userId: string;
  /** The state to set. */
  isFavorite: boolean;
}

const FAVORITE_DEPENDENT_KEYS = [
  queryKeys.favorites,
  queryKeys.profiles.all,
  queryKeys.jobs.all,
  queryKeys.dashboard,
];

export function useSetFavorite(): ApiMutation<void, FavoriteChange> {
  const { t } = useTranslation();

  const mutation: ApiMutation<void, FavoriteChange> = useApiMutation({
    mutationFn: ({ userId, isFavorite }) =>
      isFavorite ? addFavorite(userId) : removeFavorite(userId),
    onSuccess: async (_, { userId, isFavorite }) => {
      await invalidateQueries(...FAVORITE_DEPENDENT_KEYS);
      const undo = {
        label: t('favorites.undo'),
        onPress: () => mutation.mutate({ userId, isFavorite: true }),
      };
      showToast(
        isFavorite
          ? { message: t('favorites.added') }
          : { message: t('favorites.removed'), action: undo },
      );
    },
  });
  return mutation;
}
