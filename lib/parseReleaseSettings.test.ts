import { parseReleaseSettings } from './parseReleaseSettings';

it('removes a trailing slash from the API address', () => {
  const settings = parseReleaseSettings({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' });

  expect(settings.apiBaseUrl).toBe('https://api.example.com');
});

it.each([undefined, 'http://api.example.com'])('refuses the API address %s', (url) => {
  expect(() => parseReleaseSettings({ EXPO_PUBLIC_API_URL: url })).toThrow('EXPO_PUBLIC_API_URL');
});
