import type { Adapters } from '@adapters/adapters';

import type { Account } from '../accountData';
import { type ClosurePhotos, createClosurePhotos } from './closurePhotos';
import { createRouteFetcher, type RouteFetcher } from './routeFetcher';
import { loadRouteQueue, type RouteQueue } from './routeQueue';
import { loadRouteRepository, type RouteRepository } from './routeRepository';
import { createRouteWriteSender } from './routeWriteSender';

/** One account's routes and closures. */
export interface RouteData {
  fetcher: RouteFetcher;
  photos: ClosurePhotos;
  queue: RouteQueue;
  repository: RouteRepository;
}

/** Reads the stored data. It sends nothing until the queue's loop runs. */
export async function loadRouteData(
  adapters: Adapters,
  account: Account,
  onChange: () => void,
): Promise<RouteData> {
  const { clock, files } = adapters;
  const { api, storage } = account;
  const photos = createClosurePhotos(adapters, account);
  const repository = await loadRouteRepository(files, storage, onChange);
  const queue: RouteQueue = await loadRouteQueue({
    clock,
    storage,
    sendWrite: createRouteWriteSender({
      adapters,
      account,
      photos,
      repository,
      getPendingWrites: () => queue.getPending(),
      // A failure must not repeat the upload. The route's next load fetches the closures.
      onRouteUploaded: (routeId) => fetcher.fetchClosures(routeId).catch(() => undefined),
    }),
    async onSent(write) {
      if (write.kind !== 'closureReport') return;
      await files.deletePath(photos.getReportPath(write.closure.id));
    },
    onChange,
  });
  const fetcher: RouteFetcher = createRouteFetcher({ api, photos, queue, repository });
  return { fetcher, photos, queue, repository };
}
