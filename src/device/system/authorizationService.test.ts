import { openAuthSessionAsync } from 'expo-web-browser';

import { authorizationService } from './authorizationService';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path, { scheme }) => `${scheme}://${path}` }));

const AUTHORIZATION_URL = 'https://apple.example/authorize?client_id=app&state=s1';

it('opens the address and waits for the app’s redirect URI', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await authorizationService.openAuthorizationUrl(AUTHORIZATION_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    AUTHORIZATION_URL,
    'daymark://apple-sign-in',
    {},
  );
});

it.each([
  ['code=c%201&state=s1', { code: 'c 1', state: 's1' }],
  ['error=invalid_request&state=s1', { error: 'invalid_request', state: 's1' }],
])('returns the parameters of the redirect %s', async (query, parameters) => {
  openAuthSessionAsync.mockResolvedValue({
    type: 'success',
    url: `daymark://apple-sign-in?${query}`,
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
