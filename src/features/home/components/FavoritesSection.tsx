import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  ChipRow,
  ErrorNotice,
  IconTile,
  ListRow,
  Pressable,
  RowGroup,
  SectionHeading,
  Skeleton,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { UserSummary } from '@/types/api';
import { getFirstName } from '@/utils/text';

const AVATAR_SIZE = 48;
const PREVIEW_COUNT = 12;

function openFavorites(): void {
  router.navigate('/favorites');
}

export function FavoritesSection({ query }: { query: PagedQuery<UserSummary> }): ReactElement {
  const { t } = useTranslation();
  const favorites = query.data ?? [];

  return (
    <>
      <SectionHeading
        title={t('home.favorites')}
        action={
          favorites.length > 0 && (
            <Button
              variant="link"
              label={t('home.seeAll')}
              accessibilityLabel={t('home.seeAllFavorites')}
              onPress={openFavorites}
            />
          )
        }
      />
      {query.isPending && <Skeleton height={AVATAR_SIZE} />}
      {query.isLoadingError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {query.data?.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={Heart} />}
            label={t('home.favoritesEmpty')}
            description={t('home.favoritesEmptyHint')}
            onPress={openFavorites}
          />
        </RowGroup>
      )}
      {favorites.length > 0 && (
        <ChipRow layout="scroll">
          {favorites.slice(0, PREVIEW_COUNT).map((user) => (
            <Pressable
              key={user.id}
              accessibilityLabel={user.displayName}
              onPress={() => router.navigate(`/users/${user.id}`)}
              style={styles.favorite}
            >
              <Avatar user={user} size={AVATAR_SIZE} />
              <Text variant="caption" numberOfLines={1}>
                {getFirstName(user.displayName)}
              </Text>
            </Pressable>
          ))}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  favorite: {
    width: AVATAR_SIZE + spacing.sm,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
