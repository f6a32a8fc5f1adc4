import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import type { FieldErrorCode } from '@/types/api';

import { ApiError } from './errors';
import { t } from './i18n';

interface FieldOverride<Values extends FieldValues> {
  /** The form field, where its name differs from the request's. */
  name?: Path<Values>;
  /** Replaces the generic text of a code. */
  messages?: Partial<Record<FieldErrorCode, string>>;
}

/**
 * Puts each of `error.fields` under its form field, and returns whether all of them are shown.
 * `overrides` is keyed by the request's field path.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  overrides: Record<string, FieldOverride<Values>> = {},
): boolean {
  const fieldErrors = Object.entries((error instanceof ApiError && error.fields) || {});
  let shownCount = 0;

  for (const [path, code] of fieldErrors) {
    const name = overrides[path]?.name ?? (path as Path<Values>);
    if (form.getValues(name) === undefined) continue;
    const message = overrides[path]?.messages?.[code] ?? t(`errors.fields.${code}`);
    form.setError(name, { type: code, message }, { shouldFocus: shownCount === 0 });
    shownCount += 1;
  }
  return shownCount > 0 && shownCount === fieldErrors.length;
}
