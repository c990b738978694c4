import { isHttpsUrl } from './https-url';

test.each(['https://example.invalid', 'https://example.invalid:8443/a/b?c=d@e#f'])(
  'accepts %s',
  (url) => {
    expect(isHttpsUrl(url)).toBe(true);
  },
);

test.each([
  'http://example.invalid',
  'https://user@example.invalid',
  'https://example.invalid\\@other.invalid',
  ' https://example.invalid',
  'https://',
  'intent://example.invalid',
  'javascript:void(0)',
  'tel:190',
  'chegadinho://settings',
])('rejects %s', (url) => {
  expect(isHttpsUrl(url)).toBe(false);
});
