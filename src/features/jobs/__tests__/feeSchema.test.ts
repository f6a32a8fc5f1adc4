import { createFeeSchema } from '../feeSchema';

test.each([
  ['150.45', 'GBP', 15045],
  [' £150.45 ', 'GBP', 15045],
  ['150,45', 'GBP', 15045],
  ['1,200', 'GBP', 120000],
  ['15000', 'JPY', 15000],
  ['10,000,000', 'GBP', 1_000_000_000],
])('%j in %s is %d minor units', (text, currency, expected) => {
  expect(createFeeSchema(currency).parse(text)).toBe(expected);
});

test.each([
  [' ', 'Enter the fee.'],
  ['negotiable', 'Enter the fee as a number, such as 150.'],
  ['-20', 'Enter the fee as a number, such as 150.'],
  ['0.00', 'The fee must be more than zero.'],
  ['10000000.01', 'The fee can be £10,000,000 at most.'],
])('%j is refused with its cause', (text, expectedMessage) => {
  const { error } = createFeeSchema('GBP').safeParse(text);

  expect(error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});
