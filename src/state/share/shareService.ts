import { createSerialExecutor } from '@core/serialExecutor';
import { hasElapsed } from '@data/async/deadline';
import {
  createRevocationCommand,
  createShareCommand,
  mergeShares,
  type Share,
} from '@data/share/share';
import { loadShareCache, type ShareCache } from '@data/share/shareCache';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { SessionService } from '../session/types';
import type { SyncService } from '../sync/types';
import type { TripsService } from '../trips/types';
import type { ShareService, ShareState } from './types';

/** Just under the slow upload interval, so that each of those uploads is followed by a refresh. */
const REFRESH_INTERVAL_MS = 50_000;

export function createShareService(
  context: ServiceContext,
  { session, sync, trips }: { session: SessionService; sync: SyncService; trips: TripsService },
): ShareService {
  const { adapters, events, getAccount, requireAccount } = context;
  const store = createStore<ShareState>(() => ({ sharesByTripId: {} }));
  const runSerially = createSerialExecutor();
  let cache: ShareCache | null = null;
  let refreshedAtMs = 0;
  let acknowledgedSequence: number | undefined;
  let areUploadsFast = false;

  const findShare = (tripId: string): Share | undefined => store.getState().sharesByTripId[tripId];

  function updateUploadInterval(): void {
    const { activeTrip } = trips.store.getState();
    const isShared = activeTrip !== null && findShare(activeTrip.id)?.status === 'active';
    if (isShared === areUploadsFast) return;
    areUploadsFast = isShared;
    sync.requestFastUploads('share', isShared);
  }

  function publishShares(): void {
    const commands = getAccount()?.commands.getPending() ?? [];
    const sharesByTripId = cache ? mergeShares(cache.getAll(), commands) : {};
    if (JSON.stringify(sharesByTripId) === JSON.stringify(store.getState().sharesByTripId)) return;
    store.setState({ sharesByTripId });
    updateUploadInterval();
  }

  async function refreshShares(): Promise<void> {
    refreshedAtMs = adapters.clock.getNowMs();
    await cache?.fetchShares().catch(() => undefined);
  }

  /** Finds a link made on another phone. The radio is already on after an upload of points. */
  function refreshAfterUpload(): void {
    const account = getAccount();
    const dayId = account?.recorder.getOpen()?.recording.id;
    const sequence = dayId ? account?.recordings.find(dayId)?.acknowledgedSequence : undefined;
    if (sequence === acknowledgedSequence) return;
    acknowledgedSequence = sequence;
    if (sequence && hasElapsed(adapters.clock, refreshedAtMs, REFRESH_INTERVAL_MS)) {
      void refreshShares();
    }
  }

  async function enqueueShare(tripId: string, id: string, anonymous: boolean): Promise<void> {
    const { commands, installation } = requireAccount();
    const changedAtMs = await installation.createChangeTimeMs();
    await commands.enqueue(createShareCommand(tripId, { id, anonymous, changedAtMs }));
  }

  events.accountChanged.subscribe(async (account) => {
    cache = null;
    publishShares();
    cache = account && (await loadShareCache(account, publishShares));
    publishShares();
  });
  events.dataChanged.subscribe(publishShares);
  events.progressChanged.subscribe(refreshAfterUpload);
  events.retryRequested.subscribe(() => void refreshShares());
  events.tripDeleted.subscribe((tripId) => cache?.removeTrip(tripId));
  trips.store.subscribe(updateUploadInterval);

  return {
    store,
    refreshShares,
    startShare: (tripId) =>
      runSerially(async () => {
        if (findShare(tripId)) return;
        const anonymous = session.store.getState().user?.anonymousDefault ?? false;
        await enqueueShare(tripId, adapters.system.createUuid(), anonymous);
      }),
    setAnonymous: (tripId, anonymous) =>
      runSerially(async () => {
        const share = findShare(tripId);
        if (share) await enqueueShare(tripId, share.id, anonymous);
      }),
    revokeShare: (tripId) =>
      runSerially(async () => {
        const share = findShare(tripId);
        if (share) await requireAccount().commands.enqueue(createRevocationCommand(share));
      }),
  };
}
