import type { Unsubscribe } from '@adapters/common';
import type { Fix } from '@core/position';
import * as Location from 'expo-location';

import { toForegroundFix } from './toFix';
import { CONTINUOUS_SAMPLING } from './trackingTask';

/** Delivers nothing without permission or location services, which `getPermissions` reports. */
export function watchPosition(listener: (fix: Fix) => void): Unsubscribe {
  let isSubscribed = true;
  const subscription = Location.watchPositionAsync(
    // Android's dialog changes AppState, which would start another watch and show it again.
    { ...CONTINUOUS_SAMPLING, mayShowUserSettingsDialog: false },
    (location) => {
      if (isSubscribed) listener(toForegroundFix(location));
    },
  ).catch(() => null);

  return () => {
    isSubscribed = false;
    void subscription.then((started) => started?.remove());
  };
}
