import { HOUR_MS } from '@core/durations';
import { encodePolyline } from '@core/geometry/polyline';
import type { Day, Trip } from '@core/trip/trip';

import { START_TIME_MS } from './fakeClock';

const TOTALS = { distanceM: 21_400, movingTimeS: 18_000, climbM: 640, maxAltM: 1_140 };
const LINE = encodePolyline([
  [-1.6, 42.8],
  [-1.8, 42.7],
]);

export function createTripFixture(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    name: 'Camino',
    routeId: null,
    tripMode: false,
    state: 'active',
    startedAtMs: START_TIME_MS,
    endedAtMs: null,
    dayCount: 1,
    totals: TOTALS,
    thumbnailLines: [LINE],
    ...overrides,
  };
}

export function createDayFixture(overrides: Partial<Day> = {}): Day {
  return {
    id: 'day-1',
    tripId: 'trip-1',
    installationId: 'installation-1',
    dayNumber: 1,
    state: 'ended',
    startedAtMs: START_TIME_MS,
    endedAtMs: START_TIME_MS + 6 * HOUR_MS,
    timeZone: 'Europe/Madrid',
    startPlace: null,
    endPlace: null,
    note: null,
    totals: { ...TOTALS, pointCount: 3_600 },
    lines: [LINE],
    profile: [
      [0, 500],
      [21_400, 1_140],
    ],
    ...overrides,
  };
}
