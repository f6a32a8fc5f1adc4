import { formatHourlyRate } from '../jobLabels';

test('the hourly rate uses elapsed hours across a clock change', () => {
  const times = { startsAt: '2027-10-30T21:00:00+01:00', endsAt: '2027-10-31T03:00:00+00:00' };

  expect(formatHourlyRate({ ...times, feeMinor: 21000, currency: 'GBP' })).toBe('£30 an hour');
});

test('a job shorter than an hour has no hourly rate', () => {
  const times = { startsAt: '2027-06-11T20:00:00Z', endsAt: '2027-06-11T20:20:00Z' };

  expect(formatHourlyRate({ ...times, feeMinor: 10000, currency: 'GBP' })).toBeNull();
});
