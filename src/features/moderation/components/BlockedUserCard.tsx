import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card } from '@/components/ui';
import { UserRow } from '@/components/UserRow';
import type { UserSummary } from '@/types/api';

import { useUnblockUser } from '../hooks/useBlocks';

export function BlockedUserCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const unblock = useUnblockUser();

  return (
    <Card>
      <UserRow
        user={user}
        trailing={
          <Button
            variant="secondary"
            size="small"
            label={t('moderation.unblock')}
            accessibilityLabel={t('moderation.unblockUser', { name: user.displayName })}
            isBusy={unblock.isPending}
            onPress={() => unblock.mutate(user)}
          />
        }
      />
    </Card>
  );
}
