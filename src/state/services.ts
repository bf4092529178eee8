import type { Adapters } from '@adapters/adapters';

import type { PermissionsService } from './permissions/types';
import type { PreferencesService } from './preferences/types';
import type { RecordingService } from './recording/types';
import type { SessionService } from './session/types';
import type { SyncService } from './sync/types';
import type { TripsService } from './trips/types';

export interface Services {
  /** Resolves when stored data has been read and an open day has resumed. */
  ready: Promise<void>;
  permissions: PermissionsService;
  preferences: PreferencesService;
  recording: RecordingService;
  session: SessionService;
  sync: SyncService;
  trips: TripsService;
}

export declare function createServices(adapters: Adapters): Services;
