import type { LockScreenContent } from '@adapters/lockScreen';
import { reportFailure } from '@data/async/reportFailure';

import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/types';
import type { FollowingService } from '../routes/types';
import type { SessionService } from '../session/types';
import type { TripsService } from '../trips/types';
import { createLockScreenContent } from './lockScreenContent';

interface LockScreenSources {
  following: FollowingService;
  recording: RecordingService;
  session: SessionService;
  trips: TripsService;
}

function selectContent(sources: LockScreenSources): LockScreenContent | null {
  const { openDay: day, totals } = sources.recording.store.getState();
  const { activeTrip } = sources.trips.store.getState();
  const { user } = sources.session.store.getState();
  if (!day || !activeTrip || !user) return null;
  const { distanceLeft } = sources.following.store.getState();
  const summary = { day, tripName: activeTrip.name, totals, distanceLeft };
  return createLockScreenContent(summary, user.units);
}

/** Keeps the Lock Screen in step with the open day, with or without a screen mounted. */
export function connectLockScreen(
  { adapters: { crashReporter, lockScreen }, events }: ServiceContext,
  sources: LockScreenSources,
): void {
  // An earlier process may have left a display.
  let mayBeDisplayed = true;

  function updateDisplay(): void {
    // iOS cannot restart a display from the background, so it must not end before the day is read.
    if (sources.session.store.getState().status === 'loading') return;
    const content = selectContent(sources);
    if (content === null && !mayBeDisplayed) return;
    mayBeDisplayed = content !== null;
    void reportFailure(crashReporter, () =>
      content ? lockScreen.showContent(content) : lockScreen.endDisplay(),
    );
  }

  // The display drops updates that follow each other closely. Listening to events instead of the
  // recording store lets the totals and the distance left settle first.
  events.fixReceived.subscribe(updateDisplay);
  events.dayChanged.subscribe(updateDisplay);
  events.foregroundEntered.subscribe(updateDisplay);
  sources.session.store.subscribe(({ user }, { user: previousUser }) => {
    if (user?.id === previousUser?.id && user?.units !== previousUser?.units) updateDisplay();
  });
}
