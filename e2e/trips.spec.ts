import { loadDemoData } from '../dev/demo/loadDemoData';
import {
  createTrip,
  getDayRow,
  getFigure,
  openTab,
  openTrip,
  pressButton,
  signInByEmail,
} from './harness/actions';
import { createEmailAddress, expect, test } from './harness/fixtures';

test('acceptance 1: a new account starts its first trip, which is listed with 0 km', async ({
  page,
  phone,
  server,
  querySql,
}) => {
  const email = createEmailAddress();
  await phone.launchApp();
  await signInByEmail(page, server, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Test Traveller');
  await pressButton(page, 'Continue');
  await expect(page.getByText('No trips yet')).toBeVisible();

  await createTrip(page, 'Camino 2025');
  await openTab(page, 'Trips');

  await expect(page.getByRole('button', { name: 'Camino 2025' })).toBeVisible();
  await expect(getFigure(page, 'Distance 0.0 km')).toBeVisible();
  const sql = 'SELECT name FROM trips JOIN users ON users.id = owner_id WHERE email = $1';
  await expect.poll(() => querySql(sql, [email])).toEqual([{ name: 'Camino 2025' }]);
});

test('loading the demo data twice leaves one copy of each trip and day', async ({
  page,
  phone,
  account,
}) => {
  await loadDemoData(account);
  await loadDemoData(account);
  await phone.launchApp({ account });

  await expect(page.getByRole('button', { name: 'Camino Inglés' })).toHaveCount(1);
  await openTrip(page, 'Langtang Valley');
  await expect(getDayRow(page, 4)).toContainText('Langtang to Kyanjin Gompa');
  await expect(getDayRow(page, 5)).toHaveCount(0);
});
