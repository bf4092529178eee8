import type { Fix } from '@core/position';
import { findClosuresToAnnounce } from '@core/route/closures';
import {
  advanceFollowSession,
  type FollowSession,
  isStorageDue,
  resumeFollowSession,
} from '@core/route/followSession';
import type { Units } from '@core/units';
import { reportFailure } from '@data/async/reportFailure';
import { loadPersistedValue, type PersistedValue } from '@data/storage/persistedValue';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ServiceContext } from '../context';
import type { PalsService } from '../pals/types';
import type { RecordingService } from '../recording/types';
import type { SessionService } from '../session/types';
import type { TripsService } from '../trips/types';
import { connectFollowedRouteSync } from './followedRouteSync';
import {
  createClosureNotification,
  createNudgeNotification,
  NUDGE_NOTIFICATION_ID,
} from './followingNotifications';
import type { FollowingService, FollowingState, RouteContent, RoutesService } from './types';

interface Dependencies {
  pals: PalsService;
  recording: RecordingService;
  routes: RoutesService;
  session: SessionService;
  trips: TripsService;
}

/** Matches each fix of the open day to the active trip's route. It needs no screen. */
export function createFollowingService(
  context: ServiceContext,
  { pals, recording, routes, session, trips }: Dependencies,
): FollowingService {
  const { adapters, events } = context;
  const { clock, crashReporter, notifications } = adapters;
  const store = createStore<FollowingState>(() => ({
    routeId: null,
    distanceLeft: null,
    offRoute: null,
  }));
  let storedSession: PersistedValue<FollowSession | null> | null = null;
  let latestSession: FollowSession | null = null;

  const getRouteId = (): string | null => trips.store.getState().activeTrip?.routeId ?? null;
  const getUnits = (): Units => session.store.getState().user?.units ?? 'km';

  /** Null unless a day is open and its trip's route is on the phone. */
  function getFollowed(): { content: RouteContent; followSession: FollowSession } | null {
    const { openDay } = recording.store.getState();
    const content = routes.store.getState().contentByRouteId[getRouteId() ?? ''];
    if (!openDay || !content) return null;
    const { id: routeId, version: routeVersion } = content.route;
    const key = { tripId: openDay.tripId, routeId, routeVersion, dayId: openDay.id };
    return { content, followSession: resumeFollowSession(latestSession, key) };
  }

  function publishState(): void {
    const followSession = getFollowed()?.followSession;
    const previousState = store.getState();
    const state: FollowingState = {
      routeId: getRouteId(),
      distanceLeft: followSession?.distanceLeft ?? null,
      offRoute: followSession?.offRoute.isMuted ? null : (followSession?.offset ?? null),
    };
    if (shallow(state, previousState)) return;
    store.setState(state);
    if (previousState.offRoute && !state.offRoute) {
      void reportFailure(crashReporter, () =>
        notifications.cancelNotification(NUDGE_NOTIFICATION_ID),
      );
    }
  }

  /** The session in memory changes first, so that a full disk stops no nudge. */
  async function saveSession(followSession: FollowSession): Promise<void> {
    latestSession = followSession;
    publishState();
    await storedSession?.update((stored) =>
      isStorageDue(stored, followSession) ? followSession : stored,
    );
  }

  async function handleFix(fix: Fix): Promise<void> {
    const routeId = getRouteId();
    if (routeId === null) return;
    await routes.loadStoredRoute(routeId);
    const followed = getFollowed();
    const result = followed && advanceFollowSession(followed.followSession, followed.content, fix);
    if (!followed || !result) return;

    const { announcedClosureIds, offset } = result.session;
    const closures = followed.content.closures.filter(({ isMine }) => !isMine);
    const nearby = findClosuresToAnnounce(closures, announcedClosureIds, fix, clock.getNowMs());
    const dueNotifications = nearby.map((announcement) =>
      createClosureNotification(routeId, announcement, getUnits()),
    );
    if (result.shouldNudge && offset) {
      dueNotifications.push(createNudgeNotification(offset, getUnits()));
    }
    const announcedIds = [...announcedClosureIds, ...nearby.map(({ closure }) => closure.id)];
    await Promise.all([
      // Record already reports a full disk, and the next fix writes again.
      saveSession({ ...result.session, announcedClosureIds: announcedIds }).catch(() => undefined),
      ...dueNotifications.map((notification) => notifications.presentNotification(notification)),
    ]);
  }

  events.accountChanged.subscribe(async (account) => {
    storedSession = null;
    latestSession = null;
    if (!account) return;
    const document = account.storage.getValue<FollowSession | null>('following');
    storedSession = await loadPersistedValue(document, null);
    latestSession = storedSession.get();
    publishState();
  });
  events.fixReceived.subscribe(handleFix);
  events.dayStateChanged.subscribe(publishState);
  trips.store.subscribe(publishState);
  routes.store.subscribe(publishState);
  connectFollowedRouteSync(context, { pals, routes }, store);

  return {
    store,
    async setMuted(isMuted) {
      const followSession = getFollowed()?.followSession;
      if (!followSession) return;
      await saveSession({ ...followSession, offRoute: { ...followSession.offRoute, isMuted } });
    },
  };
}
