import type { TrackingMode } from '@adapters/location';
import { createSerialExecutor } from '@core/serialExecutor';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';

const MODES_BY_STRENGTH: TrackingMode[] = ['continuous', 'passive'];

export interface TrackingState {
  /** The strongest requested mode. */
  mode: TrackingMode;
  /** The location task refused `mode`. It is tried again on each foreground. */
  hasError: boolean;
}

/** Shares the one location task between features. */
export interface TrackingService {
  store: StoreApi<TrackingState>;
  /**
   * Replaces the requester's request; `off` withdraws it. Never rejects. Requests are not stored,
   * so repeat yours in an `accountChanged` listener: the task is first configured after those.
   */
  requestTrackingMode(requesterId: string, mode: TrackingMode): Promise<void>;
}

export function createTrackingService({
  adapters,
  events,
}: ServiceContext): TrackingService & { start(): Promise<void>; retryMode(): Promise<void> } {
  const store = createStore<TrackingState>(() => ({ mode: 'off', hasError: false }));
  const runSerially = createSerialExecutor();
  const requestedModes = new Map<string, TrackingMode>();
  let appliedMode: TrackingMode | null = null;
  let isStarted = false;

  function applyMode(): Promise<void> {
    return runSerially(async () => {
      const { mode } = store.getState();
      if (!isStarted || mode === appliedMode) return;
      try {
        await adapters.location.setTrackingMode(mode);
        appliedMode = mode;
      } catch {
        appliedMode = null;
      }
      store.setState({ hasError: appliedMode === null });
    });
  }

  events.foregroundEntered.subscribe(applyMode);

  return {
    store,
    requestTrackingMode(requesterId, requestedMode) {
      requestedModes.set(requesterId, requestedMode);
      const modes = [...requestedModes.values()];
      const mode = MODES_BY_STRENGTH.find((candidate) => modes.includes(candidate)) ?? 'off';
      store.setState({ mode });
      return applyMode();
    },
    start() {
      isStarted = true;
      return applyMode();
    },
    retryMode: applyMode,
  };
}
