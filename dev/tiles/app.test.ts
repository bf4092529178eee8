import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { createTileApp } from './app';
import { DiskCache } from './diskCache';

let cacheDirectory;
let renderTile;
let server;

async function requestPath(urlPath) {
  const request = get({
    host: '127.0.0.1',
    port: server.address().port,
    path: urlPath,
    agent: false,
  });
  const [response] = await once(request, 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

beforeEach(async () => {
  cacheDirectory = await mkdtemp(path.join(tmpdir(), 'daymark-tiles-'));
  renderTile = jest.fn(async ({ z, x, y }, style, format) =>
    Buffer.from([style, z, x, y, format].join()),
  );
  server = createTileApp(renderTile, new DiskCache(cacheDirectory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterEach(async () => {
  await once(server.close(), 'close');
  await rm(cacheDirectory, { recursive: true });
});

test('serves the requested tile to any origin', async () => {
  expect(await requestPath('/topo-dark/3/7/2.jpg')).toMatchObject({
    status: 200,
    headers: { 'content-type': 'image/jpeg', 'access-control-allow-origin': '*' },
    body: 'topo-dark,3,7,2,jpg',
  });
});

test('renders a tile once for concurrent and later requests', async () => {
  await Promise.all([requestPath('/topo/1/0/0.png'), requestPath('/topo/1/0/0.png')]);
  await requestPath('/topo/1/0/0.png');

  expect(renderTile).toHaveBeenCalledTimes(1);
});

test('does not cache a failed render', async () => {
  renderTile.mockRejectedValueOnce(new Error('render failed'));

  expect((await requestPath('/topo/1/0/0.png')).status).toBe(500);
  expect((await requestPath('/topo/1/0/0.png')).status).toBe(200);
});

test.each([
  '/satellite/1/0/0.png',
  '/topo/18/0/0.png',
  '/topo/1/2/0.png',
  '/topo/1/0/-1.png',
  '/topo/1/0/0.gif',
])('responds 404 to %s', async (urlPath) => {
  expect((await requestPath(urlPath)).status).toBe(404);
});
