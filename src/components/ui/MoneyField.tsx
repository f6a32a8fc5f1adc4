import type { ReactElement } from 'react';

import { getCurrencySymbol } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

export interface MoneyFieldProps extends TextFieldProps {
  currency: string;
}

/** Holds the amount as typed. `parseMoney` converts it to minor units. */
export function MoneyField({ currency, ...textFieldProps }: MoneyFieldProps): ReactElement {
  const symbol = getCurrencySymbol(currency);
  const isSymbolShown = symbol === currency || textFieldProps.value?.includes(symbol);
  return (
    <TextField
      inputMode="decimal"
      prefix={isSymbolShown ? undefined : symbol}
      suffix={currency}
      {...textFieldProps}
    />
  );
}
