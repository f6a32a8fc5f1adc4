import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalTime } from '@/utils/dates';
import { formatTime, parseLocalTime } from '@/utils/times';

import { PickerField, type PickerFieldBaseProps } from './PickerField';

/** Every time is `HH:MM`. */
export interface TimeFieldProps extends PickerFieldBaseProps {
  value: string | null | undefined;
  onChange: (time: string) => void;
  /** Where the picker opens while `value` is empty. */
  initialTime?: string;
}

const DEFAULT_INITIAL_TIME = '20:00';

export function TimeField({
  value,
  onChange,
  initialTime,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      icon={Clock}
      placeholder={t('ui.chooseTime')}
      valueLabel={value ? formatTime(value) : ''}
      picker={{ mode: 'time', value: parseLocalTime(value || initialTime || DEFAULT_INITIAL_TIME) }}
      onPick={(date) => onChange(toLocalTime(date))}
      {...fieldProps}
    />
  );
}
