import { getFirstName, getInitials, splitLines } from '../text';

test.each([
  ['Jude Okafor', 'JO'],
  ['  ana  de la Cruz ', 'AC'],
  ['Éowyn', 'É'],
  ['🎷 Sam', '🎷S'],
])('the initials of "%s" are %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  ['Rosa Hale', 'Rosa'],
  ['The Night Owls', 'The Night Owls'],
  ['DJ Kestrel', 'DJ Kestrel'],
])('addresses "%s" as %s', (displayName, expected) => {
  expect(getFirstName(displayName)).toBe(expected);
});

test('splits text into items without bullets or blank lines', () => {
  expect(splitLines('- Own kit\r\n\n • In-ears ')).toEqual(['Own kit', 'In-ears']);
});
