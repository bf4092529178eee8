import { randomUUID } from 'node:crypto';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { Client } from 'pg';

import { signInThroughOutbox, type ApiSession } from '../../dev/demo/apiSession';
import { createServerControl, type ServerControl } from '../../dev/simulator/serverControl';
import { BLANK_TILE_URL, routeBlankTiles } from './blankTiles';
import { Phone } from './phone';
import { startTestServer, startTileServer } from './stack';

interface WorkerFixtures {
  /** False replaces every tile with a transparent one, which costs no rendering. */
  hasRenderedTiles: boolean;
  backend: Awaited<ReturnType<typeof startTestServer>>;
  tileUrl: string;
  /** The outbox and the server's clock. */
  server: ServerControl;
  /** Runs SQL on the worker's database and returns the rows. */
  querySql: (sql: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>;
}

interface TestFixtures {
  /** A new account with a display name and no trips, and its API client. */
  account: ApiSession;
  createAccount: (displayName?: string) => Promise<ApiSession>;
  /** The phone that `page` shows. The app is not running until `launchApp`. */
  phone: Phone;
  /** Another phone, with its own storage. */
  createPhone: () => Promise<Phone>;
  /** A signed-out browser, for the server's pages. */
  createBrowserPage: () => Promise<Page>;
  captureScreen: (name: string) => Promise<void>;
  /** Uncaught errors of every page. The test fails unless it is empty at the end. */
  pageErrors: Error[];
}

async function prepareContext(context: BrowserContext, pageErrors: Error[], tileUrl: string) {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
  if (tileUrl === BLANK_TILE_URL) await routeBlankTiles(context);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasRenderedTiles: [false, { option: true, scope: 'worker' }],

  // Tests advance the server's clock, so each worker has its own server and database.
  backend: [
    async ({ tileUrl, hasRenderedTiles }, provide) => {
      const backend = await startTestServer(tileUrl, hasRenderedTiles);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  tileUrl: [
    async ({ hasRenderedTiles }, provide) => {
      if (!hasRenderedTiles) return provide(BLANK_TILE_URL);
      if (process.env.E2E_TILE_URL) return provide(process.env.E2E_TILE_URL);
      const tileServer = await startTileServer();
      await provide(tileServer.url);
      await tileServer.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    ({ backend }, provide) => provide(createServerControl(backend.apiUrl)),
    { scope: 'worker' },
  ],
  querySql: [
    async ({ backend }, provide) => {
      const client = new Client(backend.databaseUrl);
      await client.connect();
      await provide(async (sql, parameters) => (await client.query(sql, parameters)).rows);
      await client.end();
    },
    { scope: 'worker' },
  ],

  baseURL: process.env.E2E_APP_URL,
  pageErrors: async ({ backend }, provide, testInfo) => {
    const pageErrors: Error[] = [];
    backend.outputLines.length = 0;
    await provide(pageErrors);
    if (testInfo.status !== 'passed') {
      await testInfo.attach('server output', { body: backend.outputLines.join('\n') });
    }
    expect(pageErrors).toEqual([]);
  },
  createAccount: ({ backend }, provide) =>
    provide(async (displayName = 'Test Traveller') => {
      const session = await signInThroughOutbox(backend.apiUrl, createEmailAddress(), displayName);
      // Answers the presence question, whose sheet would cover Record. Any later change wins.
      const user = await session.api.send({
        endpoint: 'PATCH /me',
        body: { isVisibleToPals: false, changedAtMs: 1 },
        acknowledgement: { field: 'id' },
      });
      return { ...session, user };
    }),
  account: async ({ createAccount }, provide) => provide(await createAccount()),
  phone: async ({ page, backend, tileUrl, pageErrors }, provide) => {
    await prepareContext(page.context(), pageErrors, tileUrl);
    await provide(new Phone(page, { apiUrl: backend.apiUrl, tileUrl }));
  },
  createBrowserPage: async ({ browser, tileUrl, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareContext(context, pageErrors, tileUrl);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
  createPhone: ({ createBrowserPage, backend, tileUrl }, provide) =>
    provide(async () => new Phone(await createBrowserPage(), { apiUrl: backend.apiUrl, tileUrl })),
  captureScreen: ({ phone }, provide) => provide((name) => phone.captureScreen(name)),
});

export function createEmailAddress() {
  return `traveller-${randomUUID().slice(0, 8)}@daymark.test`;
}

export { expect };
