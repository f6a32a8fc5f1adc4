import type { ReactElement, ReactNode } from 'react';

import { toggleItem } from '@/utils/arrays';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { ChipSelectProps } from './ChipSelect';
import { Field } from './Field';

export interface ChipMultiSelectProps<Value> extends Omit<
  ChipSelectProps<Value>,
  'value' | 'onChange'
> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  trailing?: ReactNode;
}

export function ChipMultiSelect<Value extends string | number>({
  options,
  value,
  onChange,
  layout,
  trailing,
  ...fieldProps
}: ChipMultiSelectProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow layout={layout}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleItem(value, option.value))}
          />
        ))}
        {trailing}
      </ChipRow>
    </Field>
  );
}
