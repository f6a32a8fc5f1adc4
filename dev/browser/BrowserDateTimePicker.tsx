import dayjs from 'dayjs';
import { useRef, type CSSProperties, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import { colors, fonts, radii, spacing, typography } from '@/constants/theme';
import type { DateTimePickerProps } from '@/lib/device/types';

import { ModalPanel } from '../ModalPanel';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function formatInputValue(date: Date | undefined): string | undefined {
    return date && dayjs(date).format(INPUT_FORMATS[mode]);
  }

  function confirmValue(): void {
    const input = inputRef.current;
    if (!input?.reportValidity()) return;
    const date = mode === 'date' ? input.value : dayjs(value).format(INPUT_FORMATS.date);
    const time = mode === 'time' ? input.value : dayjs(value).format(INPUT_FORMATS.time);
    onConfirm(dayjs(`${date}T${time}`).toDate());
  }

  return (
    <ModalPanel title={label} onClose={onDismiss}>
      <input
        ref={inputRef}
        data-testid="date-time-input"
        aria-label={label}
        type={mode}
        required
        autoFocus
        defaultValue={formatInputValue(value)}
        min={formatInputValue(minimumDate)}
        max={formatInputValue(maximumDate)}
        style={inputStyle}
      />
      <Button label="Done" onPress={confirmValue} />
    </ModalPanel>
  );
}

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.borderStrong}`,
  borderRadius: radii.input,
  background: colors.input,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fonts.regular,
  fontSize: typography.input.fontSize,
};
