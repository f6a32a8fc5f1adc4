import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** A form together with the write that it submits. */
export interface SubmittableForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isSubmitting: boolean;
}
