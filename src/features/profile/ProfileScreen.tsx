import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { invalidateJobQueries } from '@/lib/queryClient';

import { ProfileFacts } from './components/ProfileFacts';
import { ProfileMenu } from './components/ProfileMenu';
import { ProfileSummary } from './components/ProfileSummary';
import { RoleSwitch } from './components/RoleSwitch';
import { SignOutButton } from './components/SignOutButton';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <TabScreen
      overline={t('profile.overline')}
      title={t('profile.title')}
      headerRight={<NotificationBell />}
      onRefresh={invalidateJobQueries}
    >
      <ProfileSummary user={user} />
      <ProfileFacts user={user} />
      <RoleSwitch />
      <ProfileMenu user={user} />
      <SignOutButton />
    </TabScreen>
  );
}
