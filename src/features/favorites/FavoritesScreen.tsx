import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailScreen, EmptyState, IconButton, PagedList, Text } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useShareProfile } from '@/features/profile/hooks/useShareProfile';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatActs } from '@/utils/acts';

import { useFavorites } from './hooks/useFavorites';
import { useSetFavorite } from './hooks/useSetFavorite';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const ownProfile = useProfile(useCurrentUser().id).data;
  const shareProfile = useShareProfile();
  const role = useActiveRole();
  const query = useFavorites();
  const setFavorite = useSetFavorite();
  const performers = query.data ?? [];

  return (
    <DetailScreen title={t('favorites.title')} isScrollable={false}>
      <PagedList
        query={query}
        items={performers}
        keyExtractor={({ id }) => id}
        header={
          performers.length > 0 && (
            <Text color="secondary">{t(`favorites.introduction.${role}`)}</Text>
          )
        }
        renderItem={(performer) => (
          <Card gap="sm">
            <UserRow
              user={performer}

              onPress={() => router.navigate(`/users/${performer.id}`)}
              trailing={
                <IconButton
                  icon={HeartOff}
                  accessibilityLabel={t('favorites.remove', { name: performer.displayName })}
                  isBusy={setFavorite.isPending && setFavorite.variables?.userId === performer.id}
                  onPress={() => setFavorite.mutate({ userId: performer.id, isFavorite: false })}
                />
              }
            />
            <Text variant="caption" color="muted">
              {formatActs(performer)}
            </Text>
          </Card>
        )}
        emptyState={
          <EmptyState
            icon={Heart}
            title={t('favorites.emptyTitle')}
            message={t('favorites.emptyMessage')}
            action={
              ownProfile && {
                label: t('favorites.shareProfile'),
                onPress: () => shareProfile(ownProfile),
              }
            }
          />
        }
      />
    </DetailScreen>
  );
}
