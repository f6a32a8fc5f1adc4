import { formatAddress } from '../formatAddress';

test.each([
  ['Pool Road', 'Pool Road, Otley'],
  ['Otley Road', 'Otley Road, Otley'],
  ['Pool Road, otley LS21 1EG', 'Pool Road, otley LS21 1EG'],
])('%j names its town once', (address, expected) => {
  expect(formatAddress(address, 'Otley')).toBe(expected);
});
