import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useStandbyUntil } from '@/features/standby/hooks/useStandby';
import { updateFeedFilters, useFeedStore } from '@/stores/feedStore';

import { countActiveFilters, DEFAULT_FILTERS, getWiderRadiusKm } from '../feedFilters';

interface FeedEmptyStateProps {
  radiusKm: number;
  onStartStandby: () => void;
}

export function FeedEmptyState({ radiusKm, onStartStandby }: FeedEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const filters = useFeedStore((state) => state.filters);
  const standbyUntil = useStandbyUntil();
  const widerRadiusKm = getWiderRadiusKm(radiusKm);

  const [action, secondaryAction] = [
    countActiveFilters(filters) > 0 && {
      label: t('feed.clearFilters'),
      onPress: () => updateFeedFilters({ ...DEFAULT_FILTERS, radiusKm: filters.radiusKm }),
    },
    widerRadiusKm !== undefined && {
      label: t('feed.widenRadius'),
      onPress: () => updateFeedFilters({ radiusKm: widerRadiusKm }),
    },
    !standbyUntil && { label: t('standby.inactiveTitle'), onPress: onStartStandby },
  ].filter((candidate) => candidate !== false);

  return (
    <EmptyState
      icon={Radar}
      title={t('feed.emptyTitle')}
      message={t('feed.emptyMessage')}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
