import { getNumberFormatter } from './locale';

// ISO 4217 exponents other than 2. Intl reports CLDR's digits, which differ for some currencies.
const ZERO_EXPONENT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_EXPONENT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const AMOUNT_PATTERNS = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function getExponent(currency: string): number {
  if (ZERO_EXPONENT_CURRENCIES.includes(currency)) return 0;
  return THREE_EXPONENT_CURRENCIES.includes(currency) ? 3 : 2;
}

function getDecimalSeparator(): '.' | ',' {
  return getNumberFormatter({}).format(1.5).includes(',') ? ',' : '.';
}

/** Whole amounts are shown without decimals. */
function getFractionDigitCount(amountMinor: number, currency: string): number {
  return amountMinor % getMinorUnitFactor(currency) === 0 ? 0 : getExponent(currency);
}

export function getMinorUnitFactor(currency: string): number {
  return 10 ** getExponent(currency);
}

export function formatMoney(amountMinor: number, currency: string): string {
  const digitCount = getFractionDigitCount(amountMinor, currency);
  return getNumberFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  }).format(amountMinor / getMinorUnitFactor(currency));
}

/** Formats an amount for a text field, without symbol or grouping. */
export function formatMoneyInput(amountMinor: number, currency: string): string {
  return (amountMinor / getMinorUnitFactor(currency))
    .toFixed(getFractionDigitCount(amountMinor, currency))
    .replace('.', getDecimalSeparator());
}

export function getCurrencySymbol(currency: string): string {
  // Hermes on iOS has no NumberFormat.formatToParts.
  return formatMoney(0, currency).replace(getNumberFormatter({}).format(0), '').trim();
}

/**
 * Converts a typed amount to minor units, or returns null if `text` is not an amount of `currency`.
 * Accepts the currency's symbol or code, digit grouping and either decimal separator.
 */
export function parseMoney(text: string, currency: string): number | null {
  const amount = text
    .toUpperCase()
    .replace(currency, '')
    .replace(getCurrencySymbol(currency).toUpperCase(), '')
    .replace(/[\s'’£$€¥₹]/g, '');
  if (!/\d/.test(amount)) return null;

  // The locale's own separator is tried first: "1,200" is 1200 in en-GB.
  const separator = getDecimalSeparator();
  const match =
    AMOUNT_PATTERNS[separator].exec(amount) ??
    AMOUNT_PATTERNS[separator === '.' ? ',' : '.'].exec(amount);
  if (!match) return null;

  const [, whole = '', fraction = ''] = match;
  const exponent = getExponent(currency);
  if (fraction.length > exponent) return null;
  return Number(whole.replace(/\D/g, '') + fraction.padEnd(exponent, '0'));
}
