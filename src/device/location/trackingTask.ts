import type { TrackingMode } from '@adapters/location';
import { MINUTE_MS } from '@core/durations';
import type { Fix } from '@core/position';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { isInForeground } from '../system/foreground';
import { toTaskFix } from './toFix';

/** The operating system stores this name, so it must stay the same in every release. */
const TASK_NAME = 'daymark-location';

/** Any distance filter would silence a stationary phone, which the inactivity check must see. */
export const CONTINUOUS_SAMPLING: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 2_500,
};

const CONTINUOUS_OPTIONS: Location.LocationTaskOptions = {
  ...CONTINUOUS_SAMPLING,
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

const FOREGROUND_SERVICE: Location.LocationTaskServiceOptions = {
  notificationTitle: 'Daymark is using your location',
  notificationBody: 'This keeps working while your phone is locked.',
  killServiceOnDestroy: false,
};

const PASSIVE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 500,
  timeInterval: 5 * MINUTE_MS,
  pausesUpdatesAutomatically: false,
};

export function defineTrackingTask(handleFixes: (fixes: Fix[]) => Promise<void>): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
      // iOS reports each loss of signal as an error, and keeps the task running.
      if (!error) await handleFixes(data.locations.map(toTaskFix));
    },
  );
}

async function isRunningContinuously(): Promise<boolean> {
  if (!(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return false;
  const options = await TaskManager.getTaskOptionsAsync<Location.LocationTaskOptions>(TASK_NAME);
  return options.distanceInterval === CONTINUOUS_OPTIONS.distanceInterval;
}

async function startContinuousUpdates(): Promise<void> {
  // Android refuses a foreground service from the background. A task that is already running keeps
  // its service; a new one runs without it until the app is next opened.
  if (Platform.OS !== 'android' || isInForeground()) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...CONTINUOUS_OPTIONS,
      foregroundService: FOREGROUND_SERVICE,
    });
  } else if (!(await isRunningContinuously())) {
    await Location.startLocationUpdatesAsync(TASK_NAME, CONTINUOUS_OPTIONS);
  }
}

/** Calls must not overlap. */
export async function configureTrackingTask(mode: TrackingMode): Promise<void> {
  if (mode === 'continuous') {
    await startContinuousUpdates();
  } else if (mode === 'passive') {
    await Location.startLocationUpdatesAsync(TASK_NAME, PASSIVE_OPTIONS);
  } else if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}
