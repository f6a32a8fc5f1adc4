import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useSetFavorite } from '@/features/favorites/hooks/useSetFavorite';
import type { Profile } from '@/types/api';

export function FavoriteButton({
  profile: { user, isFavorite },
}: {
  profile: Profile;
}): ReactElement {
  const { t } = useTranslation();
  const setFavorite = useSetFavorite();

  return (
    <Button
      variant={isFavorite ? 'secondary' : 'primary'}
      icon={isFavorite ? HeartOff : Heart}
      label={t(isFavorite ? 'profile.public.removeFavorite' : 'profile.public.addFavorite')}
      isBusy={setFavorite.isPending}
      onPress={() => setFavorite.mutate({ userId: user.id, isFavorite: !isFavorite })}
    />
  );
}
