import { splitLinks } from '../links';

test.each([
  ['Set list: https://example.com/set?a=1.', 'https://example.com/set?a=1'],
  ['(www.example.com/demo)', 'https://www.example.com/demo'],
  ['Https://example.com/Demo', 'https://example.com/Demo'],
])('finds the link in %p', (text, expectedUrl) => {
  expect(splitLinks(text).flatMap((segment) => segment.url ?? [])).toEqual([expectedUrl]);
});

test.each(['Awww.Thanks', 'javascript:alert(1)', 'https://'])('finds no link in %p', (text) => {
  expect(splitLinks(text)).toEqual([{ text }]);
});

test('keeps the text around a link', () => {
  const texts = splitLinks('See www.example.com, thanks').map((segment) => segment.text);

  expect(texts).toEqual(['See ', 'www.example.com', ', thanks']);
});
