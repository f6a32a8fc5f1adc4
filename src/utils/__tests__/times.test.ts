import { getCalendars } from 'expo-localization';

import { formatJobSchedule, formatJobTimes, formatTime } from '../times';

const LONDON_JOB = {
  date: '2027-06-13',
  startTime: '00:30',
  endTime: '03:00',
  startsAt: '2027-06-12T23:30:00Z',
  utcOffsetMinutes: 60,
  timeZoneLabel: 'BST',
};

test('omits the zone label when the venue and the device share a clock', () => {
  expect(formatJobTimes(LONDON_JOB)).toBe('00:30–03:00');
});

test('shows venue-local times with a zone label on a device in another zone', () => {
  const austinJob = {
    startTime: '19:00',
    endTime: '22:00',
    startsAt: '2027-06-12T00:00:00Z',
    utcOffsetMinutes: -300,
    timeZoneLabel: 'CDT',
  };

  expect(formatJobTimes(austinJob)).toBe('19:00–22:00 CDT');
});

test('a job just after midnight keeps its venue-local date', () => {
  expect(formatJobSchedule(LONDON_JOB, '2027-06-01T12:00:00Z')).toMatch(/^Sun,? 13 Jun 00:30/);
});

test.each([
  ['21:00', '9:00pm'],
  ['00:30', '12:30am'],
  ['12:05', '12:05pm'],
])('formats %s as %s on a 12-hour device', (time, expected) => {
  (getCalendars as jest.Mock).mockReturnValueOnce([{ uses24hourClock: false }]);

  expect(formatTime(time)).toBe(expected);
});
