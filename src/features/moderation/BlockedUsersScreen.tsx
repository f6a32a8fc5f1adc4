import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen, EmptyState, PagedList, Text } from '@/components/ui';

import { BlockedUserCard } from './components/BlockedUserCard';
import { useBlocks } from './hooks/useBlocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlocks();
  const users = query.data ?? [];

  return (
    <DetailScreen title={t('moderation.listTitle')} isScrollable={false}>
      <PagedList
        query={query}
        items={users}
        keyExtractor={(user) => user.id}
        renderItem={(user) => <BlockedUserCard user={user} />}
        header={users.length > 0 && <Text color="secondary">{t('moderation.listHint')}</Text>}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('moderation.emptyTitle')}
            message={t('moderation.emptyMessage')}
          />
        }
      />
    </DetailScreen>
  );
}
