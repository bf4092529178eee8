import { defineConfig } from '@playwright/test';

import { PHONE_SIZE } from './dev/browser/pageContract';
import { findChromium } from './dev/launcher/prerequisites';

const isCi = Boolean(process.env.CI);

export default defineConfig<{ hasRenderedTiles: boolean }>({
  testDir: 'e2e',
  globalSetup: './e2e/harness/globalSetup.ts',
  forbidOnly: isCi,
  fullyParallel: true,
  retries: isCi ? 1 : 0,
  workers: isCi ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Kathmandu',
    viewport: PHONE_SIZE,
  },
  projects: [
    { name: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1), hasRenderedTiles: true },
    },
  ],
});
