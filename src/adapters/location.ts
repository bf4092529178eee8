import type { Fix } from '@core/position';

import type { PermissionStatus, Unsubscribe } from './common';

export interface LocationPermissions {
  foreground: PermissionStatus;
  background: PermissionStatus;
  isPrecise: boolean;
  areServicesEnabled: boolean;
}

/** `continuous` delivers a fix every few seconds; `passive` about every 500 m. */
export type TrackingMode = 'off' | 'continuous' | 'passive';

export interface LocationService {
  getPermissions(): Promise<LocationPermissions>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Starts, reconfigures or stops the background task. Idempotent; rejects if it cannot start. */
  setTrackingMode(mode: TrackingMode): Promise<void>;
  /**
   * Sets the receiver of tracked fixes, which runs with no screen mounted. The operating system
   * keeps the process alive until the returned promise settles, for 15 s at most.
   */
  setFixHandler(handler: (fixes: Fix[]) => Promise<void>): void;
  /** Foreground-only fixes for showing the position while nothing is being recorded. */
  watchPosition(listener: (fix: Fix) => void): Unsubscribe;
  getLastKnownFix(): Promise<Fix | null>;
}
