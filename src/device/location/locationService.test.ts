import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { setAppState } from '../../../test/device/appState';
import { flushPromises } from '../../../test/support/fakeClock';
import { createLocationService } from './locationService';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), getTaskOptionsAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location/src/Location.types'),
  Accuracy: jest.requireActual('expo-location/src/Location.types').LocationAccuracy,
  ActivityType: jest.requireActual('expo-location/src/Location.types').LocationActivityType,
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const isIos = Platform.OS === 'ios';
const startUpdates = jest.mocked(Location.startLocationUpdatesAsync);
const removeWatch = jest.fn();

/** At 0,0 the EGM96 geoid is 17.16 m above the ellipsoid. */
function createLocation(timestamp, coords = {}) {
  return {
    timestamp,
    coords: {
      latitude: 0,
      longitude: 0,
      altitude: 117.16,
      altitudeAccuracy: 4,
      accuracy: 5,
      ...coords,
    },
  };
}

function createService({ hasHandler = true } = {}) {
  const service = createLocationService({ reportError: jest.fn() });
  const fixes = [];
  const setHandler = () => service.setFixHandler(async (batch) => void fixes.push(...batch));
  if (hasHandler) setHandler();
  return { service, fixes, setHandler };
}

function runTask(...locations) {
  return TaskManager.defineTask.mock.lastCall[1]({ data: { locations }, error: null });
}

function emitWatchLocation(location) {
  Location.watchPositionAsync.mock.lastCall[1](location);
}

beforeEach(() => {
  setAppState('active');
  startUpdates.mockResolvedValue();
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('task fixes', () => {
  it('have a sea-level altitude and a whole-millisecond time', async () => {
    const { fixes } = createService();
    await runTask(createLocation(1000.4));
    expect(fixes).toEqual([
      { lat: 0, lon: 0, altM: expect.closeTo(100), accuracyM: 5, timeMs: 1000 },
    ]);
  });

  it.each([
    [{ altitude: 0 }, { altM: null }],
    [{ altitudeAccuracy: -1 }, { altM: null }],
    [{ accuracy: 0 }, { accuracyM: null }],
    [{ accuracy: -1 }, { accuracyM: null }],
  ])('map %j to %j', async (coords, expected) => {
    const { fixes } = createService();
    await runTask(createLocation(1000, coords));
    expect(fixes).toMatchObject([expected]);
  });

  it('wait in order for the handler, and keep the task open until then', async () => {
    const { fixes, setHandler } = createService({ hasHandler: false });
    const onSettled = jest.fn();
    const taskRuns = Promise.all([runTask(createLocation(1)), runTask(createLocation(2))]);
    taskRuns.then(onSettled);
    await flushPromises();
    expect(onSettled).not.toHaveBeenCalled();

    setHandler();
    await taskRuns;
    expect(fixes.map((fix) => fix.timeMs)).toEqual([1, 2]);
  });

  it('are absent from a task error', async () => {
    const { fixes } = createService();
    await TaskManager.defineTask.mock.lastCall[1]({ data: null, error: { message: 'No signal' } });
    expect(fixes).toEqual([]);
  });
});

describe('setTrackingMode', () => {
  it('records with no distance filter, no automatic pause and a foreground service', async () => {
    await createService().service.setTrackingMode('continuous');
    expect(startUpdates.mock.lastCall[1]).toMatchObject({
      accuracy: Location.Accuracy.Highest,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  it('reconfigures the same task for passive tracking', async () => {
    const { service } = createService();
    await service.setTrackingMode('continuous');
    await service.setTrackingMode('passive');
    const [[firstName], [secondName, options]] = startUpdates.mock.calls;
    expect(secondName).toBe(firstName);
    expect(options).toMatchObject({ accuracy: Location.Accuracy.Balanced, distanceInterval: 500 });
    expect(options).not.toHaveProperty('foregroundService');
  });

  it('stops a task whose start was still in progress', async () => {
    const { service } = createService();
    startUpdates.mockImplementation(async () => {
      await flushPromises();
      Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    });
    await Promise.all([service.setTrackingMode('continuous'), service.setTrackingMode('off')]);
    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  it('does not stop a task that is not running', async () => {
    await createService().service.setTrackingMode('off');
    expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it('rejects when the task cannot start, and starts it on the next foreground', async () => {
    const { service } = createService();
    startUpdates.mockRejectedValueOnce(new Error('Location services are disabled'));
    await expect(service.setTrackingMode('continuous')).rejects.toThrow('disabled');

    setAppState('background');
    setAppState('active');
    await flushPromises();
    expect(startUpdates).toHaveBeenCalledTimes(2);
  });

  it('leaves a running Android task alone in the background', async () => {
    setAppState('background');
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
    TaskManager.getTaskOptionsAsync.mockResolvedValue({ distanceInterval: 0 });
    await createService().service.setTrackingMode('continuous');
    expect(startUpdates).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });

  it('requests no Android foreground service from the background', async () => {
    setAppState('background');
    await createService().service.setTrackingMode('continuous');
    expect('foregroundService' in startUpdates.mock.lastCall[1]).toBe(isIos);
  });
});

describe('fallback watch', () => {
  it('delivers each instant once, and ends when the task delivers', async () => {
    const { service, fixes } = createService();
    await service.setTrackingMode('continuous');
    emitWatchLocation(createLocation(1000));
    emitWatchLocation(createLocation(2000));
    await runTask(createLocation(1000), createLocation(2000), createLocation(3000));
    emitWatchLocation(createLocation(4000));
    await flushPromises();
    expect(fixes.map((fix) => fix.timeMs)).toEqual([1000, 2000, 3000]);
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });

  it('contributes an altitude only where its datum is the task’s', async () => {
    const { service, fixes } = createService();
    await service.setTrackingMode('continuous');
    emitWatchLocation(createLocation(1000));
    expect(fixes[0].altM).toEqual(isIos ? null : expect.closeTo(100));
  });

  it('ends when tracking stops', async () => {
    const { service } = createService();
    await service.setTrackingMode('continuous');
    await service.setTrackingMode('off');
    expect(removeWatch).toHaveBeenCalledTimes(1);
  });
});

describe('foreground calls', () => {
  it('convert the altitude on Android only', () => {
    const listener = jest.fn();
    createService().service.watchPosition(listener);
    emitWatchLocation(createLocation(1000));
    expect(listener.mock.lastCall[0].altM).toBeCloseTo(isIos ? 117.16 : 100);
  });

  it('have no last known fix without permission', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await createService().service.getLastKnownFix()).toBeNull();
    expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
  });

  it.each([
    [{ ios: { accuracy: 'full' }, android: { accuracy: 'fine' } }, true],
    [{ ios: { accuracy: 'reduced' }, android: { accuracy: 'coarse' } }, false],
  ])('read the precision from %j', async (details, isPrecise) => {
    const foreground = { granted: true, [Platform.OS]: details[Platform.OS] };
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
    Location.getBackgroundPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    expect(await createService().service.getPermissions()).toEqual({
      foreground: 'granted',
      background: 'denied',
      isPrecise,
      areServicesEnabled: true,
    });
  });
});
