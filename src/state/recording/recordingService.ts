import type { Fix } from '@core/position';
import type { Day, DayState } from '@core/trip/trip';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { PermissionsService } from '../permissions/types';
import { endDay } from '../trips/endDay';
import type { TripsService } from '../trips/types';
import { createPositionMonitor } from './positionMonitor';
import { selectDays, selectTrack } from './recordingView';
import type { TrackingService } from './trackingService';
import type { RecordingService, RecordingState } from './types';

interface Dependencies {
  permissions: PermissionsService;
  tracking: TrackingService;
  trips: TripsService;
}

export function createRecordingService(
  context: ServiceContext,
  { permissions, tracking, trips }: Dependencies,
): RecordingService & { recordFixes(fixes: Fix[]): Promise<void> } {
  const { adapters, events, getAccount, requireAccount } = context;
  const store = createStore<RecordingState>(() => ({
    openDay: null,
    pausedAtMs: null,
    otherPhoneDay: null,
    resumableDay: null,
    ...selectTrack(null),
    position: null,
    gpsQuality: 'searching',
    hasTrackingError: false,
  }));
  const positionMonitor = createPositionMonitor(context, permissions, store);
  /** The open day as `dayStateChanged` last reported it. */
  let announcedDay: Day | null = null;

  function publishDays(): void {
    const days = selectDays(getAccount(), trips.store.getState(), adapters.clock.getNowMs());
    store.setState({ ...days, ...selectTrack(getAccount()) });
  }

  async function announceDayChange(): Promise<void> {
    const [previousDay, day] = [announcedDay, store.getState().openDay];
    const isSameDay = previousDay?.id === day?.id;
    const isUnchanged = isSameDay && previousDay?.state === day?.state;
    announcedDay = day;
    if (!isUnchanged) positionMonitor.resetQuality();
    const isRecording = day?.state === 'recording';
    await tracking.requestTrackingMode('recording', isRecording ? 'continuous' : 'off');
    if (isUnchanged) return;
    if (previousDay && !isSameDay) {
      const days = trips.store.getState().daysByTripId[previousDay.tripId];
      const endedDay = days?.find(({ id }) => id === previousDay.id) ?? previousDay;
      const previousState = previousDay.state;
      await events.dayStateChanged.emit({ day: { ...endedDay, state: 'ended' }, previousState });
    }
    if (day) {
      const previousState = previousDay && isSameDay ? previousDay.state : null;
      await events.dayStateChanged.emit({ day, previousState });
    }
  }

  async function startDay(): Promise<void> {
    const { activeTrip, daysByTripId } = trips.store.getState();
    if (!activeTrip) throw new Error('startDay requires an active trip');
    // Days are ordered by their start, which must therefore advance even if the clock went back.
    const previousStartMs = daysByTripId[activeTrip.id]?.at(-1)?.startedAtMs ?? 0;
    await requireAccount().recorder.startDay(activeTrip.id, previousStartMs + 1);
  }

  async function setDayState(state: DayState): Promise<void> {
    const { openDay } = store.getState();
    if (openDay) await requireAccount().recorder.setDayState(openDay.id, state);
  }

  trips.store.subscribe((state, previousState) => {
    if (state.trips !== previousState.trips) publishDays();
  });
  tracking.store.subscribe(({ hasError }) => store.setState({ hasTrackingError: hasError }));
  events.progressChanged.subscribe(() => store.setState(selectTrack(getAccount())));
  events.dayChanged.subscribe(announceDayChange);

  return {
    store,
    async recordFixes(fixes) {
      const latestFix = fixes.at(-1);
      if (latestFix) positionMonitor.handleTrackedFix(latestFix);
      await getAccount()?.recorder.addFixes(fixes);
    },
    startDay,
    pauseDay: () => setDayState('paused'),
    resumeDay: () => setDayState('recording'),
    endDay: () => setDayState('ended'),
    async resumeEndedDay() {
      const { resumableDay } = store.getState();
      if (resumableDay) await requireAccount().recorder.reopenDay(resumableDay.id);
    },
    async continueOnThisPhone() {
      const { otherPhoneDay } = store.getState();
      if (otherPhoneDay) await endDay(context, otherPhoneDay);
      await startDay();
    },
    watchPosition: positionMonitor.watchPosition,
  };
}
