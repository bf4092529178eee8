import { screen, userEvent } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, typeText } from '../../../test/renderApp';
import { SIGN_IN_CODE } from '../../../test/support/fakeServer';
import { createError } from '../../../test/support/fakeTripRoutes';
import { createTestPhone, TEST_EMAIL } from '../../../test/support/testPhone';

const CODE_LABEL = 'Six-digit code';

async function requestCode(phone = createTestPhone(), email = TEST_EMAIL) {
  await renderApp(phone, '/');
  await pressButton('Continue with e-mail');
  await typeText('E-mail', email);
  await pressButton('Send code');
  return phone;
}

function countCodeRequests(phone) {
  return phone.server.requests.filter(({ path }) => path === '/auth/email/start').length;
}

test('a new account gives its name and units, and reaches Trips', async () => {
  const phone = await requestCode();
  await typeText(CODE_LABEL, SIGN_IN_CODE);
  await typeText('Your name', ' Traveller ');
  await userEvent.press(screen.getByRole('radio', { name: 'Miles' }));
  await pressButton('Continue');

  expect(phone.server.users.get(TEST_EMAIL)).toMatchObject({
    displayName: 'Traveller',
    units: 'mi',
  });
  expect(screen.getByText('No trips yet')).toBeOnTheScreen();
});

test('the units default to those of the locale', async () => {
  const phone = createTestPhone();
  phone.adapters.system.getLocaleUnits = () => 'mi';
  await requestCode(phone);
  await typeText(CODE_LABEL, SIGN_IN_CODE);
  expect(screen.getByRole('radio', { name: 'Miles' })).toBeChecked();
});

test('a blank name is refused beside its field', async () => {
  await requestCode();
  await typeText(CODE_LABEL, SIGN_IN_CODE);
  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your name/);
});

test('a malformed address is refused without a request', async () => {
  const phone = await requestCode(createTestPhone(), 'traveller@');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(countCodeRequests(phone)).toBe(0);
});

test.each([
  [429, 'rate_limited', /Too many tries/],
  [503, 'mail_unavailable', /send the e-mail/],
])('a %i %s response is explained and keeps the address', async (status, code, expectedText) => {
  const phone = createTestPhone();
  phone.server.routes['POST /auth/email/start'] = () => {
    throw createError(status, code);
  };
  await requestCode(phone);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
});

test('a pasted code may contain other characters', async () => {
  const phone = await requestCode();
  await typeText(CODE_LABEL, 'Code: 123 456');
  expect(phone.getSession().status).toBe('needsProfile');
});

test('a wrong code is explained and cleared', async () => {
  await requestCode();
  await typeText(CODE_LABEL, '000000');
  expect(screen.getByRole('alert')).toHaveTextContent(/That code is/);
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('a code entered offline can be submitted again without retyping', async () => {
  const phone = await requestCode();
  await runInApp(() => phone.setOnline(false));
  await typeText(CODE_LABEL, SIGN_IN_CODE);
  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);

  await runInApp(() => phone.setOnline(true));
  await pressButton('Sign in');
  expect(phone.getSession().status).toBe('needsProfile');
});

test('a new code can be requested once every 30 seconds', async () => {
  const phone = await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await runInApp(() => phone.clock.advance(30_000));
  await pressButton('Send a new code');

  expect(countCodeRequests(phone)).toBe(2);
  expect(screen.getByText(/new code in 30 s/)).toBeOnTheScreen();
});

test('Back from the code keeps the address for correction', async () => {
  await requestCode();
  await pressButton('Back');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(TEST_EMAIL);
});
