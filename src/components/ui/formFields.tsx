import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipSelect, type ChipSelectProps } from './ChipSelect';
import { DateField, type DateFieldProps } from './DateField';
import { MoneyField, type MoneyFieldProps } from './MoneyField';
import { TextField, type TextFieldProps } from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type BoundProps<Props, Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText'>;

function useTextBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): Partial<TextFieldProps> {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { ref, value, onBlur, onChangeText: onChange, error: fieldState.error?.message };
}

/** A picked value is final, so the field counts as touched at once. */
function usePickerBinding<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
): { value: Values[string]; onChange: (value: unknown) => void; error?: string } {
  const { field, fieldState } = useController(binding);
  return {
    value: field.value,
    error: fieldState.error?.message,
    onChange: (value) => {
      field.onChange(value);
      field.onBlur();
    },
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  return <TextField {...useTextBinding({ control, name })} {...props} />;
}

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<MoneyFieldProps, Values, Output>): ReactElement {
  return <MoneyField {...useTextBinding({ control, name })} {...props} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  return <DateField {...usePickerBinding({ control, name })} {...props} />;
}

export function FormChipSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipSelectProps<string | number>, Values, Output>): ReactElement {
  return <ChipSelect {...usePickerBinding({ control, name })} {...props} />;
}
