import { groupConsecutiveDates } from '../dateRanges';

test('joins consecutive dates across a clock change and a month boundary', () => {
  const dates = ['2027-10-30', '2027-10-31', '2027-11-01'];

  expect(groupConsecutiveDates(dates)).toEqual([
    { firstDate: '2027-10-30', lastDate: '2027-11-01', dates },
  ]);
});

test('sorts dates and splits them at a gap', () => {
  const ranges = groupConsecutiveDates(['2027-06-14', '2027-06-11', '2027-06-12']);

  expect(ranges.map(({ dates }) => dates)).toEqual([['2027-06-11', '2027-06-12'], ['2027-06-14']]);
});
