import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DetailScreen, EmptyState, PagedList } from '@/components/ui';

import { VenueCard } from './components/VenueCard';
import { useVenues } from './hooks/useVenues';

export function VenuesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useVenues();
  const venues = query.data ?? [];
  const addAction = { label: t('venues.add'), onPress: () => router.navigate('/venues/new') };

  return (
    <DetailScreen
      title={t('venues.title')}
      isScrollable={false}
      footer={venues.length > 0 && <Button icon={Plus} {...addAction} />}
    >
      <PagedList
        query={query}
        items={venues}
        keyExtractor={(venue) => venue.id}
        renderItem={(venue) => <VenueCard venue={venue} />}
        emptyState={
          <EmptyState
            icon={MapPin}
            title={t('venues.emptyTitle')}
            message={t('venues.emptyMessage')}
            action={addAction}
          />
        }
      />
    </DetailScreen>
  );
}
