import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';

import { copyMapWorker, EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/launcher/metro';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../../dev/launcher/paths';

const EXPORT_DIRECTORY = path.join(BUILD_DIRECTORY, 'browser');

/** Serves a production export of `dev/browser`, which `E2E_REUSE_EXPORT` keeps if it exists. */
export async function serveBrowserApp() {
  if (!process.env.E2E_REUSE_EXPORT || !existsSync(EXPORT_DIRECTORY)) exportBrowserApp();
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => void server.close() };
}

function exportBrowserApp() {
  copyMapWorker();
  const options = ['--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  execFileSync(process.execPath, [EXPO_CLI, 'export', ...options, 'dev/browser'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
