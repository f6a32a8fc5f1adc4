import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  flex?: boolean;
}

/** Lays out a control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="sm" flex={flex}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
