import type { Fix } from '@core/position';
import type { Day } from '@core/trip/trip';
import { getTripModeStatus, type TripModeStatus } from '@core/tripMode/tripModeStatus';
import type { Account } from '@data/accountData';
import { reportFailure } from '@data/async/reportFailure';
import { type CommandOutcome, isAcknowledgementOf } from '@data/commands/command';
import { loadPassiveTracks, type PassiveTracks } from '@data/tripMode/passiveTracks';
import { createPassiveUploader, type PassiveUploader } from '@data/tripMode/passiveUploader';
import { createTripChangeCommand } from '@data/trips/tripCommands';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { PermissionsService } from '../permissions/types';
import type { ProService } from '../pro/types';
import type { TrackingService } from '../recording/trackingService';
import type { SyncService } from '../sync/types';
import type { TripsService } from '../trips/types';
import type { TripModeService, TripModeState } from './types';

interface TripModeDependencies {
  permissions: PermissionsService;
  pro: ProService;
  sync: SyncService;
  tracking: TrackingService;
  trips: TripsService;
}

/** The server stores a trip that is not entitled with trip mode off, instead of refusing it. */
async function reportRefusedTripMode(account: Account, outcome: CommandOutcome): Promise<void> {
  const isTripWrite =
    isAcknowledgementOf(outcome, 'PUT /trips/{id}') ||
    isAcknowledgementOf(outcome, 'PATCH /trips/{id}');
  if (!isTripWrite || !outcome.command.body.tripMode || outcome.response.tripMode) return;
  await account.refusals.add(
    `Trip mode is off for “${outcome.response.name}”. After your first trip it needs Daymark Pro.`,
  );
}

export function createTripModeService(
  { adapters, events, getAccount, requireAccount }: ServiceContext,
  { permissions, pro, sync, tracking, trips }: TripModeDependencies,
): TripModeService {
  const store = createStore<TripModeState>(() => ({
    status: 'off',
    pointsByTripId: {},
    serverLinesByTripId: {},
  }));
  let data: { tracks: PassiveTracks; uploader: PassiveUploader } | null = null;

  function findLatestDay(): Day | undefined {
    const { activeTrip, daysByTripId } = trips.store.getState();
    return activeTrip ? daysByTripId[activeTrip.id]?.at(-1) : undefined;
  }

  function computeStatus(): TripModeStatus {
    const [account, { activeTrip }] = [getAccount(), trips.store.getState()];
    if (!account || !activeTrip) return 'off';
    return getTripModeStatus(activeTrip, {
      allowance: pro.store.getState(),
      hasBackgroundPermission: permissions.store.getState().location?.background === 'granted',
      installationId: account.installation.id,
      latestDay: findLatestDay(),
    });
  }

  function publishStatus(): void {
    const status = computeStatus();
    if (status === store.getState().status) return;
    store.setState({ status });
    void tracking.requestTrackingMode('tripMode', status === 'tracking' ? 'passive' : 'off');
  }

  function publishPoints(): void {
    store.setState({ pointsByTripId: data?.tracks.getPointsByTripId() ?? {} });
    sync.refreshStatus();
  }

  function publishServerLines(): void {
    const details = Object.entries(getAccount()?.tripCache.getSnapshot().details ?? {});
    const entries = details.map(([tripId, { passiveLines }]) => [tripId, passiveLines] as const);
    store.setState({ serverLinesByTripId: Object.fromEntries(entries) });
  }

  async function loadAccount(account: Account | null): Promise<void> {
    data?.uploader.loop.stop();
    data = null;
    if (account) {
      account.commands.addOutcomeListener((outcome) => reportRefusedTripMode(account, outcome));
      const tracks = await loadPassiveTracks(adapters.files, account.storage, publishPoints);
      data = { tracks, uploader: createPassiveUploader(account, tracks, adapters.clock) };
    }
    publishPoints();
  }

  function uploadIfDue(): void {
    if (data && data.uploader.countUnsentPoints() > 0) void data.uploader.loop.runIfDue();
  }

  async function handleFix(fix: Fix): Promise<void> {
    const day = findLatestDay();
    if (store.getState().status === 'tracking' && day?.endedAtMs) {
      await data?.tracks.addFix(day.tripId, fix, day.endedAtMs);
    }
    uploadIfDue();
  }

  sync.addPendingCounter(() => data?.uploader.countUnsentPoints() ?? 0);
  for (const source of [permissions, pro, trips]) source.store.subscribe(publishStatus);
  events.accountChanged.subscribe(loadAccount);
  events.fixReceived.subscribe(handleFix);
  events.tripDeleted.subscribe((tripId) => data?.tracks.removeTrack(tripId));
  events.retryRequested.subscribe(() => void data?.uploader.uploadNow());
  events.dataChanged.subscribe(() => {
    publishServerLines();
    uploadIfDue();
  });

  return {
    store,
    async setTripMode(tripId, tripMode) {
      const { commands, installation } = requireAccount();
      const changedAtMs = await installation.createChangeTimeMs();
      await commands.enqueue(createTripChangeCommand(tripId, { tripMode, changedAtMs }));
    },
    loadPoints: (tripId) =>
      reportFailure(adapters.crashReporter, () => data?.tracks.loadTrack(tripId)),
  };
}
