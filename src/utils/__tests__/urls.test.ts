import { isWebUrl, normalizeUrl } from '../urls';

test.each([
  [' soundcloud.com/jude ', 'https://soundcloud.com/jude'],
  ['Https://youtu.be/AbC', 'https://youtu.be/AbC'],
  ['http://example.com', 'http://example.com'],
])('normalizes "%s" to %s', (text, expected) => {
  expect(normalizeUrl(text)).toBe(expected);
});

test.each([
  'my showreel',
  'javascript:alert(1)',
  'ftp://example.com',
  'jude@example.com',
  'youtube',
])('rejects "%s"', (text) => {
  expect(isWebUrl(normalizeUrl(text))).toBe(false);
});
