import { useController, useFormContext } from 'react-hook-form';

import type { ScheduleValues } from '../jobSchema';

interface ScheduleField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

const VALIDATED_FIELDS = [
  'date',
  'startTime',
  'endTime',
  'arrivalTime',
  'applicationDeadlineTime',
] as const;

/** Binds a date or time of the job form. They constrain each other, so a change revalidates all that are set. */
export function useScheduleField<Name extends keyof ScheduleValues>(
  name: Name,
): ScheduleField<ScheduleValues[Name]> {
  const { control, getValues, clearErrors, trigger } = useFormContext<ScheduleValues>();
  const { field, fieldState } = useController({ control, name });

  return {
    value: field.value as ScheduleValues[Name],
    error: fieldState.error?.message,
    onChange: (value) => {
      field.onChange(value);
      clearErrors(VALIDATED_FIELDS);
      void trigger(VALIDATED_FIELDS.filter((fieldName) => getValues(fieldName)));
    },
  };
}
