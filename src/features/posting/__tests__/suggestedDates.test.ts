import { getSuggestedDates } from '../suggestedDates';

const mondayAfternoon = new Date('2027-06-07T14:00:00');

test('today, tomorrow, Friday and Saturday are suggested', () => {
  expect(getSuggestedDates(mondayAfternoon, '21:00')).toEqual([
    '2027-06-07',
    '2027-06-08',
    '2027-06-11',
    '2027-06-12',
  ]);
});

test('today is left out once the start time has passed', () => {
  expect(getSuggestedDates(mondayAfternoon, '12:00')).not.toContain('2027-06-07');
});

test("a past job's weekday is suggested in the coming week", () => {
  expect(getSuggestedDates(mondayAfternoon, '21:00', '2027-05-19')).toContain('2027-06-09');
});

test('an upcoming job is suggested a week after its date', () => {
  expect(getSuggestedDates(mondayAfternoon, '21:00', '2027-06-11')).toContain('2027-06-18');
});

test("a job's own date is not suggested for its duplicate", () => {
  expect(getSuggestedDates(mondayAfternoon, '21:00', '2027-06-11')).not.toContain('2027-06-11');
});
