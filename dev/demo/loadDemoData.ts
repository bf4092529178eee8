import type { ApiSession } from './apiSession';
import { loadFinishedTrips } from './finishedTrips';
import { loadLangtangRoute } from './followedRoute';
import { loadLangtangPhotos } from './langtangPhotos';
import { loadLangtangTrip } from './langtangTrip';
import { loadPassiveLine } from './passiveLine';

/** One loader for each kind of data, in dependency order. Each leaves existing data unchanged. */
const LOADERS: ((session: ApiSession) => Promise<void>)[] = [
  loadFinishedTrips,
  loadPassiveLine,
  loadLangtangTrip,
  loadLangtangPhotos,
  loadLangtangRoute,
];

/** Fills the account through the API. */
export async function loadDemoData(session: ApiSession): Promise<void> {
  for (const load of LOADERS) await load(session);
}
