import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, parseLocalDate, toLocalDate } from '@/utils/dates';
import { clamp } from '@/utils/numbers';

import { PickerField, type PickerFieldBaseProps } from './PickerField';

/** Every date is `YYYY-MM-DD`. */
export interface DateFieldProps extends PickerFieldBaseProps {
  value: string | null | undefined;
  onChange: (date: string) => void;
  /** Required because Android's picker otherwise starts at 1970. */
  minimumDate: string;
  maximumDate?: string;
  /** Where the picker opens while `value` is empty. Defaults to `minimumDate`. */
  initialDate?: string;
  formatValue?: (date: string) => string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate = minimumDate,
  formatValue = formatDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const minimum = parseLocalDate(minimumDate);
  const maximum = maximumDate ? parseLocalDate(maximumDate) : undefined;
  // iOS shows the nearest allowed date without reporting it, so Done would confirm an unseen one.
  const pickerTimeMs = clamp(
    parseLocalDate(value || initialDate).getTime(),
    minimum.getTime(),
    maximum?.getTime() ?? Infinity,
  );

  return (
    <PickerField
      icon={Calendar}
      placeholder={t('ui.chooseDate')}
      valueLabel={value ? formatValue(value) : ''}
      picker={{
        mode: 'date',
        value: new Date(pickerTimeMs),
        minimumDate: minimum,
        maximumDate: maximum,
      }}
      onPick={(date) => onChange(toLocalDate(date))}
      {...fieldProps}
    />
  );
}
