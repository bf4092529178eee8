import type { AccountData } from '@data/accountData';
import { type DayGeometry, EMPTY_GEOMETRY } from '@data/recording/recording';
import { type LocalDay, mergeTrips } from '@data/trips/mergeTrips';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { TripsState } from './types';

/** Each publication redraws the trip's maps, so the open day's figures are not published per fix. */
const OPEN_DAY_INTERVAL_MS = 15_000;

export const EMPTY_TRIPS_STATE: TripsState = {
  trips: [],
  activeTrip: null,
  daysByTripId: {},
  listStatus: 'idle',
  statusByTripId: {},
};

/** Keeps the merged trips in `store` current. Returns a function that also redraws the open day. */
export function connectTripsView(context: ServiceContext, store: StoreApi<TripsState>): () => void {
  const { adapters, events, getAccount } = context;
  let drawnDay: { id: string; geometry: DayGeometry } | null = null;
  let publishedPointCount: number | undefined;
  let isPublicationScheduled = false;

  function getLocalDays({ recorder, recordings }: AccountData): LocalDay[] {
    const open = recorder.getOpen();
    return recordings.getAll().map((recording) => {
      if (recording.id !== open?.recording.id) {
        return { ...recording, geometry: recordings.getGeometry(recording.id) };
      }
      const geometry = drawnDay?.id === recording.id ? drawnDay.geometry : EMPTY_GEOMETRY;
      return { ...recording, totals: open.track.getTotals(), geometry };
    });
  }

  function publishTrips(): void {
    const account = getAccount();
    if (!account) return;
    const { trips, daysByTripId } = mergeTrips({
      snapshot: account.tripCache.getSnapshot(),
      pendingCommands: account.commands.getPending(),
      localDays: getLocalDays(account),
      getDetailedGeometry: account.tripCache.getDetailedGeometry,
    });
    const open = account.recorder.getOpen();
    const activeTrip =
      trips.find(({ id }) => id === open?.recording.tripId) ??
      trips.find(({ state }) => state === 'active') ??
      null;
    publishedPointCount = open?.track.getTotals().pointCount;
    store.setState({ trips, activeTrip, daysByTripId });
  }

  function redrawOpenDay(): void {
    const open = getAccount()?.recorder.getOpen();
    if (!open) return;
    const geometry = open.track.buildGeometry();
    if (geometry === drawnDay?.geometry) return;
    drawnDay = { id: open.recording.id, geometry };
    publishTrips();
  }

  function schedulePublication(): void {
    const pointCount = getAccount()?.recorder.getOpen()?.track.getTotals().pointCount;
    if (pointCount === publishedPointCount) return;
    if (isPublicationScheduled || !adapters.system.isInForeground()) return;
    isPublicationScheduled = true;
    adapters.clock.scheduleTimeout(() => {
      isPublicationScheduled = false;
      publishTrips();
    }, OPEN_DAY_INTERVAL_MS);
  }

  context.store.subscribe((state, previousState) => {
    if (state.account !== previousState.account) store.setState(EMPTY_TRIPS_STATE);
  });
  events.dataChanged.subscribe(publishTrips);
  events.progressChanged.subscribe(schedulePublication);
  events.foregroundEntered.subscribe(publishTrips);
  events.dayChanged.subscribe(() => {
    if (adapters.system.isInForeground()) redrawOpenDay();
  });
  return redrawOpenDay;
}
