import type { Unsubscribe } from '@adapters/common';
import { isValidPosition } from '@core/geometry/geodesic';
import type { Fix } from '@core/position';
import { classifyFix } from '@core/trip/gpsQuality';
import { reportFailure } from '@data/async/reportFailure';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { PermissionsService } from '../permissions/types';
import type { RecordingState } from './types';

const FIX_TIMEOUT_MS = 60_000;

/** Maintains `position` and `gpsQuality`. */
export interface PositionMonitor {
  handleTrackedFix(fix: Fix): void;
  /** Call it when recording starts or stops. */
  resetQuality(): void;
  watchPosition(): Unsubscribe;
}

export function createPositionMonitor(
  { adapters, events }: ServiceContext,
  permissions: PermissionsService,
  store: StoreApi<RecordingState>,
): PositionMonitor {
  const { clock, crashReporter, location } = adapters;
  const watchers = new Set<symbol>();
  let stopWatch: Unsubscribe | null = null;
  let lastArrivalMs = clock.getNowMs();
  let cancelTimeout: (() => void) | null = null;

  const isRecording = (): boolean => store.getState().openDay?.state === 'recording';

  /** Uses the time of arrival, because a fix's own time can come from another clock. */
  function checkFixTimeout(): void {
    cancelTimeout?.();
    cancelTimeout = null;
    const remainingMs = Math.min(lastArrivalMs - clock.getNowMs(), 0) + FIX_TIMEOUT_MS;
    if (remainingMs > 0) cancelTimeout = clock.scheduleTimeout(checkFixTimeout, remainingMs);
    else store.setState({ gpsQuality: isRecording() ? 'stopped' : 'searching' });
  }

  function restartFixTimeout(): void {
    lastArrivalMs = clock.getNowMs();
    if (!cancelTimeout) checkFixTimeout();
  }

  function handleFix(fix: Fix): void {
    if (!isValidPosition(fix)) return;
    store.setState({ position: fix, gpsQuality: classifyFix(fix) });
    restartFixTimeout();
  }

  async function showLastKnownPosition(): Promise<void> {
    const fix = await location.getLastKnownFix();
    if (fix && !store.getState().position) store.setState({ position: fix });
  }

  /** The watch is off while recording, so that it cannot hide a task that has stopped. */
  function updateWatch(): void {
    const isPermitted = permissions.store.getState().location?.foreground === 'granted';
    const isNeeded = watchers.size > 0 && isPermitted && !isRecording();
    if (isNeeded && !stopWatch) {
      stopWatch = location.watchPosition(handleFix);
      void reportFailure(crashReporter, showLastKnownPosition);
    } else if (!isNeeded) {
      stopWatch?.();
      stopWatch = null;
    }
  }

  permissions.store.subscribe(updateWatch);
  events.foregroundEntered.subscribe(checkFixTimeout);

  return {
    handleTrackedFix: handleFix,
    resetQuality() {
      if (store.getState().gpsQuality === 'stopped') store.setState({ gpsQuality: 'searching' });
      restartFixTimeout();
      updateWatch();
    },
    watchPosition() {
      const watcher = Symbol('watcher');
      watchers.add(watcher);
      updateWatch();
      return () => {
        watchers.delete(watcher);
        updateWatch();
      };
    },
  };
}
