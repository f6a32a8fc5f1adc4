import type { ReactElement } from 'react';

import { getCurrencySymbol } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the amount as typed. `parseMoney` converts it to minor units. */
export function MoneyField({ currency, ...textFieldProps }: MoneyFieldProps): ReactElement {
  const symbol = getCurrencySymbol(currency);
  return (
    <TextField
      inputMode="decimal"
      prefix={symbol === currency ? undefined : symbol}
      suffix={currency}
      {...textFieldProps}
    />
  );
}
