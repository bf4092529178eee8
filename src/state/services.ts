import type { Adapters } from '@adapters/adapters';
import type { Account } from '@data/accountData';
import type { ApiClient } from '@data/api/apiClient';
import { reportError } from '@data/async/reportFailure';
import { createRetryLoop, type RetryLoop } from '@data/async/retryLoop';

import { createServiceContext, type ServiceContext } from './context';
import type { AppEvents } from './events';
import { createInboxService } from './inbox/inboxService';
import { createNotificationLinkService } from './inbox/notificationLinkService';
import type { InboxService, NotificationLinkService } from './inbox/types';
import { connectLockScreen } from './lockScreen/connectLockScreen';
import { createPalsService } from './pals/palsService';
import type { PalsService } from './pals/types';
import { createPermissionsService } from './permissions/permissionsService';
import type { PermissionsService } from './permissions/types';
import { createPhotosService } from './photos/photosService';
import type { PhotosService } from './photos/types';
import { createPreferencesService } from './preferences/preferencesService';
import type { PreferencesService } from './preferences/types';
import { createProService } from './pro/proService';
import type { ProService } from './pro/types';
import { createPublicPageService } from './publicPage/publicPageService';
import type { PublicPageService } from './publicPage/types';
import { createFixHandler } from './recording/fixHandler';
import { createRecordingService } from './recording/recordingService';
import { createTrackingService, type TrackingService } from './recording/trackingService';
import type { RecordingService } from './recording/types';
import { createReelService, type ReelService } from './reel/reelService';
import { createFollowingService } from './routes/followingService';
import { createGpxService } from './routes/gpxService';
import { createRoutesService } from './routes/routesService';
import type { FollowingService, GpxService, RoutesService } from './routes/types';
import { createSafetyServices } from './safety/safetyServices';
import type { SafetyServices } from './safety/types';
import { createContextApiClient } from './session/accountLifecycle';
import { createSessionService } from './session/sessionService';
import type { SessionService } from './session/types';
import { createShareService } from './share/shareService';
import type { ShareService } from './share/types';
import { createSyncService } from './sync/syncService';
import type { SyncService } from './sync/types';
import { createTripModeService } from './tripMode/tripModeService';
import type { TripModeService } from './tripMode/types';
import { createTripsService } from './trips/tripsService';
import type { TripsService } from './trips/types';
import { createTripStatsService, type TripStatsService } from './tripStats/tripStatsService';

export interface Services extends SafetyServices {
  /** Resolves when stored data has been read and an open day has resumed. */
  ready: Promise<void>;
  /** A client that sends no token. A signed-in request uses the account's `api`. */
  anonymousApi: ApiClient;
  events: AppEvents;
  following: FollowingService;
  gpx: GpxService;
  /** Null during start-up and when signed out, but not when the session has only expired. */
  getAccount(): Account | null;
  inbox: InboxService;
  notificationLinks: NotificationLinkService;
  pals: PalsService;
  permissions: PermissionsService;
  photos: PhotosService;
  preferences: PreferencesService;
  pro: ProService;
  publicPages: PublicPageService;
  recording: RecordingService;
  reels: ReelService;
  routes: RoutesService;
  session: SessionService;
  shares: ShareService;
  sync: SyncService;
  tracking: TrackingService;
  tripMode: TripModeService;
  trips: TripsService;
  tripStats: TripStatsService;
}

/** Storage can be unreadable, as before a phone's first unlock, so `start` is retried. */
function runStartUp(
  { clock, crashReporter }: Adapters,
  start: () => Promise<void>,
): { ready: Promise<void>; loop: RetryLoop } {
  let resolveReady: () => void;
  const ready = new Promise<void>((resolve) => (resolveReady = resolve));
  const loop = createRetryLoop({
    clock,
    async attempt() {
      try {
        await start();
      } catch (error) {
        if (!loop.hasFailed()) reportError(crashReporter, error);
        throw error;
      }
      loop.stop();
      resolveReady();
    },
  });
  void loop.runNow();
  return { ready, loop };
}

function emitSystemEvents({ adapters, events, store }: ServiceContext): void {
  let wasConnected = true;
  adapters.network.subscribe((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    store.setState({ isOnline: isConnected });
    if (isConnected) void events.retryRequested.emit();
  });
  adapters.system.subscribeToForeground((isInForeground) => {
    if (!isInForeground) return;
    void events.foregroundEntered.emit();
    void events.retryRequested.emit();
  });
}

/** Sets the fix handler before it returns, so a launch with no screen records too. */
export function createServices(adapters: Adapters): Services {
  const context = createServiceContext(adapters);
  const { events, getAccount } = context;
  const permissions = createPermissionsService(adapters);
  const preferences = createPreferencesService(adapters.keyValues);
  const inbox = createInboxService(context);
  const pals = createPalsService(context, inbox);
  const tracking = createTrackingService(context);
  const trips = createTripsService(context);
  const recording = createRecordingService(context, { permissions, tracking, trips });
  const sync = createSyncService(context);
  const routes = createRoutesService(context, { pals, sync, trips });
  const gpx = createGpxService(context, trips, routes);
  const session = createSessionService(context, sync);
  const publicPages = createPublicPageService(context);
  const shares = createShareService(context, { session, sync, trips });
  const following = createFollowingService(context, { pals, recording, routes, session, trips });
  const pro = createProService(context, { session, sync, trips });
  const tripMode = createTripModeService(context, { permissions, pro, sync, tracking, trips });
  const photos = createPhotosService(context, { pro, recording, session, sync, tripMode, trips });

  const { ready, loop: startUpLoop } = runStartUp(adapters, async () => {
    await Promise.all([preferences.loadPreferences(), permissions.refreshPermissions()]);
    await session.restoreSession();
    await tracking.start();
    void events.retryRequested.emit();
  });

  const notificationLinks = createNotificationLinkService(adapters, ready);
  const safety = createSafetyServices(context, {
    inbox,
    notificationLinks,
    recording,
    sync,
    tracking,
    trips,
  });

  function waitForStartUp(): Promise<void> {
    void startUpLoop.runIfDue();
    return ready;
  }

  adapters.location.setFixHandler(
    createFixHandler(context, { waitForStartUp, recordFixes: recording.recordFixes }),
  );
  events.foregroundEntered.subscribe(permissions.refreshPermissions);
  permissions.store.subscribe(() => void tracking.retryMode());
  connectLockScreen(context, { following, recording, session, trips });
  emitSystemEvents(context);

  return {
    ...safety,
    ready,
    anonymousApi: createContextApiClient(context),
    events,
    following,
    gpx,
    getAccount,
    inbox,
    notificationLinks,
    pals,
    permissions,
    photos,
    preferences,
    publicPages,
    pro,
    recording,
    reels: createReelService(context),
    routes,
    session,
    shares,
    sync,
    tracking,
    tripMode,
    trips,
    tripStats: createTripStatsService(context),
  };
}
