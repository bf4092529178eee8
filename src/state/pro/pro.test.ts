import { DAY_MS } from '@core/durations';

import { createReceipt } from '../../../test/support/fakeProRoutes';
import { createError } from '../../../test/support/fakeTripRoutes';
import { purchasePro } from '../../../test/support/proPhone';
import { createSignedInPhone, type TestPhone } from '../../../test/support/testPhone';

const VERIFY = 'POST /entitlements/verify';
const getPro = (phone: TestPhone) => phone.services.pro.store.getState();

function refuseReceipts(phone: TestPhone, status: number, code: string) {
  phone.server.routes[VERIFY] = () => {
    throw createError(status, code);
  };
}

test('a purchase makes the session’s user Pro', async () => {
  const phone = await createSignedInPhone();
  expect(await purchasePro(phone)).toBe('activated');
  expect(phone.getSession().user?.isPro).toBe(true);
  expect(getPro(phone)).toMatchObject({ status: 'active', plan: 'monthly' });
});

test('a receipt that could not be sent is verified after a restart', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  expect(await purchasePro(phone)).toBe('pending');
  await phone.restart();
  await phone.setOnline(true);
  expect(getPro(phone)).toMatchObject({ status: 'active', hasPendingPurchase: false });
});

test('an unsent receipt survives sign-out, and no other account receives it', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await purchasePro(phone);
  await phone.services.session.signOut();
  await phone.setOnline(true);
  await phone.signIn('other@example.com');
  expect(getPro(phone).status).toBe('free');
  await phone.services.session.signOut();
  await phone.signIn();
  expect(getPro(phone).status).toBe('active');
});

test.each([
  [409, 'payment_pending'],
  [503, 'store_unavailable'],
])('%s %s is retried', async (status, code) => {
  const phone = await createSignedInPhone();
  const verifyReceipt = phone.server.routes[VERIFY];
  refuseReceipts(phone, status, code);
  expect(await purchasePro(phone)).toBe('pending');
  phone.server.routes[VERIFY] = verifyReceipt;
  await phone.clock.advance(2000);
  expect(getPro(phone).status).toBe('active');
});

test.each([
  [409, 'purchase_in_use', 'inUse'],
  [422, 'invalid_receipt', 'invalid'],
])('%s %s drops the receipt', async (status, code, expectedOutcome) => {
  const phone = await createSignedInPhone();
  refuseReceipts(phone, status, code);
  expect(await purchasePro(phone)).toBe(expectedOutcome);
  expect(getPro(phone)).toMatchObject({ status: 'free', hasPendingPurchase: false });
});

test('the user is told about a refusal that arrives after the paywall’s attempt', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  await purchasePro(phone);
  refuseReceipts(phone, 409, 'purchase_in_use');
  await phone.setOnline(true);
  expect(phone.getSync().refusals[0].message).toContain('another Daymark account');
});

test('Pro ends on time while offline, and the lapse is confirmed once online', async () => {
  const phone = await createSignedInPhone();
  await purchasePro(phone, 2 * DAY_MS);
  await phone.setOnline(false);
  await phone.clock.advance(2 * DAY_MS);
  expect(getPro(phone).status).toBe('renewalDue');
  await phone.setOnline(true);
  expect(getPro(phone).status).toBe('lapsed');
});

test('the store’s renewal reaches the server without the user', async () => {
  const phone = await createSignedInPhone();
  await purchasePro(phone, 60_000);
  const proExpiresAtMs = phone.clock.getNowMs() + 30 * DAY_MS;
  const receipt = createReceipt(proExpiresAtMs);
  jest.mocked(phone.adapters.billing.restore).mockResolvedValue({ status: 'restored', receipt });
  await phone.clock.advance(60_000);
  expect(getPro(phone)).toMatchObject({ status: 'active', proExpiresAtMs });
});

test('the store is not asked for an account that never had Pro', async () => {
  const phone = await createSignedInPhone();
  await phone.setForeground(true);
  expect(phone.adapters.billing.restore).not.toHaveBeenCalled();
});

test('the first trip created offline takes the free allowance', async () => {
  const phone = await createSignedInPhone();
  await phone.setOnline(false);
  const tripId = await phone.createTrip('First');
  await phone.createTrip('Second');
  expect(getPro(phone).freeTripId).toBe(tripId);
});
