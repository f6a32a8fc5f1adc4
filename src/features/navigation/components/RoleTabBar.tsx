import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui';
import { useActiveRole } from '@/hooks/useActiveRole';
import { useUnreadCounts } from '@/hooks/useUnreadCounts';

export function RoleTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isBooker = useActiveRole() === 'booker';
  const { messageCount } = useUnreadCounts();
  const activeRouteName = state.routes[state.index]?.name;

  const tabs = [
    isBooker
      ? { key: 'index', icon: House, label: t('navigation.home') }
      : { key: 'index', icon: Search, label: t('navigation.feed') },
    { key: 'schedule', icon: CalendarDays, label: t('navigation.schedule') },
    {
      key: 'messages',
      icon: MessageCircle,
      label: t('navigation.messages'),
      badgeCount: messageCount,
    },
    { key: 'profile', icon: User, label: t('navigation.profile') },
  ];

  // A screen scrolls to its top when its tab is pressed again.
  function selectTab(routeName: string): void {
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <TabBar
      items={tabs.map((tab) => ({
        ...tab,
        isActive: tab.key === activeRouteName,
        onPress: () => selectTab(tab.key),
      }))}
      centerAction={
        isBooker
          ? { label: t('navigation.postJob'), onPress: () => router.navigate('/jobs/new') }
          : undefined
      }
    />
  );
}
