import { resolveApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

it("replaces localhost with the bundler's host", () => {
  expect(resolveApiUrl('http://localhost:3000')).toBe('http://192.168.1.20:3000');
});

it('keeps another host and its path, without the trailing slash', () => {
  expect(resolveApiUrl('https://example.com/fleet/')).toBe('https://example.com/fleet');
});

it('names the variable when the URL is missing', () => {
  expect(() => resolveApiUrl(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
