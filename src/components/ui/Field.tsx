import type { PropsWithChildren, ReactElement } from 'react';

import { useFontScale } from '@/hooks/useFontScale';

import { Column } from './Column';
import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shares a row equally. In a wrapping row, large text gives the field a line of its own. */
  flex?: boolean;
}

const FLEX_BASIS = 128;

/** Lays out a control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  flex,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const fontScale = useFontScale();
  const flexStyle = { flexGrow: 1, flexShrink: 1, flexBasis: FLEX_BASIS * fontScale };

  return (
    <Column gap="sm" style={flex && flexStyle}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
