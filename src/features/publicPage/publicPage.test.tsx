import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp, runInApp, toggleSwitch } from '../../../test/renderApp';
import { addPublicPageRoutes } from '../../../test/support/fakePublicPageRoutes';
import { createRecordingPhone } from '../../../test/support/testPhone';

async function openPublicPage(hidden = {}) {
  const { phone, server, tripId } = await createRecordingPhone();
  const page = addPublicPageRoutes(server, tripId, hidden);
  await renderApp(phone, `/trips/${tripId}`);
  await pressButton('Public page');
  return { phone, page };
}

test('the link can be copied, shared and opened', async () => {
  const { phone, page } = await openPublicPage();

  for (const label of ['Copy link', 'Share link', 'Open page']) await pressButton(label);

  const { sharing, system } = phone.adapters;
  for (const action of [sharing.copyText, sharing.shareText, system.openUrl]) {
    expect(action).toHaveBeenCalledWith(page.url);
  }
});

test('switching zones off asks first', async () => {
  const { page } = await openPublicPage();

  await toggleSwitch('Privacy zones');
  await pressButton('Keep zones');

  expect(page.hasZones).toBe(true);
});

test('a mostly hidden trip offers to switch zones off', async () => {
  const { page } = await openPublicPage({ isMostlyHidden: true });

  await pressButton('Switch off');
  await pressButton('Show everything');

  expect(page.hasZones).toBe(false);
});

test('a reset made offline says that the old link still works, and stops offering it', async () => {
  const { phone } = await openPublicPage();
  await runInApp(() => phone.setOnline(false));

  await pressButton('Reset link');
  await pressButton('Reset');

  expect(screen.getByText('The old link still works until you have signal.')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
});
