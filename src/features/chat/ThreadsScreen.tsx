import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, RowSkeleton, TabScreen } from '@/components/ui';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useNow } from '@/hooks/useNow';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import { getFirstStepAction } from '@/utils/firstStepAction';

import { ThreadRow } from './components/ThreadRow';
import { useThreads } from './hooks/useThreads';

export function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const role = useActiveRole();
  const query = useThreads();
  const { messageCount } = useUnreadCounts();

  return (
    <TabScreen
      overline={
        messageCount > 0 ? t('chat.unreadCount', { count: messageCount }) : t('chat.overline')
      }
      title={t('navigation.messages')}
      headerRight={<NotificationBell />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        keyExtractor={(thread) => thread.id}
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            now={now}
            onPress={() => router.navigate(`/threads/${thread.id}`)}
          />
        )}
        gap="sm"
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.emptyTitle')}
            message={t(`chat.emptyMessage.${role}`)}
            action={getFirstStepAction(role)}
          />
        }
      />
    </TabScreen>
  );
}
