import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Row } from '@/components/ui';
import { useSetFavorite } from '@/features/favorites/hooks/useSetFavorite';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Profile } from '@/types/api';
import { getFirstName } from '@/utils/text';

export function PerformerActions({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const isBooker = useCurrentUser().roles.includes('booker');
  const setFavorite = useSetFavorite();
  const { user, isFavorite } = profile;
  const favoriteLabel = t(
    isFavorite ? 'profile.public.removeFavorite' : 'profile.public.addFavorite',
  );
  const favoriteProps = {
    icon: isFavorite ? HeartOff : Heart,
    isBusy: setFavorite.isPending,
    onPress: () => setFavorite.mutate({ userId: user.id, isFavorite: !isFavorite }),
  };

  if (!isBooker || !isFavorite) {
    return (
      <Button
        variant={isFavorite ? 'secondary' : 'primary'}
        label={favoriteLabel}
        {...favoriteProps}
      />
    );
  }
  return (
    <Row gap="sm">
      <IconButton accessibilityLabel={favoriteLabel} {...favoriteProps} />
      <Button
        label={t('profile.public.book', { name: getFirstName(user.displayName) })}
        onPress={() => router.navigate({ pathname: '/jobs/new', params: { performerId: user.id } })}
        flex
      />
    </Row>
  );
}
