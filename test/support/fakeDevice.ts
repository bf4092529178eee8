import { randomUUID } from 'node:crypto';

import type { Adapters } from '@adapters/adapters';
import type { PermissionStatus } from '@adapters/common';
import type { LocationPermissions, TrackingMode } from '@adapters/location';
import type { Fix } from '@core/position';

import { createFakeClock } from './fakeClock';
import type { FakeServer } from './fakeServer';
import { createFakeTransport, type FakeConnection } from './fakeTransport';
import { createDisk, createMemoryStorage, type ProcessState } from './memoryStorage';

function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

/** The state of a phone that outlives a process. Tests change its fields directly. */
export function createDeviceState() {
  return {
    clock: createFakeClock(),
    disk: createDisk(),
    connection: { fault: null, delayResponse: null } as FakeConnection,
    locationPermissions: {
      foreground: 'granted',
      background: 'granted',
      isPrecise: true,
      areServicesEnabled: true,
    } as LocationPermissions,
    notificationPermission: 'granted' as PermissionStatus,
    trackingMode: 'off' as TrackingMode,
    canStartTracking: true,
    isConnected: true,
    isInForeground: true,
    isBatteryRestricted: false,
    reportedErrors: [] as Error[],
  };
}

export type DeviceState = ReturnType<typeof createDeviceState>;

const createAsyncMock = (result?: unknown) => jest.fn().mockResolvedValue(result);
const createSubscriptionMock = () => jest.fn(() => () => undefined);

/** Adapters that hold no state. A test sets a result with `jest.mocked`. */
function createMockAdapters() {
  const urlTemplates = { light: 'https://tiles.test/{z}/{x}/{y}.png', dark: null };
  return {
    configuration: {
      apiUrl: 'https://api.test',
      appVersion: '1.0.0',
      tiles: { urlTemplates: { standard: urlTemplates, topo: urlTemplates }, attribution: 'Tiles' },
    },
    authorization: {
      isSupported: true,
      getRedirectUri: () => 'daymark://sign-in',
      openAuthorizationUrl: createAsyncMock({ status: 'cancelled' }),
    },
    billing: {
      offerings: createAsyncMock([]),
      purchase: createAsyncMock({ status: 'unavailable' }),
      restore: createAsyncMock({ status: 'unavailable' }),
    },
    documents: {
      pickDocument: createAsyncMock(null),
      getByteCount: createAsyncMock(null),
      readBytes: createAsyncMock(new Uint8Array()),
      subscribeToIncomingDocuments: createSubscriptionMock(),
    },
    lockScreen: { showContent: createAsyncMock(), endDisplay: createAsyncMock() },
    mediaFiles: {
      getDisplayUri: async (path: string) => `file:///${path}`,
      appendFilePart: createAsyncMock(),
      downloadFile: createAsyncMock(),
    },
    photos: {
      takePhoto: createAsyncMock({ status: 'cancelled' }),
      pickPhotos: createAsyncMock({ status: 'cancelled' }),
      storePhoto: createAsyncMock({ byteCount: 1000, widthPx: 400, heightPx: 300 }),
    },
    sharing: {
      copyText: createAsyncMock(),
      shareText: createAsyncMock(),
      shareFile: createAsyncMock(),
    },
    DateTimePicker: jest.fn(() => null),
    MapView: jest.fn(() => null),
    VideoPlayer: jest.fn(() => null),
  };
}

/** The adapters of one run of the app, and the controls that stand for the operating system. */
export function createProcess(device: DeviceState, server: FakeServer) {
  const state: ProcessState = { isKilled: false };
  const connectivity = createListeners<boolean>();
  const foreground = createListeners<boolean>();
  const watchedFixes = createListeners<Fix>();
  let handleFixes: (fixes: Fix[]) => Promise<void>;

  const grantLocation = (scope: 'foreground' | 'background') =>
    jest.fn(async () => {
      device.locationPermissions = { ...device.locationPermissions, [scope]: 'granted' };
    });

  const adapters: Adapters = {
    ...createMockAdapters(),
    ...createMemoryStorage(device.disk, state),
    clock: device.clock,
    crashReporter: { reportError: (error) => void device.reportedErrors.push(error) },
    httpTransport: createFakeTransport(server, device.connection, state),
    location: {
      getPermissions: async () => device.locationPermissions,
      requestForegroundPermission: grantLocation('foreground'),
      requestBackgroundPermission: grantLocation('background'),
      async setTrackingMode(mode) {
        if (!device.canStartTracking && mode !== 'off') throw new Error('The task cannot start');
        device.trackingMode = mode;
      },
      setFixHandler: (handler) => void (handleFixes = handler),
      watchPosition: watchedFixes.subscribe,
      getLastKnownFix: createAsyncMock(null),
    },
    network: {
      subscribe(listener) {
        void Promise.resolve().then(() => listener(device.isConnected));
        return connectivity.subscribe(listener);
      },
    },
    notifications: {
      getPermission: async () => device.notificationPermission,
      requestPermission: jest.fn(async () => void (device.notificationPermission = 'granted')),
      presentNotification: createAsyncMock(),
      scheduleNotification: createAsyncMock(),
      cancelNotification: createAsyncMock(),
      cancelAllNotifications: createAsyncMock(),
      subscribeToResponses: createSubscriptionMock(),
    },
    system: {
      createUuid: randomUUID,
      getLocaleUnits: () => 'km',
      getBatteryPercent: async () => 80,
      isBatteryRestricted: async () => device.isBatteryRestricted,
      openAppSettings: createAsyncMock(),
      openBatterySettings: createAsyncMock(),
      openUrl: createAsyncMock(),
      isInForeground: () => device.isInForeground,
      subscribeToForeground: foreground.subscribe,
      playHaptic: jest.fn(),
    },
  };

  return {
    adapters,
    state,
    handleFixes: (fixes: Fix[]) => handleFixes(fixes),
    emitConnectivity: connectivity.emit,
    emitForeground: foreground.emit,
    emitWatchedFix: watchedFixes.emit,
  };
}
