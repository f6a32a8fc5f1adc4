import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const { notificationCount: count } = useUnreadCounts();
  const label = t('notifications.title');

  return (
    <IconButton
      icon={Bell}
      accessibilityLabel={count > 0 ? t('ui.unreadLabel', { label, count }) : label}
      badgeCount={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
