import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { LeaveGuard } from '@/hooks/useLeaveGuard';

/** A form together with the write that it submits. */
export interface SubmittableForm<Values extends FieldValues, Output = Values> {
  form: UseFormReturn<Values, unknown, Output>;
  submit: () => void;
  isSubmitting: boolean;
}

/** A form that fills a screen, and asks before its edits are discarded. */
export interface GuardedForm<Values extends FieldValues, Output = Values> extends SubmittableForm<
  Values,
  Output
> {
  guard: LeaveGuard;
}
