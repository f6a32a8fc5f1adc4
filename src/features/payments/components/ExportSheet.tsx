import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipSelect, DateField, Sheet, type SheetControlProps } from '@/components/ui';
import type { PaymentExportParams } from '@/services/payments';
import { getNow } from '@/stores/clockStore';
import { formatLongDate, toLocalDate } from '@/utils/dates';

import { useExportPayments } from '../hooks/usePayments';

const PRESETS = ['thisYear', 'lastYear', 'lastMonth'] as const;
const EARLIEST_DATE = '2020-01-01';

type Preset = (typeof PRESETS)[number];

function getPresetRange(preset: Preset): PaymentExportParams {
  const unit = preset === 'lastMonth' ? 'month' : 'year';
  const period = dayjs(getNow()).subtract(preset === 'thisYear' ? 0 : 1, unit);
  return {
    dateFrom: toLocalDate(period.startOf(unit).toDate()),
    dateTo: toLocalDate(period.endOf(unit).toDate()),
  };
}

export function ExportSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<Preset | PaymentExportParams>('thisYear');
  const exportPayments = useExportPayments(onClose);
  const isPreset = typeof selection === 'string';
  const range = isPreset ? getPresetRange(selection) : selection;
  const isRangeInvalid = range.dateTo < range.dateFrom;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('payments.export.title')}
      subtitle={t('payments.export.subtitle')}
      footer={
        <Button
          label={t('payments.export.submit')}
          disabled={isRangeInvalid}
          isBusy={exportPayments.isPending}
          onPress={() => exportPayments.mutate(range)}
        />
      }
    >
      <ChipSelect<Preset>
        options={PRESETS.map((value) => ({ value, label: t(`payments.export.presets.${value}`) }))}
        value={isPreset ? selection : null}
        onChange={setSelection}
      />
      <DateField
        label={t('payments.export.dateFrom')}
        value={range.dateFrom}
        minimumDate={EARLIEST_DATE}
        formatValue={formatLongDate}
        onChange={(dateFrom) => setSelection({ ...range, dateFrom })}
      />
      <DateField
        label={t('payments.export.dateTo')}
        value={range.dateTo}
        minimumDate={EARLIEST_DATE}
        formatValue={formatLongDate}
        error={isRangeInvalid ? t('payments.export.rangeInvalid') : undefined}
        onChange={(dateTo) => setSelection({ ...range, dateTo })}
      />
    </Sheet>
  );
}
