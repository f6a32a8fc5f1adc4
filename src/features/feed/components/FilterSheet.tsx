import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActKindMultiSelect } from '@/components/ActKindMultiSelect';
import { RadiusSlider } from '@/components/RadiusSlider';
import { Button, Overline, Row, Sheet, SliderField } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { updateFeedFilters, useFeedStore } from '@/stores/feedStore';
import type { JobSummary } from '@/types/api';
import { formatMoney } from '@/utils/money';

import {
  DEFAULT_FILTERS,
  getMaxFeeMinor,
  resolveDateRange,
  type FeedFilters,
} from '../feedFilters';
import { DateRangeFields } from './DateRangeFields';

interface FilterSheetProps {
  /** The listed jobs, whose fees set the range of the fee slider. */
  jobs: readonly JobSummary[];
  today: string;
  onClose: () => void;
}

const FEE_STEP_COUNT = 50;

/** Edits a draft of the filters. Mount it only while open, so that closing discards the draft. */
export function FilterSheet({ jobs, today, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { radiusKm, currency } = useCurrentUser();
  const filters = useFeedStore((state) => state.filters);
  const [draft, setDraft] = useState(filters);
  const feesMinor = jobs.filter((job) => job.currency === currency).map((job) => job.feeMinor);
  const maxFeeMinor = getMaxFeeMinor([filters.minFeeMinor, ...feesMinor]);

  function updateDraft(changes: Partial<FeedFilters>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  function applyFilters(nextFilters: FeedFilters): void {
    updateFeedFilters(nextFilters);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('feed.filters.title')}
      footer={
        <Row gap="sm">
          <Button
            variant="secondary"
            label={t('feed.filters.clear')}
            onPress={() => applyFilters(DEFAULT_FILTERS)}
          />
          <Button label={t('feed.filters.apply')} onPress={() => applyFilters(draft)} flex />
        </Row>
      }
    >
      <Overline>{t('feed.filters.when')}</Overline>
      <DateRangeFields
        value={resolveDateRange(draft.dates, today)}
        today={today}
        onChange={(dates) => updateDraft({ dates })}
      />
      <RadiusSlider
        label={t('feed.filters.distance')}
        value={draft.radiusKm ?? radiusKm}
        onChange={(value) => updateDraft({ radiusKm: value })}
      />
      <SliderField
        label={t('feed.filters.minimumFee')}
        valueLabel={
          draft.minFeeMinor > 0
            ? formatMoney(draft.minFeeMinor, currency)
            : t('feed.filters.anyFee')
        }
        value={draft.minFeeMinor}
        minimumValue={0}
        maximumValue={maxFeeMinor}
        step={maxFeeMinor / FEE_STEP_COUNT}
        onChange={(value) => updateDraft({ minFeeMinor: Math.round(value) })}
      />
      <Overline>{t('feed.filters.actKinds')}</Overline>
      <ActKindMultiSelect
        value={draft.actKinds}
        onChange={(actKinds) => updateDraft({ actKinds, skills: [] })}
      />
    </Sheet>
  );
}
