import { createSerialExecutor } from '@core/serialExecutor';
import type { TripStats } from '@core/tripStats/tripStats';
import { fetchTripStats, readCachedTripStats } from '@data/tripStats/tripStatsCache';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { getFailureStatus, type LoadStatus } from '../loadStatus';

export interface TripStatsEntry {
  stats: TripStats | null;
  status: LoadStatus;
}

export interface TripStatsService {
  /** A trip's entry is absent until `loadStats`. */
  store: StoreApi<Record<string, TripStatsEntry>>;
  /** Publishes the cached stats, then the server's. Never rejects; see the entry's `status`. */
  loadStats(tripId: string): Promise<void>;
}

export function createTripStatsService({ events, getAccount }: ServiceContext): TripStatsService {
  const store = createStore<Record<string, TripStatsEntry>>(() => ({}));
  const runSerially = createSerialExecutor();

  async function loadStats(tripId: string): Promise<void> {
    const account = getAccount();
    if (!account) return;
    let stats = store.getState()[tripId]?.stats ?? null;
    const publishEntry = (status: LoadStatus): void => {
      if (getAccount() === account) store.setState({ [tripId]: { stats, status } });
    };
    try {
      stats ??= await readCachedTripStats(account, tripId);
      publishEntry('loading');
      // One at a time, so that an older response never replaces a newer one.
      stats = await runSerially(() => fetchTripStats(account, tripId));
      publishEntry('loaded');
    } catch (error) {
      stats = store.getState()[tripId]?.stats ?? stats;
      publishEntry(getFailureStatus(error));
    }
  }

  events.accountChanged.subscribe(() => store.setState({}, true));

  return { store, loadStats };
}
