import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, Row } from '@/components/ui';
import { formatShortDate } from '@/utils/dates';

import type { DateRange } from '../feedFilters';

interface DateRangeFieldsProps {
  value: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
}

export function DateRangeFields({ value, today, onChange }: DateRangeFieldsProps): ReactElement {
  const { t } = useTranslation();

  function changeDateFrom(dateFrom: string): void {
    const { dateTo } = value;
    onChange({ dateFrom, dateTo: dateTo && dateTo < dateFrom ? dateFrom : dateTo });
  }

  return (
    <Row align="flex-start" gap="sm" wrap>
      <DateField
        label={t('feed.filters.dateFrom')}
        placeholder={t('feed.datePresets.today')}
        value={value.dateFrom}
        minimumDate={today}
        formatValue={formatShortDate}
        onChange={changeDateFrom}
        flex
      />
      <DateField
        label={t('feed.filters.dateTo')}
        placeholder={t('feed.datePresets.any')}
        value={value.dateTo}
        minimumDate={value.dateFrom ?? today}
        formatValue={formatShortDate}
        onChange={(dateTo) => onChange({ ...value, dateTo })}
        flex
      />
    </Row>
  );
}
