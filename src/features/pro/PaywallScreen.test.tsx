import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp } from '../../../test/renderApp';
import { offerPro, purchasePro } from '../../../test/support/proPhone';
import { createSignedInPhone } from '../../../test/support/testPhone';

async function renderPaywall() {
  const phone = await createSignedInPhone();
  const offer = offerPro(phone);
  await renderApp(phone, '/pro');
  await screen.findByText('Save 50%');
  return { phone, ...offer };
}

test('the chosen plan is bought at the store’s price', async () => {
  const { billing } = await renderPaywall();
  await runInApp(() => fireEvent.press(screen.getByRole('radio', { name: /Monthly/ })));
  await pressButton('Subscribe for £4.00 a month');
  expect(billing.purchase).toHaveBeenCalledWith('pro_monthly');
  expect(screen.getByText('You have Daymark Pro')).toBeTruthy();
});

test('scrolling puts a titled bar behind the close button', async () => {
  await renderPaywall();
  const scrollEvent = { nativeEvent: { contentOffset: { y: 40 } } };
  await runInApp(() => fireEvent.scroll(screen.getByText('Trip stats'), scrollEvent));
  expect(screen.getByRole('heading', { name: 'Daymark Pro' })).toBeTruthy();
});

test('a cancelled purchase says that nothing was charged', async () => {
  const { billing } = await renderPaywall();
  billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await pressButton(/^Subscribe/);
  expect(screen.getByText('You have not been charged.')).toBeTruthy();
});

test('a store failure is shown', async () => {
  const { billing } = await renderPaywall();
  billing.purchase.mockRejectedValue(new Error('store failure'));
  await pressButton(/^Subscribe/);
  expect(screen.getByText('The store could not finish that')).toBeTruthy();
});

test('an unconfirmed purchase cannot be bought again', async () => {
  const { phone } = await renderPaywall();
  await runInApp(() => phone.setOnline(false));
  await pressButton(/^Subscribe/);
  expect(screen.getByText('Confirming your purchase')).toBeTruthy();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

test('Restore purchases brings Pro back', async () => {
  const { billing, receipt } = await renderPaywall();
  billing.restore.mockResolvedValue({ status: 'restored', receipt });
  await pressButton('Restore purchases');
  expect(screen.getByText('Daymark Pro is restored')).toBeTruthy();
});

test.each([
  ['Terms', 'https://api.test/terms'],
  ['Privacy', 'https://api.test/privacy'],
])('%s opens %s', async (label, expectedUrl) => {
  const { phone } = await renderPaywall();
  await pressButton(label);
  expect(phone.adapters.system.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a store with no offerings says that purchases are unavailable', async () => {
  await renderApp(await createSignedInPhone(), '/pro');
  expect(await screen.findByText('Purchases are unavailable')).toBeTruthy();
});

test('Settings shows the plan and the end of the paid period', async () => {
  const phone = await createSignedInPhone();
  await purchasePro(phone);
  await renderApp(phone, '/settings');
  expect(screen.getByText(/^Monthly plan, paid until \d+ \w+ \d{4}$/)).toBeTruthy();
});
