import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import type { TripStatsEntry } from '@state/tripStats/tripStatsService';
import { useEffect } from 'react';
import { useStore } from 'zustand';

const INITIAL_ENTRY: TripStatsEntry = { stats: null, status: 'loading' };

/** Loads again when a day is added or removed, when uploads complete and when signal returns. */
export function useTripStats({ id, dayCount }: Trip): TripStatsEntry {
  const { events, sync, tripStats } = useServices();
  const isUploaded = useStore(sync.store, (state) => state.status === 'saved');
  useEffect(() => {
    const loadStats = (): void => void tripStats.loadStats(id);
    loadStats();
    return events.retryRequested.subscribe(loadStats);
  }, [events, tripStats, id, dayCount, isUploaded]);
  return useStore(tripStats.store, (state) => state[id] ?? INITIAL_ENTRY);
}
