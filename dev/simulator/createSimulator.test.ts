import { DAY_MS, HOUR_MS } from '@core/durations';
import { computeDistanceM } from '@core/geometry/geodesic';
import type { Fix } from '@core/position';
import { pairs } from 'd3-array';

import { createSimulator } from './createSimulator';
import type { ServerControl } from './serverControl';

async function startSimulator(items = new Map<string, string>(), serverOffsetMs = 0) {
  const storage = {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
  const getServerTimeMs = () => Date.now() + serverOffsetMs;
  const server = {
    async advanceClockTo(timeMs: number) {
      serverOffsetMs += Math.max(timeMs - getServerTimeMs(), 0);
      return getServerTimeMs();
    },
  } as ServerControl;
  const simulator = createSimulator(storage, server);
  const fixes: Fix[] = [];
  await simulator.start();
  simulator.setPermissions({ foreground: 'granted' });
  simulator.location.setFixHandler(async (batch) => void fixes.push(...batch));
  await simulator.location.setTrackingMode('continuous');
  return { simulator, fixes, getServerTimeMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('playback at 300 times real speed delivers fixes at walking speed', async () => {
  const { simulator, fixes } = await startSimulator();
  simulator.store.setState({ motion: 'moving', speedFactor: 300 });
  await jest.advanceTimersByTimeAsync(10_000);

  const speedsMps = pairs(fixes, (a, b) => computeDistanceM(a, b) / ((b.timeMs - a.timeMs) / 1000));
  expect(fixes.at(-1)!.timeMs - fixes[0]!.timeMs).toBeGreaterThan(2_980_000);
  expect(Math.min(...speedsMps)).toBeGreaterThan(0);
  expect(Math.max(...speedsMps)).toBeLessThan(1.2);
});

test('travel advances the clocks of app and server together', async () => {
  const { simulator, getServerTimeMs } = await startSimulator();
  await simulator.moveAlongTrack(3600);

  expect(simulator.clock.getNowMs()).toBe(Date.now() + HOUR_MS);
  expect(getServerTimeMs()).toBe(simulator.clock.getNowMs());
});

test('the clock catches up with a server that is ahead', async () => {
  const { simulator } = await startSimulator(new Map(), DAY_MS);

  expect(simulator.clock.getNowMs()).toBe(Date.now() + DAY_MS);
});

test('advancing the clock runs only the timers that are due', async () => {
  const { simulator } = await startSimulator();
  const [dueCallback, laterCallback] = [jest.fn(), jest.fn()];
  simulator.clock.scheduleTimeout(dueCallback, 60_000);
  simulator.clock.scheduleTimeout(laterCallback, 61_000);
  await simulator.advanceClock(60);

  expect(dueCallback).toHaveBeenCalledTimes(1);
  expect(laterCallback).not.toHaveBeenCalled();
});

test('leaving the route moves the position by offRouteM', async () => {
  const { simulator, fixes } = await startSimulator();
  await simulator.holdPosition(5);
  simulator.store.setState({ offRouteM: 150 });
  await simulator.holdPosition(5);

  expect(computeDistanceM(fixes[0]!, fixes.at(-1)!)).toBeCloseTo(150);
});

test('a restart keeps the position and the time', async () => {
  const items = new Map<string, string>();
  const first = await startSimulator(items);
  await first.simulator.moveAlongTrack(3600);
  const second = await startSimulator(items);

  expect(await second.simulator.location.getLastKnownFix()).toEqual(
    await first.simulator.location.getLastKnownFix(),
  );
});
