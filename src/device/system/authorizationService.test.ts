import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createAuthorizationService } from './authorizationService';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://apple.example/authorize?client_id=app&state=s1';
const API_URL = 'https://daymark.example';
const REDIRECT_URI = `${API_URL}/auth/apple/return`;

const iosVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
const authorizationService = createAuthorizationService(API_URL);

it('opens the address and waits for the app’s redirect URI', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await authorizationService.openAuthorizationUrl(AUTHORIZATION_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, REDIRECT_URI, {
    preferUniversalLinks: true,
  });
});

it.each([
  ['code=c%201&state=s1', { code: 'c 1', state: 's1' }],
  ['error=invalid_request&state=s1', { error: 'invalid_request', state: 's1' }],
])('returns the parameters of the redirect %s', async (query, parameters) => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `${REDIRECT_URI}?${query}`,
  });
  expect(await authorizationService.openAuthorizationUrl(AUTHORIZATION_URL)).toEqual({
    status: 'redirected',
    parameters,
  });
});

it.each(['cancel', 'dismiss'])('reports the result %s as cancelled', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await authorizationService.openAuthorizationUrl(AUTHORIZATION_URL)).toEqual({
    status: 'cancelled',
  });
});

it.each([
  ['16.7.10', false],
  ['17.3.1', false],
  ['17.4', true],
  ['26.0', true],
])('on iOS %s, isSupported is %s', (version, expected) => {
  const system = jest.replaceProperty(Platform, 'OS', 'ios');
  iosVersion.mockReturnValue(version);
  expect(createAuthorizationService(API_URL).isSupported).toBe(expected);
  system.restore();
});
