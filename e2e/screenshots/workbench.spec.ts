import { loadDemoData } from '../../dev/demo/loadDemoData';
import { expect, test } from '../harness/fixtures';
import { capturePage } from '../harness/screenshots';

test('the phone frame beside the simulator', async ({ page, phone, account }) => {
  await loadDemoData(account);
  await page.setViewportSize({ width: 1280, height: 940 });
  await phone.launchApp({ account });
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Start day 5' }).click();
  await page.getByRole('button', { name: '300×' }).click();
  await page.getByRole('button', { name: 'Play' }).click();
  await expect(app.getByRole('group', { name: /^Distance [1-9]\.\d km$/ })).toBeVisible();
  await page.getByRole('button', { name: 'Stop' }).click();

  await page.getByRole('button', { name: 'Restart the app' }).click();
  await app.getByRole('button', { name: 'Go to day 5' }).click();
  await capturePage(page, 'workbench');
});
