import { splitLinks } from './splitLinks';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  [
    'Https://example.com/wiki/Moda_(Kadıköy), then http://example.org!',
    ['https://example.com/wiki/Moda_(Kadıköy)', 'http://example.org'],
  ],
  ['javascript:alert(1) fuaye://settings https://', []],
])('finds the links in %s', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
});

it('keeps every character of the text', () => {
  const text = 'Bilet: www.example.com, yol: https://example.org/yol…';
  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
