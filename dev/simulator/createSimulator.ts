import type { KeyValueStorage } from '@adapters/storage';
import type { Fix } from '@core/position';
import { range } from 'd3-array';
import { createStore } from 'zustand/vanilla';

import { createLangtangDescent } from './demoTracks';
import {
  createFix,
  findSampleIndex,
  getOffsetSample,
  getTrackDurationMs,
  type PlaybackTrack,
} from './playbackTrack';
import { CLOCK_TOLERANCE_MS, type ServerControl } from './serverControl';
import { createSimulatedClock, type SimulatedClock } from './simulatedClock';
import { createSimulatedLocation, type SimulatedLocation } from './simulatedLocation';
import {
  INITIAL_SIMULATOR_STATE,
  type SimulatedPermissions,
  type SimulatorState,
  type SimulatorStore,
} from './simulatorState';

export const SIMULATOR_STATE_KEY = 'simulator/state';
const TRACK_KEY = 'simulator/track';
const TICK_INTERVAL_MS = 1000;
const STATIONARY_FIX_INTERVAL_MS = 5000;
const DEFAULT_BATCH_DURATION_S = 60;

export interface Simulator {
  store: SimulatorStore;
  clock: SimulatedClock;
  location: SimulatedLocation;
  server: ServerControl;
  /** Restores the stored state, aligns the clocks and starts real-time playback. */
  start(): Promise<void>;
  getTrack(): PlaybackTrack;
  /** Puts the phone at the start of `track`. */
  loadTrack(track: PlaybackTrack): Promise<void>;
  /** Changes permissions as a user would: in the system settings, with the app behind them. */
  setPermissions(changes: Partial<SimulatedPermissions>): void;
  /** Travels along the track for `durationS`, or to its end, without waiting in real time. */
  moveAlongTrack(durationS: number, batchDurationS?: number): Promise<void>;
  /** Delivers `durationS` of fixes at the current position, without waiting in real time. */
  holdPosition(durationS: number, batchDurationS?: number): Promise<void>;
  /** Advances the clocks of app and server with no fixes in between. */
  advanceClock(durationS: number): Promise<void>;
}

