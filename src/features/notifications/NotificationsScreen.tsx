import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, EmptyState, PagedList, RowSkeleton, Text } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useNow } from '@/hooks/useNow';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';
import type { Notification } from '@/types/api';
import { addDays, formatRelativeDay, toLocalDate } from '@/utils/dates';
import { getFirstStepAction } from '@/utils/firstStepAction';

import { NotificationRow } from './components/NotificationRow';
import { PushPermissionNotice } from './components/PushPermissionNotice';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
} from './hooks/useNotifications';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const role = useActiveRole();
  const query = useNotifications();
  const { notificationCount } = useUnreadCounts();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();

  function getSectionTitle({ createdAt }: Notification): string {
    const date = toLocalDate(createdAt);
    const yesterday = addDays(toLocalDate(now), -1);
    return date < yesterday ? t('notifications.earlier') : formatRelativeDay(date, now);
  }

  return (
    <DetailScreen
      isScrollable={false}
      headerRight={
        notificationCount > 0 && (
          <Button
            variant="link"
            label={t('notifications.markAllRead')}
            isBusy={markAllRead.isPending}
            onPress={markAllRead.mutate}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        keyExtractor={(notification) => notification.id}
        getSectionTitle={getSectionTitle}
        gap="none"
        isFullBleed
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification({ ...notification, notificationId: notification.id })}
          />
        )}
        header={
          <>
            <Text variant="title" role="heading">
              {t('notifications.title')}
            </Text>
            <PushPermissionNotice />
          </>
        }
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t(`notifications.emptyMessage.${role}`)}
            action={getFirstStepAction(role)}
          />
        }
      />
    </DetailScreen>
  );
}
