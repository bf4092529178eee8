import type { AccountData } from '@data/accountData';
import { countPendingPoints } from '@data/recording/recording';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '../context';
import type { SyncService, SyncState } from './types';

/** More points than a day records between two uploads. */
const BACKLOG_POINT_COUNT = 200;

const SIGNED_OUT_STATE: SyncState = {
  status: 'saved',
  isOnline: true,
  pendingCommandCount: 0,
  pendingPointCount: 0,
  refusedPointCount: 0,
  refusedTripCount: 0,
  pendingOtherCount: 0,
  heldPhotoCount: 0,
  refusals: [],
};

function computeState(
  account: AccountData,
  isOnline: boolean,
  otherCount: number,
  heldPhotoCount: number,
): SyncState {
  const { commands, pointUploader, refusals } = account;
  const recordings = pointUploader.getPendingRecordings();
  const commandCount = commands.getSendable().length;
  const pointCount = recordings.reduce((sum, day) => sum + countPendingPoints(day), 0);
  const isBlocked = !isOnline || commands.loop.hasFailed() || pointUploader.loop.hasFailed();
  const hasBacklog =
    commandCount + otherCount > 0 ||
    pointCount > BACKLOG_POINT_COUNT ||
    recordings.some(({ state }) => state !== 'recording');
  const unblockedStatus = hasBacklog ? 'uploading' : 'saved';
  return {
    status: isBlocked && (hasBacklog || pointCount > 0) ? 'offline' : unblockedStatus,
    isOnline,
    pendingCommandCount: commands.getPending().length,
    pendingPointCount: pointCount,
    refusedPointCount: pointUploader.countRefusedPoints(),
    refusedTripCount: commands.getHeldTripIds().length,
    pendingOtherCount: otherCount,
    heldPhotoCount,
    refusals: refusals.getAll(),
  };
}

export function createSyncService(context: ServiceContext): SyncService {
  const { events, getAccount } = context;
  const store = createStore<SyncState>(() => SIGNED_OUT_STATE);
  const pendingCounters: (() => number)[] = [];
  let heldPhotoCount = 0;

  function refreshStatus(): void {
    const { account, isOnline } = context.store.getState();
    const otherCount = pendingCounters.reduce((sum, countItems) => sum + countItems(), 0);
    const state = account
      ? computeState(account, isOnline, otherCount, heldPhotoCount)
      : { ...SIGNED_OUT_STATE, isOnline };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  async function flushUploads(): Promise<void> {
    const account = getAccount();
    if (!account) return;
    await account.recorder.writeLoop.runNow();
    await account.commands.sendNow();
    await account.pointUploader.uploadNow();
  }

  context.store.subscribe(refreshStatus);
  events.progressChanged.subscribe(refreshStatus);
  events.dataChanged.subscribe(() => {
    refreshStatus();
    void getAccount()?.pointUploader.loop.runIfDue();
  });
  events.retryRequested.subscribe(() => void flushUploads());

  return {
    store,
    flushUploads,
    dismissRefusal: async (id) => getAccount()?.refusals.dismiss(id),
    requestFastUploads(requesterId, isRequested) {
      context.store.setState(({ fastUploadRequesterIds }) => {
        const otherIds = fastUploadRequesterIds.filter((id) => id !== requesterId);
        return { fastUploadRequesterIds: isRequested ? [...otherIds, requesterId] : otherIds };
      });
      if (isRequested) void getAccount()?.pointUploader.loop.runIfDue();
    },
    addPendingCounter: (countPendingItems) => void pendingCounters.push(countPendingItems),
    setHeldPhotoCount(count) {
      heldPhotoCount = count;
      refreshStatus();
    },
    refreshStatus,
  };
}
