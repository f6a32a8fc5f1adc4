import type { ReactElement } from 'react';

import { Chip, type SelectOption } from './Chip';
import { ChipRow, type ChipLayout } from './ChipRow';
import { Field, type FieldProps } from './Field';

export interface ChipSelectProps<Value> extends FieldProps {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  layout?: ChipLayout;
}

export function ChipSelect<Value extends string | number>({
  options,
  value,
  onChange,
  layout,
  ...fieldProps
}: ChipSelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow layout={layout}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selectionRole="radio"
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