export function createSimulator(storage: KeyValueStorage, server: ServerControl): Simulator {
  let track = createLangtangDescent();
  let lastOperation = Promise.resolve();
  let lastFixTimeMs = 0;
  const store = createStore(() => ({ ...INITIAL_SIMULATOR_STATE, trackName: track.name }));
  const clock = createSimulatedClock(store);
  const location = createSimulatedLocation(store, () => createCurrentFix(clock.getNowMs()));

  function createCurrentFix(timeMs: number): Fix {
    const { trackElapsedMs, offRouteM } = store.getState();
    const sample = getOffsetSample(track, findSampleIndex(track, trackElapsedMs), offRouteM);
    return createFix(sample, timeMs);
  }

  /** Operations run one at a time, so the app receives fixes in time order. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Moves both clocks to the later of `timeMs` and the server's time. Neither ever goes back. */
  async function advanceClocksTo(timeMs: number): Promise<void> {
    const serverTimeMs = await server.advanceClockTo(timeMs).catch((error: unknown) => {
      console.warn('The development server did not advance its clock.', error);
      return timeMs;
    });
    const targetMs = serverTimeMs - timeMs > CLOCK_TOLERANCE_MS ? serverTimeMs : timeMs;
    const differenceMs = Math.max(targetMs - clock.getNowMs(), 0);
    store.setState({ clockOffsetMs: store.getState().clockOffsetMs + differenceMs });
  }

  /** Timers run last: otherwise the app would see a gap in the fixes that never happened. */
  async function deliverBatch(fixes: Fix[], endMs: number): Promise<void> {
    if (endMs > clock.getNowMs()) await advanceClocksTo(endMs);
    lastFixTimeMs = fixes.at(-1)?.timeMs ?? lastFixTimeMs;
    await location.deliverFixes(fixes);
    clock.runDueTimers();
  }

  function takeMovingFixes(startMs: number, durationMs: number): Fix[] {
    const { trackElapsedMs, offRouteM } = store.getState();
    const endElapsedMs = Math.min(trackElapsedMs + durationMs, getTrackDurationMs(track));
    const firstIndex = trackElapsedMs === 0 ? 0 : findSampleIndex(track, trackElapsedMs) + 1;
    store.setState({ trackElapsedMs: endElapsedMs });
    return range(firstIndex, findSampleIndex(track, endElapsedMs) + 1).map((index) => {
      const sample = getOffsetSample(track, index, offRouteM);
      return createFix(sample, startMs + sample.elapsedMs - trackElapsedMs);
    });
  }

  function takeStationaryFixes(startMs: number, durationMs: number): Fix[] {
    const firstMs = Math.max(lastFixTimeMs + STATIONARY_FIX_INTERVAL_MS, startMs);
    return range(firstMs, startMs + durationMs + 1, STATIONARY_FIX_INTERVAL_MS).map(
      createCurrentFix,
    );
  }

  async function deliverInBatches(
    takeFixes: typeof takeMovingFixes,
    durationMs: number,
    batchDurationMs: number,
  ): Promise<void> {
    const endMs = clock.getNowMs() + durationMs;
    for (const startMs of range(endMs - durationMs, endMs, batchDurationMs)) {
      const batchEndMs = Math.min(startMs + batchDurationMs, endMs);
      await deliverBatch(takeFixes(startMs, batchEndMs - startMs), batchEndMs);
    }
  }

  function getRemainingTrackMs(): number {
    return getTrackDurationMs(track) - store.getState().trackElapsedMs;
  }

  async function runTick(): Promise<void> {
    const { motion, speedFactor } = store.getState();
    const durationMs = TICK_INTERVAL_MS * (motion === 'stopped' ? 1 : speedFactor);
    const startMs = clock.getNowMs() - TICK_INTERVAL_MS;
    const takeFixes = motion === 'moving' ? takeMovingFixes : takeStationaryFixes;
    await deliverBatch(takeFixes(startMs, durationMs), startMs + durationMs);
    if (motion === 'moving' && getRemainingTrackMs() === 0) store.setState({ motion: 'stopped' });
  }

  function scheduleTick(): void {
    setTimeout(() => void enqueueOperation(runTick).finally(scheduleTick), TICK_INTERVAL_MS);
  }

  return {
    store,
    clock,
    location,
    server,
    getTrack: () => track,
    async start() {
      const storedTrack = await storage.getItem(TRACK_KEY);
      const storedState = await storage.getItem(SIMULATOR_STATE_KEY);
      if (storedTrack) track = JSON.parse(storedTrack) as PlaybackTrack;
      if (storedState) store.setState(JSON.parse(storedState) as Partial<SimulatorState>);
      store.subscribe((state) => void storage.setItem(SIMULATOR_STATE_KEY, JSON.stringify(state)));
      await advanceClocksTo(clock.getNowMs());
      scheduleTick();
    },
    loadTrack: (nextTrack) =>
      enqueueOperation(async () => {
        await storage.setItem(TRACK_KEY, JSON.stringify(nextTrack));
        track = nextTrack;
        store.setState({ trackName: track.name, trackElapsedMs: 0, motion: 'stopped' });
        await deliverBatch([createCurrentFix(clock.getNowMs())], clock.getNowMs());
      }),
    setPermissions(changes) {
      const { permissions, isInForeground } = store.getState();
      store.setState({ isInForeground: false, permissions: { ...permissions, ...changes } });
      store.setState({ isInForeground });
    },
    moveAlongTrack: (durationS, batchDurationS = DEFAULT_BATCH_DURATION_S) =>
      enqueueOperation(() => {
        const durationMs = Math.min(durationS * 1000, getRemainingTrackMs());
        return deliverInBatches(takeMovingFixes, durationMs, batchDurationS * 1000);
      }),
    holdPosition: (durationS, batchDurationS = DEFAULT_BATCH_DURATION_S) =>
      enqueueOperation(() =>
        deliverInBatches(takeStationaryFixes, durationS * 1000, batchDurationS * 1000),
      ),
    advanceClock: (durationS) =>
      enqueueOperation(() => deliverBatch([], clock.getNowMs() + durationS * 1000)),
  };
}
