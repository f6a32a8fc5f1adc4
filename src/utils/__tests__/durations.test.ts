import { formatAge, formatDuration, formatTimeUntil } from '../durations';

const MINUTE_MS = 60_000;
const NOW = Date.parse('2027-06-11T13:00:00Z');

test.each([
  [-1, '0 min'],
  [0.1, '1 min'],
  [27, '27 min'],
  [59.5, '1 h'],
  [90, '1 h 30 min'],
  [119.5, '2 h'],
  [415, '7 h'],
  [72 * 60, '3 days'],
])('formats %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});

test.each([
  ['2027-06-11T20:00:00Z', 'In 7 h'],
  ['2027-06-11T13:00:00Z', 'Now'],
])('formats the time until %s as "%s"', (instant, expected) => {
  expect(formatTimeUntil(instant, NOW)).toBe(expected);
});

test.each([
  [0.5, 'Now'],
  [3, '3m'],
  [179, '2h'],
  [5 * 24 * 60, '5d'],
])('formats an age of %d minutes as "%s"', (minuteCount, expected) => {
  expect(formatAge(NOW - minuteCount * MINUTE_MS, NOW)).toBe(expected);
});
