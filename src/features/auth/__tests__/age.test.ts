import { isAdult } from '../age';

test.each([
  ['2009-06-13', '2027-06-12', false],
  ['2009-06-12', '2027-06-12', true],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['1962-04-09', '2027-06-12', true],
])('born on %s, adulthood on %s is %s', (dob, today, expected) => {
  expect(isAdult(dob, today)).toBe(expected);
});
