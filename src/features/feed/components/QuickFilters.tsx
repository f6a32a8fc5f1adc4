import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { Chip, ChipRow } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { updateFeedFilters, useFeedStore } from '@/stores/feedStore';
import { joinDetails } from '@/utils/text';

import { countActiveFilters, DATE_PRESETS, toActFilters } from '../feedFilters';

export function QuickFilters({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  const ownActs = toActFilters(useCurrentUser());
  const filters = useFeedStore((state) => state.filters);
  const count = countActiveFilters(filters);
  const hasOwnActs =
    shallow(filters.actKinds, ownActs.actKinds) && shallow(filters.skills, ownActs.skills);

  return (
    <ChipRow layout="scroll">
      <Chip
        icon={SlidersHorizontal}
        label={joinDetails([t('feed.filters.title'), count > 0 && String(count)])}
        accessibilityLabel={count > 0 ? t('feed.filters.activeLabel', { count }) : undefined}
        onPress={onOpenFilters}
      />
      <Chip
        label={t('feed.myActs')}
        isSelected={hasOwnActs}
        onPress={() => updateFeedFilters(hasOwnActs ? { actKinds: [], skills: [] } : ownActs)}
      />
      {DATE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`feed.datePresets.${preset}`)}
          selectionRole="radio"
          isSelected={filters.dates === preset}
          onPress={() => updateFeedFilters({ dates: preset })}
        />
      ))}
    </ChipRow>
  );
}
