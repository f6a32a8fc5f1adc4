import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardSkeleton,
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  SectionHeading,
  TabScreen,
} from '@/components/ui';
import { useFavorites } from '@/features/favorites/hooks/useFavorites';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNow } from '@/hooks/useNow';
import { getFirstName } from '@/utils/text';

import { DashboardJobs } from './components/DashboardJobs';
import { FavoritesSection } from './components/FavoritesSection';
import { useDashboard } from './hooks/useDashboard';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const dashboardQuery = useDashboard();
  const favoritesQuery = useFavorites();

  return (
    <TabScreen
      overline={t(`home.greetings.${getDayPeriod(now)}`)}
      title={getFirstName(user.displayName)}
      headerRight={<NotificationBell />}
      onRefresh={() => Promise.all([dashboardQuery.refetch(), favoritesQuery.refetch()])}
    >
      <QueryBoundary query={dashboardQuery} skeleton={<CardSkeleton />}>
        {(dashboard) => (
          <>
            <DashboardJobs dashboard={dashboard} now={now} />
            <FavoritesSection query={favoritesQuery} />
            <SectionHeading title={t('home.venues')} />
            <RowGroup>
              <ListRow
                leading={<IconTile icon={MapPin} />}
                label={t('home.venuesLabel')}
                description={t('home.venuesHint')}
                onPress={() => router.navigate('/venues')}
              />
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
