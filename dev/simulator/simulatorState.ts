import type { PermissionStatus } from '@adapters/common';
import type { LocationPermissions, TrackingMode } from '@adapters/location';
import type { StoreApi } from 'zustand/vanilla';

/** How far "Leave the route" moves the phone: beyond the 100 m at which the app nudges. */
export const OFF_ROUTE_DISTANCE_M = 150;

export interface SimulatedPermissions extends LocationPermissions {
  camera: PermissionStatus;
  notifications: PermissionStatus;
}

/** The condition of the simulated phone. It is stored, so it survives a restart of the app. */
export interface SimulatorState {
  /** Simulated time minus real time. */
  clockOffsetMs: number;
  trackName: string;
  /** The playback position, from the start of the track. */
  trackElapsedMs: number;
  /** `stopped` and `still` both hold the position; only `still` runs at `speedFactor`. */
  motion: 'stopped' | 'moving' | 'still';
  /** Simulated seconds per real second. */
  speedFactor: number;
  /** Sideways distance between the reported position and the track. */
  offRouteM: number;
  hasGpsSignal: boolean;
  trackingMode: TrackingMode;
  permissions: SimulatedPermissions;
  /** The simulated user's answer to the next permission prompts. */
  promptAnswer: 'granted' | 'denied';
  isOnline: boolean;
  isInForeground: boolean;
  batteryPercent: number;
  isBatteryRestricted: boolean;
  /** The simulated user's answer to the store's purchase sheet; `failure` is a store error. */
  purchaseOutcome: 'purchased' | 'cancelled' | 'failure';
  /** The store account's newest receipt token, which `restore` returns. */
  receiptToken: string | null;
  /** What the app last asked the system to open, such as a URL or the settings. */
  lastSystemRequest: string | null;
}

export type SimulatorStore = StoreApi<SimulatorState>;

export const INITIAL_SIMULATOR_STATE: SimulatorState = {
  clockOffsetMs: 0,
  trackName: '',
  trackElapsedMs: 0,
  motion: 'stopped',
  speedFactor: 60,
  offRouteM: 0,
  hasGpsSignal: true,
  trackingMode: 'off',
  permissions: {
    foreground: 'undetermined',
    background: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
    isPrecise: true,
    areServicesEnabled: true,
  },
  promptAnswer: 'granted',
  isOnline: true,
  isInForeground: true,
  batteryPercent: 82,
  isBatteryRestricted: false,
  purchaseOutcome: 'purchased',
  receiptToken: null,
  lastSystemRequest: null,
};

export type PermissionName = 'foreground' | 'background' | 'camera' | 'notifications';

/** Answers a permission prompt. As on a phone, only an undetermined permission shows one. */
export function answerPermissionPrompt(store: SimulatorStore, name: PermissionName): void {
  const { permissions, promptAnswer } = store.getState();
  if (permissions[name] !== 'undetermined') return;
  store.setState({ permissions: { ...permissions, [name]: promptAnswer } });
}

/** Calls `listener` whenever the value of `key` changes. */
export function subscribeToField<Key extends keyof SimulatorState>(
  store: SimulatorStore,
  key: Key,
  listener: (value: SimulatorState[Key]) => void,
): () => void {
  return store.subscribe((state, previous) => {
    if (state[key] !== previous[key]) listener(state[key]);
  });
}
