import { parseApiUrl } from '@adapters/apiUrl';

test('a release rejects an HTTP address', () => {
  expect(() => parseApiUrl('http://lineset.example', { isRelease: true })).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, received http://lineset.example',
  );
});

test('a debug build accepts an HTTP address', () => {
  expect(parseApiUrl('http://10.0.0.5:3000', { isRelease: false })).toBe('http://10.0.0.5:3000');
});

test('the error for a missing address names the variable', () => {
  expect(() => parseApiUrl(undefined, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL');
});

test('a trailing slash is dropped', () => {
  expect(parseApiUrl('https://lineset.example/', { isRelease: true })).toBe(
    'https://lineset.example',
  );
});
