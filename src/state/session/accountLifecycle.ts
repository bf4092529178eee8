import { type AccountData, loadAccountData } from '@data/accountData';
import { type ApiClient, type ApiClientOptions, createApiClient } from '@data/api/apiClient';
import { reportFailure } from '@data/async/reportFailure';
import type { Installation } from '@data/installation';

import type { ServiceContext } from '../context';

const UPLOAD_INTERVAL_MS = 60_000;
const FAST_UPLOAD_INTERVAL_MS = 10_000;

export function createContextApiClient(
  { adapters, store }: ServiceContext,
  credentials?: ApiClientOptions['credentials'],
): ApiClient {
  return createApiClient({
    apiUrl: adapters.configuration.apiUrl,
    httpTransport: adapters.httpTransport,
    credentials,
    onReachability: (isOnline) => store.setState({ isOnline }),
  });
}

export function loadAccount(
  { adapters, events, store }: ServiceContext,
  identity: { userId: string; api: ApiClient; installation: Installation },
): Promise<AccountData> {
  return loadAccountData({
    ...identity,
    adapters,
    getUploadIntervalMs: () =>
      store.getState().fastUploadRequesterIds.length > 0
        ? FAST_UPLOAD_INTERVAL_MS
        : UPLOAD_INTERVAL_MS,
    onDataChange: () => void events.dataChanged.emit(),
    onProgress: () => void events.progressChanged.emit(),
    async onDayChange() {
      await events.dataChanged.emit();
      await events.dayChanged.emit();
    },
    onTripRemoved: events.tripDeleted.emit,
    onUnreadMessages: () => void events.unreadMessagesReported.emit(),
  });
}

/** Stops the previous account, and points every store and feature at `account`. */
export async function activateAccount(
  { adapters, events, store, getAccount }: ServiceContext,
  account: AccountData | null,
): Promise<void> {
  getAccount()?.stop();
  store.setState({ account });
  await events.dataChanged.emit();
  await events.accountChanged.emit(account);
  await reportFailure(adapters.crashReporter, () => account?.start());
  await events.dayChanged.emit();
}

export async function endOpenDay(account: AccountData | null): Promise<void> {
  const open = account?.recorder.getOpen();
  if (open) await account?.recorder.setDayState(open.recording.id, 'ended');
}
