import { writeGpx } from '@core/gpx/writeGpx';

import { loadDemoData } from '../dev/demo/loadDemoData';
import { pressButton } from './harness/actions';
import { expect, test } from './harness/fixtures';
import { createSteadyAscent } from './harness/tracks';

test.use({ viewport: { width: 1280, height: 720 } });

test('the code shown beside the phone signs in', async ({ page, phone, account }) => {
  const app = page.frameLocator('iframe');
  const shownCode = page.getByLabel('Newest sign-in code');
  await phone.launchApp();
  await expect(shownCode).toHaveText(/\d{6}/);
  const usedCode = await shownCode.innerText();

  await app.getByRole('button', { name: 'Continue with e-mail' }).click();
  await app.getByRole('textbox', { name: 'E-mail' }).fill(account.email);
  await app.getByRole('button', { name: 'Send code' }).click();
  await expect(shownCode).not.toHaveText(usedCode);
  await app.getByRole('textbox', { name: 'Six-digit code' }).fill(await shownCode.innerText());

  await expect(app.getByText('No trips yet')).toBeVisible();
});

test('a GPX file played from the panel is recorded', async ({ page, phone, account }) => {
  const app = page.frameLocator('iframe');
  const points = createSteadyAscent(1000, 30).samples.map((sample) => ({
    ...sample,
    segmentIndex: 0,
    timeMs: Date.UTC(2025, 4, 1) + sample.elapsedMs,
  }));
  const buffer = Buffer.from(writeGpx('Short walk', [{ name: 'Short walk', points }]));
  await loadDemoData(account);
  await phone.launchApp({ account });

  await phone.chooseFiles(() => pressButton(page, 'GPX file…'), {
    name: 'walk.gpx',
    mimeType: 'application/gpx+xml',
    buffer,
  });
  await expect(page.getByText('Short walk')).toBeVisible();
  await app.getByRole('button', { name: 'Start day 5' }).click();
  await app.getByRole('button', { name: 'End day' }).waitFor();
  await pressButton(page, '300×');
  await pressButton(page, 'Play');

  await expect(app.getByRole('group', { name: 'Distance 1.0 km' })).toBeVisible();
});
