import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { SetupError } from './setupError';

export function findFreePort(): Promise<number> {
  return bindAndRelease(0);
}

export async function checkPortIsFree(settingName: string, port: number): Promise<void> {
  await bindAndRelease(port).catch(() => {
    throw new SetupError(`Port ${port} is in use: stop what uses it, or set ${settingName}.`);
  });
}

async function bindAndRelease(port: number): Promise<number> {
  const server = createServer().listen(port);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
