import type { Adapters } from '@adapters/adapters';
import type { Fix } from '@core/position';
import { type Alert, isConfirmed, summarizeDelivery } from '@core/safety/alert';
import type { TripGuardian } from '@core/safety/guardian';
import type { ApiClient } from '@data/api/apiClient';
import { hasElapsed, waitWithTimeout } from '@data/async/deadline';
import { fetchAlert, type ServerAlert, uploadAlert } from '@data/safety/alertApi';

const ALERT_RETRY_INTERVAL_MS = 30_000;
/** While the server is delivering, so that the screen shows the result soon. */
const DELIVERY_POLL_INTERVAL_MS = 2_000;
const MAX_DELIVERY_POLL_COUNT = 15;
/** The longest that an alert waits for the battery level and the system's last position. */
const READING_TIMEOUT_MS = 1_000;

export interface DeviceReadings {
  fix: Fix | null;
  batteryPercent: number | null;
}

export interface AlertUploaderOptions {
  adapters: Adapters;
  api: ApiClient;
  getAlerts(): Alert[];
  getKnownFix(): Fix | null;
  getTripGuardian(tripId: string | null): TripGuardian;
  onReadings(readings: DeviceReadings): void;
  onResponse(alert: ServerAlert): Promise<void>;
  onFailure(alert: Alert): void;
}

/**
 * Sends every alert's latest state, apart from all other queues. Attempts may overlap, so that a
 * new SOS never waits for a request that hangs; the server's state only advances.
 */
export interface AlertUploader {
  uploadNow(): void;
  /** For each fix, because Android suspends timers in the background. */
  uploadIfDue(): void;
  stop(): void;
}

export function createAlertUploader(options: AlertUploaderOptions): AlertUploader {
  const { adapters, api, getAlerts } = options;
  const { clock, location, system } = adapters;
  let lastAttemptMs = 0;
  let deliveryPollCount = 0;
  let cancelTimeout: (() => void) | null = null;
  let isStopped = false;
  /** The start of the oldest device reading that has not settled. */
  let readingStartMs: number | null = null;

  function scheduleAttempt(delayMs: number): void {
    cancelTimeout?.();
    if (!isStopped) cancelTimeout = clock.scheduleTimeout(() => void attemptUploads(), delayMs);
  }

  async function readDevice(): Promise<DeviceReadings> {
    const fixes = [options.getKnownFix()];
    let batteryPercent: number | null = null;
    const readings = Promise.allSettled([
      location.getLastKnownFix().then((fix) => fixes.push(fix)),
      system.getBatteryPercent().then((percent) => (batteryPercent = percent)),
    ]);
    readingStartMs ??= clock.getNowMs();
    void readings.then(() => (readingStartMs = null));
    // Android suspends the timeout in the background, so a retry does not wait for a hung reading.
    if (!hasElapsed(clock, readingStartMs, READING_TIMEOUT_MS)) {
      await waitWithTimeout(clock, readings, READING_TIMEOUT_MS);
    }
    const [fix = null] = fixes
      .filter((candidate) => candidate !== null)
      .sort((first, second) => second.timeMs - first.timeMs);
    return { fix, batteryPercent };
  }

  function sendAlert(alert: Alert, readings: DeviceReadings): Promise<ServerAlert> {
    if (alert.isRemote && isConfirmed(alert)) return fetchAlert(api, alert.id);
    return uploadAlert(api, alert, {
      ...readings,
      nowMs: clock.getNowMs(),
      timeZone: clock.getTimeZone(),
      tripGuardian: options.getTripGuardian(alert.tripId),
    });
  }

  async function attemptUploads(): Promise<void> {
    if (isStopped || getAlerts().length === 0) return;
    lastAttemptMs = clock.getNowMs();
    scheduleAttempt(ALERT_RETRY_INTERVAL_MS);
    const readings = await readDevice();
    if (isStopped) return;
    options.onReadings(readings);
    await Promise.all(
      getAlerts().map(async (alert) => {
        const response = await sendAlert(alert, readings).catch(() => null);
        if (isStopped) return;
        if (!response) return options.onFailure(alert);
        await options.onResponse(response);
        const isDelivering = response.state === 'sent' && summarizeDelivery(response) === 'sending';
        if (isDelivering && deliveryPollCount++ < MAX_DELIVERY_POLL_COUNT) {
          scheduleAttempt(DELIVERY_POLL_INTERVAL_MS);
        }
      }),
    );
  }

  return {
    uploadNow() {
      deliveryPollCount = 0;
      void attemptUploads();
    },
    uploadIfDue() {
      if (hasElapsed(clock, lastAttemptMs, ALERT_RETRY_INTERVAL_MS)) void attemptUploads();
    },
    stop() {
      isStopped = true;
      cancelTimeout?.();
    },
  };
}
