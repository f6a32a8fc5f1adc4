import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, PagedList, Row, TabScreen } from '@/components/ui';
import { NotificationBell } from '@/features/notifications/components/NotificationBell';
import { StandbyCard } from '@/features/standby/components/StandbyCard';
import { StandbySheet } from '@/features/standby/components/StandbySheet';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useNow } from '@/hooks/useNow';
import { useFeedStore } from '@/stores/feedStore';
import { formatDayHeading, toLocalDate } from '@/utils/dates';

import { FeedEmptyState } from './components/FeedEmptyState';
import { FeedFooter } from './components/FeedFooter';
import { FeedJobCard } from './components/FeedJobCard';
import { FilterSheet } from './components/FilterSheet';
import { OriginSheet } from './components/OriginSheet';
import { PendingOffers } from './components/PendingOffers';
import { QuickFilters } from './components/QuickFilters';
import { useFeed } from './hooks/useFeed';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const formatDistance = useFormatDistance();
  const { filters, origin } = useFeedStore();
  const today = toLocalDate(now);
  const query = useFeed(today);
  const filterSheet = useDisclosure();
  const originSheet = useDisclosure();
  const standbySheet = useDisclosure();

  // A cached feed may hold jobs that have closed since it was fetched.
  const jobs = query.data?.filter((job) => now < new Date(job.applicationDeadlineAt)) ?? [];
  const radiusKm = filters.radiusKm ?? user.radiusKm;
  const town = origin?.name ?? user.homeTown;

  return (
    <TabScreen
      overline={t('feed.area', { town, distance: formatDistance(radiusKm) })}
      title={t('feed.title')}
      isScrollable={false}
      headerRight={
        <Row gap="sm">
          <IconButton
            icon={MapPin}
            variant={origin ? 'accent' : 'plain'}
            accessibilityLabel={t('feed.origin.change')}
            onPress={originSheet.open}
          />
          <NotificationBell />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={jobs}
        keyExtractor={(job) => job.id}
        getSectionTitle={(job) => formatDayHeading(job.date, now)}
        renderItem={(job) => <FeedJobCard job={job} now={now} />}
        header={
          <>
            <StandbyCard onStart={standbySheet.open} />
            <PendingOffers now={now} />
            <QuickFilters onOpenFilters={filterSheet.open} />
          </>
        }
        footer={jobs.length > 0 && !query.hasNextPage && <FeedFooter radiusKm={radiusKm} />}
        emptyState={<FeedEmptyState radiusKm={radiusKm} onStartStandby={standbySheet.open} />}
      />
      {filterSheet.isOpen && <FilterSheet jobs={jobs} today={today} onClose={filterSheet.close} />}
      <OriginSheet isOpen={originSheet.isOpen} onClose={originSheet.close} />
      <StandbySheet isOpen={standbySheet.isOpen} onClose={standbySheet.close} />
    </TabScreen>
  );
}
