import { getLocales } from 'expo-localization';

import { formatMoney, formatMoneyInput, getCurrencySymbol, parseMoney } from '../money';

function setLocale(languageTag: string) {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
}

beforeEach(() => setLocale('en-GB'));

test.each([
  ['en-GB', '150.45', 'GBP', 15045],
  ['en-GB', '£150.45', 'GBP', 15045],
  ['en-GB', '150,45', 'GBP', 15045],
  ['en-GB', ' 150.4 gbp ', 'GBP', 15040],
  ['en-GB', '19.99', 'GBP', 1999],
  ['en-GB', '.5', 'GBP', 50],
  ['en-GB', '150.', 'GBP', 15000],
  ['en-GB', '1,200', 'GBP', 120000],
  ['en-GB', '1,200.50', 'GBP', 120050],
  ['en-GB', '1.200,50', 'EUR', 120050],
  ['en-GB', '15000', 'JPY', 15000],
  ['en-GB', '1.250', 'KWD', 1250],
  ['en-IN', '₹1,20,000', 'INR', 12000000],
  ['de-DE', '1.200', 'EUR', 120000],
  ['de-DE', '150.45', 'EUR', 15045],
  ['fr-FR', '1 200,50 €', 'EUR', 120050],
  ['de-CH', "CHF 1'200", 'CHF', 120000],
])('in %s, parses "%s" as %s %d minor units', (locale, text, currency, expected) => {
  setLocale(locale);

  expect(parseMoney(text, currency)).toBe(expected);
});

test.each([
  ['', 'GBP'],
  ['£', 'GBP'],
  ['free', 'GBP'],
  ['-5', 'GBP'],
  ['1.5k', 'GBP'],
  ['1e3', 'GBP'],
  ['150.455', 'GBP'],
  ['1,2,3', 'GBP'],
  ['150.5', 'JPY'],
])('rejects "%s" as an amount of %s', (text, currency) => {
  expect(parseMoney(text, currency)).toBeNull();
});

test.each([
  ['en-GB', 22000, 'GBP', '£220'],
  ['en-GB', 346050, 'GBP', '£3,460.50'],
  ['en-US', 15000, 'JPY', '¥15,000'],
  ['en-GB', 1250, 'KWD', 'KWD\u00a01.250'],
  ['de-DE', 120050, 'EUR', '1.200,50\u00a0€'],
])('in %s, formats %d minor units of %s as %s', (locale, amountMinor, currency, expected) => {
  setLocale(locale);

  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test.each([
  ['en-GB', 15045, 'GBP'],
  ['de-DE', 15045, 'EUR'],
  ['de-DE', 1250, 'KWD'],
  ['en-GB', 15000, 'JPY'],
])('in %s, a prefilled fee of %d %s parses to the same amount', (locale, amountMinor, currency) => {
  setLocale(locale);

  expect(parseMoney(formatMoneyInput(amountMinor, currency), currency)).toBe(amountMinor);
});

test.each([
  ['GBP', '£'],
  ['EUR', '€'],
  ['CHF', 'CHF'],
])('the symbol of %s is %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});
