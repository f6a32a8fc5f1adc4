import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import type { UserSummary } from '@/types/api';

import { useUnblockUser } from '../hooks/useBlocks';

export function BlockedUserCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblockUser();
  const isCompact = useIsCompactLayout();
  const unblockButton = (
    <Button
      variant="secondary"
      size="small"
      label={t('moderation.unblock')}
      accessibilityLabel={t('moderation.unblockUser', { name: user.displayName })}
      isBusy={unblock.isPending}
      onPress={() => unblock.mutate(user)}
    />
  );

  return (
    <Card>
      <UserRow user={user} trailing={!isCompact && unblockButton} />
      {isCompact && unblockButton}
    </Card>
  );
}
