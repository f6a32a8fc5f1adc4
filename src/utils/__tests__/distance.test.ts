import { formatDistance, getDistanceKm } from '../distance';

test.each([
  ['London to Paris', { lat: 51.51, lng: -0.13 }, { lat: 48.86, lng: 2.35 }, 343],
  ['a degree across the antimeridian', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['one point', { lat: 53.8, lng: -1.55 }, { lat: 53.8, lng: -1.55 }, 0],
])('measures %s along the great circle', (_, from, to, expectedKm) => {
  expect(Math.round(getDistanceKm(from, to))).toBe(expectedKm);
});

test.each([
  [14.6, 'km', '15 km'],
  [0.2, 'km', '< 1 km'],
  [25, 'miles', '16 miles'],
  [1.6, 'miles', '1 mile'],
  [0, 'miles', '< 1 mile'],
] as const)(
  'formats %d km in %s as "%s", with non-breaking spaces',
  (distanceKm, unit, expected) => {
    expect(formatDistance(distanceKm, unit)).toBe(expected.replaceAll(' ', '\u00a0'));
  },
);
