import {
  addDays,
  addMonths,
  formatDayHeading,
  formatRelativeDay,
  parseLocalDate,
  toLocalDate,
} from '../dates';

// 00:30 on 12 June in Europe/London, while UTC is still on 11 June.
const NOW = '2027-06-11T23:30:00Z';

test('takes the date of an instant from the device zone, not from UTC', () => {
  expect(toLocalDate(NOW)).toBe('2027-06-12');
});

test.each(['1962-04-09', '2009-06-13', '2027-03-28', '2027-10-31'])(
  'keeps %s through a round trip to the picker',
  (date) => {
    expect(toLocalDate(parseLocalDate(date))).toBe(date);
  },
);

test.each([
  ['2027-06-11', /^Yesterday$/],
  ['2027-06-12', /^Today$/],
  ['2027-06-13', /^Tomorrow$/],
  ['2027-06-19', /^Sat,? 19 June$/],
])('names %s relative to the local day', (date, expected) => {
  expect(formatRelativeDay(date, NOW)).toMatch(expected);
});

test('a day heading has both the relative name and the date', () => {
  expect(formatDayHeading('2027-06-13', NOW)).toMatch(/^Tomorrow · Sun,? 13 June$/);
});

test('adds calendar days across a clock change', () => {
  expect(addDays('2027-10-30', 2)).toBe('2027-11-01');
});

test('adds months across a year boundary', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
});
