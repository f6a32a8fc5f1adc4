import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice, ListRow, Notice, RowGroup, Skeleton } from '@/components/ui';
import { radii, sizes } from '@/constants/theme';
import { useTownSearch } from '@/hooks/useTownSearch';
import type { Town } from '@/types/api';
import { formatTownArea } from '@/utils/towns';

interface TownResultsProps {
  searchText: string;
  onSelect: (town: Town) => void;
}

export function TownResults({ searchText, onSelect }: TownResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data: towns, error, refetch } = useTownSearch(searchText);

  if (error) return <ErrorNotice error={error} onRetry={refetch} />;
  if (!towns) return <Skeleton height={sizes.button} radius={radii.card} />;
  if (towns.length === 0) {
    return <Notice tone="neutral">{t('ui.town.noMatches', { query: searchText })}</Notice>;
  }

  return (
    <RowGroup>
      {towns.map((town) => (
        <ListRow
          key={town.id}
          icon={MapPin}
          label={town.name}
          description={formatTownArea(town)}
          hasChevron={false}
          onPress={() => onSelect(town)}
        />
      ))}
    </RowGroup>
  );
}
