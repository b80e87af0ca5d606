import { parseApiUrl } from '../../src/platform/apiUrl';

it('accepts an HTTPS address', () => {
  expect(parseApiUrl('https://api.lovage.example')).toBe(
    'https://api.lovage.example',
  );
});

it.each([
  'http://api.lovage.example',
  'api.lovage.example',
  'https://',
  undefined,
])('refuses %s', apiUrl => {
  expect(() => parseApiUrl(apiUrl)).toThrow('API_URL must be an https:// URL');
});
