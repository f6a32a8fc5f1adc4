import {
  DEFAULT_FILTERS,
  getMaxFeeMinor,
  getWiderRadiusKm,
  resolveDateRange,
  toActFilters,
  toSearchParams,
} from '../feedFilters';

test.each([
  ['Monday', '2027-06-07', '2027-06-11'],
  ['Friday', '2027-06-11', '2027-06-11'],
  ['Saturday', '2027-06-12', '2027-06-12'],
  ['Sunday', '2027-06-13', '2027-06-13'],
])('on a %s the weekend is what remains of Friday to Sunday', (_, today, expectedDateFrom) => {
  expect(resolveDateRange('weekend', today)).toEqual({
    dateFrom: expectedDateFrom,
    dateTo: '2027-06-13',
  });
});

test('the default filters send no parameters', () => {
  expect(toSearchParams(DEFAULT_FILTERS, null, '2027-06-11')).toStrictEqual({});
});

test('each filter and the origin become search parameters', () => {
  const params = toSearchParams(
    {
      dates: 'today',
      radiusKm: 5,
      minFeeMinor: 15000,
      actKinds: ['dj', 'band'],
      skills: ['dj_club'],
    },
    { lat: 53.8, lng: -1.55 },
    '2027-06-11',
  );

  expect(params).toStrictEqual({
    dateFrom: '2027-06-11',
    dateTo: '2027-06-11',
    lat: 53.8,
    lng: -1.55,
    radiusKm: 5,
    minFeeMinor: 15000,
    actKind: ['dj', 'band'],
    skill: ['dj_club'],
  });
});

test('an act kind without skills matches each of its skills', () => {
  const { skills } = toActFilters({
    actKinds: ['musician', 'comedian'],
    skills: ['musician_bass'],
  });

  expect(skills).toEqual([
    'musician_bass',
    'comedian_stand_up',
    'comedian_compere',
    'comedian_improv',
  ]);
});

test.each([
  [5, 25],
  [25, 50],
  [120, 200],
  [200, undefined],
])('a radius of %d km widens to %s', (radiusKm, expected) => {
  expect(getWiderRadiusKm(radiusKm)).toBe(expected);
});

test.each([
  [[], 50_000],
  [[22_000, 50_000], 50_000],
  [[65_000], 100_000],
  [[1_500_000], 5_000_000],
])('the fee slider for fees of %j ends at %d', (feesMinor, expected) => {
  expect(getMaxFeeMinor(feesMinor)).toBe(expected);
});
