import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import type { Profile } from '@/types/api';
import { getFirstName } from '@/utils/text';

export function RecipientCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const name = getFirstName(profile.user.displayName);
  return (
    <Card variant="highlighted">
      <UserRow user={profile.user} />
      <Text variant="caption">
        {t(profile.isFavorite ? 'posting.rebookFavorite' : 'posting.rebookNewFavorite', { name })}
      </Text>
    </Card>
  );
}
