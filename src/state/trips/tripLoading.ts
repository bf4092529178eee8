import type { DayKey } from '@core/trip/trip';
import type { AccountData } from '@data/accountData';
import { ApiError } from '@data/api/apiError';
import { reportError } from '@data/async/reportFailure';
import type { CommandOutcome } from '@data/commands/command';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { getFailureStatus, type LoadStatus } from '../loadStatus';
import { connectTripsView } from './tripsView';
import type { TripsService, TripsState } from './types';

/**
 * True when the server may now hold something that the phone cannot derive, such as places or
 * another phone's newer edit. Starting, pausing and resuming a day cause no download.
 */
function isRefreshNeededAfter({ command, refusal }: CommandOutcome): boolean {
  if (refusal) return true;
  if (command.endpoint === 'PATCH /days/{id}') return (command.body.state ?? 'ended') === 'ended';
  return ['PUT /trips/{id}', 'PATCH /trips/{id}', 'DELETE /days/{id}'].includes(command.endpoint);
}

export function createTripLoading(
  context: ServiceContext,
  store: StoreApi<TripsState>,
): Pick<TripsService, 'refreshTrips' | 'loadTrip' | 'loadDay'> {
  const { adapters, events, getAccount } = context;
  const redrawOpenDay = connectTripsView(context, store);
  let isRefreshNeeded = false;

  async function runLoad(
    load: (account: AccountData) => Promise<void>,
    onStatus?: (status: LoadStatus) => void,
  ): Promise<void> {
    const account = getAccount();
    if (!account) return;
    onStatus?.('loading');
    let status: LoadStatus = 'loaded';
    try {
      redrawOpenDay();
      await load(account);
    } catch (error) {
      status = getFailureStatus(error);
      if (status === 'failed' && !(error instanceof ApiError)) {
        reportError(adapters.crashReporter, error);
      }
    }
    if (account === getAccount()) onStatus?.(status);
  }

  function refreshTrips(): Promise<void> {
    return runLoad(
      ({ tripFetcher }) => tripFetcher.fetchTrips(),
      (listStatus) => store.setState({ listStatus }),
    );
  }

  function loadTrip(tripId: string): Promise<void> {
    return runLoad(
      async ({ tripCache, tripFetcher }) => {
        tripFetcher.requestDetail(tripId);
        await tripCache.loadDetail(tripId);
        await tripFetcher.fetchTrips();
      },
      (status) =>
        store.setState(({ statusByTripId }) => ({
          statusByTripId: { ...statusByTripId, [tripId]: status },
        })),
    );
  }

  function loadDay(dayKey: DayKey): Promise<void> {
    return runLoad(async ({ recordings, tripCache, tripFetcher }) => {
      if (recordings.find(dayKey.id)) return;
      await tripCache.loadDetailedGeometry(dayKey);
      const day = store.getState().daysByTripId[dayKey.tripId]?.find(({ id }) => id === dayKey.id);
      const isCached =
        day && tripCache.getDetailedGeometry(day.id)?.pointCount === day.totals.pointCount;
      if (!isCached) await tripFetcher.fetchDetailedGeometry(dayKey);
    });
  }

  function refreshOnceUploaded(): void {
    const account = getAccount();
    if (!isRefreshNeeded || !account || account.commands.getSendable().length > 0) return;
    if (account.pointUploader.getPendingRecordings().some(({ state }) => state === 'ended')) return;
    isRefreshNeeded = false;
    void refreshTrips();
  }

  events.accountChanged.subscribe((account) =>
    account?.commands.addOutcomeListener((outcome) => {
      isRefreshNeeded ||= isRefreshNeededAfter(outcome);
    }),
  );
  events.dataChanged.subscribe(refreshOnceUploaded);
  events.progressChanged.subscribe(refreshOnceUploaded);
  events.retryRequested.subscribe(() => {
    if (adapters.system.isInForeground()) void refreshTrips();
  });

  return { refreshTrips, loadTrip, loadDay };
}
