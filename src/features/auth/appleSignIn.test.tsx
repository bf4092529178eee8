import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../test/renderApp';
import { SIGN_IN_CODE } from '../../../test/support/fakeServer';
import { createTestPhone, TEST_EMAIL } from '../../../test/support/testPhone';

const APPLE_BUTTON = 'Continue with Apple';
const AUTHORIZATION = {
  authorizationUrl: 'https://apple.test',
  state: 'state',
  verifier: 'secret',
};

async function openSignIn({ hasApple = true, isSupported = true } = {}) {
  const phone = createTestPhone();
  phone.adapters.authorization.isSupported = isSupported;
  const { routes } = phone.server;
  routes['GET /auth/methods'] = () => ({ hasApple });
  routes['POST /auth/apple/start'] = () => AUTHORIZATION;
  routes['POST /auth/apple'] = (input) =>
    routes['POST /auth/email/verify']({
      ...input,
      body: { email: TEST_EMAIL, code: SIGN_IN_CODE },
    });
  await renderApp(phone, '/');
  return phone;
}

async function completeAuthorization(result) {
  const phone = await openSignIn();
  phone.adapters.authorization.openAuthorizationUrl.mockResolvedValue(result);
  await screen.findByRole('button', { name: APPLE_BUTTON });
  await pressButton(APPLE_BUTTON);
  return phone.server.requests.filter(({ path }) => path === '/auth/apple').map(({ body }) => body);
}

const createRedirect = (parameters) => ({ status: 'redirected', parameters });

test('the code is sent with the verifier, and a new account is asked for its name', async () => {
  const bodies = await completeAuthorization(createRedirect({ state: 'state', code: 'code' }));
  expect(bodies).toEqual([{ code: 'code', verifier: 'secret' }]);
  expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
});

test.each([
  ['closing the browser', { status: 'cancelled' }],
  ['cancelling at Apple', createRedirect({ state: 'state', error: 'user_cancelled_authorize' })],
])('%s returns to sign-in with no error', async (_, result) => {
  expect(await completeAuthorization(result)).toEqual([]);
  expect(await screen.findByRole('button', { name: APPLE_BUTTON, busy: false })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['another state', { state: 'other', code: 'code' }],
  ['an error', { state: 'state', error: 'invalid_request' }],
])('a redirect with %s is refused', async (_, parameters) => {
  expect(await completeAuthorization(createRedirect(parameters))).toEqual([]);
  expect(await screen.findByRole('alert')).toHaveTextContent(/Apple did not work/);
});

test.each([
  ['the server has no Apple sign-in', { hasApple: false }],
  ['the phone cannot verify the redirect', { isSupported: false }],
])('the button is hidden when %s', async (_, options) => {
  await openSignIn(options);
  await expect(screen.findByRole('button', { name: APPLE_BUTTON })).rejects.toThrow();
});

test.each([
  ['Terms', 'https://api.test/terms'],
  ['Privacy policy', 'https://api.test/privacy'],
])('the %s link opens its page', async (name, expectedUrl) => {
  const phone = await openSignIn();
  await userEvent.press(screen.getByRole('link', { name }));
  expect(phone.adapters.system.openUrl).toHaveBeenCalledWith(expectedUrl);
});
