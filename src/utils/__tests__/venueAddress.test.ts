import { Platform } from 'react-native';

import { buildDirectionsUrl, formatVenueAddress } from '../venueAddress';

test.each([
  ['3 Pool Road', '3 Pool Road, Otley'],
  ['3 Pool Road, otley LS21 1DY', '3 Pool Road, otley LS21 1DY'],
  ['3 Pool Road, Otley, West Yorkshire', '3 Pool Road, Otley, West Yorkshire'],
  ['Otley Road', 'Otley Road, Otley'],
  ['Oak Barn, Otley Road', 'Oak Barn, Otley Road, Otley'],
  [undefined, 'Otley'],
])('formats the address %p in Otley as %p', (address, expected) => {
  expect(formatVenueAddress({ address, town: 'Otley' })).toBe(expected);
});

test("links to the platform's maps app with the address encoded", () => {
  const prefix = Platform.select({ ios: 'https://maps.apple.com/?daddr=', android: 'geo:0,0?q=' });

  expect(buildDirectionsUrl({ address: 'Rose & Crown', town: 'Otley' })).toBe(
    `${prefix}Rose%20%26%20Crown%2C%20Otley`,
  );
});
