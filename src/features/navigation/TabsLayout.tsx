import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { RoleTabBar } from './components/RoleTabBar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <RoleTabBar {...props} />} />
  );
}
