import { applyUpdate, type LiveData, type LiveUpdate } from './liveData';

const POLL_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface PollListener {
  onData(data: LiveData): void;
  /** The request failed, and will be repeated. */
  onFailure(): void;
  /** Polling has stopped. */
  onEnded(): void;
}

async function fetchLiveData(
  token: string,
  previous: LiveData | null,
): Promise<LiveData | 'ended'> {
  const query = previous ? `?cursor=${previous.update.cursor}` : '';
  const response = await fetch(`/live/${token}${query}`, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 410) return 'ended';
  if (!response.ok) throw new Error(`The live poll failed with status ${response.status}.`);
  return applyUpdate(previous, (await response.json()) as LiveUpdate);
}

/** Polls every 10 s, and at once when the tab is shown again or the connection returns. */
export function startPolling(token: string, listener: PollListener): void {
  let data: LiveData | null = null;
  let isRequesting = false;

  async function pollShare(): Promise<void> {
    if (isRequesting) return;
    isRequesting = true;
    const result = await fetchLiveData(token, data).catch(() => null);
    // The flag stays set, so no later event polls again.
    if (result === 'ended') return listener.onEnded();
    isRequesting = false;
    if (result === null) return listener.onFailure();
    data = result;
    listener.onData(data);
  }

  const requestPoll = (): void => void pollShare();
  setInterval(requestPoll, POLL_INTERVAL_MS);
  addEventListener('online', requestPoll);
  addEventListener('offline', listener.onFailure);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) requestPoll();
  });
  requestPoll();
}
