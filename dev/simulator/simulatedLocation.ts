import type { LocationService } from '@adapters/location';
import { computeDistanceM } from '@core/geometry/geodesic';
import type { Fix } from '@core/position';

import { answerPermissionPrompt, type SimulatorStore } from './simulatorState';

const PASSIVE_INTERVAL_M = 500;

export interface SimulatedLocation extends LocationService {
  /** Hands fixes to the app if permissions and signal allow; resolves once it has handled them. */
  deliverFixes(fixes: Fix[]): Promise<void>;
}

export function createSimulatedLocation(
  store: SimulatorStore,
  getCurrentFix: () => Fix,
): SimulatedLocation {
  const watchers = new Set<(fix: Fix) => void>();
  let fixHandler: ((fixes: Fix[]) => Promise<void>) | null = null;
  let lastPassiveFix: Fix | null = null;

  function isPermitted(): boolean {
    const { permissions, isInForeground } = store.getState();
    return (
      permissions.areServicesEnabled &&
      permissions.foreground === 'granted' &&
      (isInForeground || permissions.background === 'granted')
    );
  }

  function canLocate(): boolean {
    return isPermitted() && store.getState().hasGpsSignal;
  }

  function selectTrackedFixes(fixes: Fix[]): Fix[] {
    const { trackingMode } = store.getState();
    if (trackingMode !== 'passive') return trackingMode === 'continuous' ? fixes : [];
    return fixes.filter((fix) => {
      const isDue = !lastPassiveFix || computeDistanceM(lastPassiveFix, fix) >= PASSIVE_INTERVAL_M;
      if (isDue) lastPassiveFix = fix;
      return isDue;
    });
  }

  return {
    getPermissions: async () => store.getState().permissions,
    requestForegroundPermission: async () => answerPermissionPrompt(store, 'foreground'),
    requestBackgroundPermission: async () => answerPermissionPrompt(store, 'background'),
    getLastKnownFix: async () => (canLocate() ? getCurrentFix() : null),
    async setTrackingMode(trackingMode) {
      if (trackingMode !== 'off' && !isPermitted()) {
        throw new Error(`Tracking mode "${trackingMode}" requires the location permission.`);
      }
      store.setState({ trackingMode });
    },
    setFixHandler(handler) {
      fixHandler = handler;
    },
    watchPosition(listener) {
      watchers.add(listener);
      queueMicrotask(() => {
        if (watchers.has(listener) && canLocate()) listener(getCurrentFix());
      });
      return () => void watchers.delete(listener);
    },
    async deliverFixes(fixes) {
      const newestFix = fixes.at(-1);
      if (!newestFix || !canLocate()) return;
      const trackedFixes = selectTrackedFixes(fixes);
      if (trackedFixes.length > 0) await fixHandler?.(trackedFixes);
      if (store.getState().isInForeground) watchers.forEach((watcher) => watcher(newestFix));
    },
  };
}
