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

test('the first day of an active trip is on its first screen', async ({ page, phone, account }) => {
  await loadDemoData(account);
  await phone.launchApp({ account });

  await openTrip(page, 'Langtang Valley');

  await expect(getFigure(getDayRow(page, 1), /^Distance/)).toBeInViewport({ ratio: 1 });
});

test.describe('with motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('dragging a sheet down closes it and frees the screen', async ({ page, phone, account }) => {
    await phone.launchApp({ account });
    await createTrip(page, 'Camino 2025');
    await openTrip(page, 'Camino 2025');
    await pressButton(page, 'Trip options');

    await page.getByRole('dialog').getByRole('heading').hover();
    await page.mouse.down();
    await page.mouse.move(200, page.viewportSize()!.height - 100, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByRole('dialog')).toBeHidden();
    await pressButton(page, 'Back');
    await expect(page.getByRole('heading', { name: 'Trips' })).toBeVisible();
  });
});
