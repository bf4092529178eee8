import type { CrashReporter } from '@adapters/crashReporter';
import type { LocationPermissions, LocationService, TrackingMode } from '@adapters/location';
import type { Fix } from '@core/position';
import { createSerialExecutor } from '@core/serialExecutor';
import * as Location from 'expo-location';

import { subscribeToForeground } from '../system/foreground';
import { toPermissionStatus } from '../toPermissionStatus';
import { createFallbackWatch } from './fallbackWatch';
import { toForegroundFix } from './toFix';
import { configureTrackingTask, defineTrackingTask } from './trackingTask';
import { watchPosition } from './watchPosition';

type FixHandler = (fixes: Fix[]) => Promise<void>;

async function getPermissions(): Promise<LocationPermissions> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return {
    foreground: toPermissionStatus(foreground),
    background: toPermissionStatus(background),
    isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
    areServicesEnabled,
  };
}

async function getLastKnownFix(): Promise<Fix | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
  const location = await Location.getLastKnownPositionAsync();
  return location && toForegroundFix(location);
}

/** Defines the background task, so it must be called once, from the entry module. */
export function createLocationService({ reportError }: CrashReporter): LocationService {
  const runSerially = createSerialExecutor();
  let requestedMode: TrackingMode = 'off';
  let fixHandler: FixHandler | null = null;
  const pendingDeliveries: ((handler: FixHandler) => void)[] = [];

  /** A background launch delivers fixes before the app has set a handler; they wait for it. */
  function deliverFixes(fixes: Fix[]): Promise<void> {
    if (fixHandler) return fixHandler(fixes);
    return new Promise((resolve) => pendingDeliveries.push((handler) => resolve(handler(fixes))));
  }

  const fallbackWatch = createFallbackWatch((fix) => {
    deliverFixes([fix]).catch(reportError);
  });

  function setTrackingMode(mode: TrackingMode): Promise<void> {
    requestedMode = mode;
    if (mode === 'continuous') fallbackWatch.start();
    else fallbackWatch.stop();
    return runSerially(() => configureTrackingTask(mode));
  }

  defineTrackingTask(async (fixes) => {
    fallbackWatch.stop();
    const newFixes = fixes.filter((fix) => !fallbackWatch.hasCovered(fix));
    if (newFixes.length > 0) await deliverFixes(newFixes);
  });

  // Restarts a task that the system stopped, or that started without its foreground service.
  subscribeToForeground((isInForeground) => {
    if (isInForeground && requestedMode !== 'off')
      setTrackingMode(requestedMode).catch(reportError);
  });

  return {
    getPermissions,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    setTrackingMode,
    setFixHandler(handler) {
      fixHandler = handler;
      pendingDeliveries.splice(0).forEach((deliver) => deliver(handler));
    },
    watchPosition,
    getLastKnownFix,
  };
}
