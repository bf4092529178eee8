import { computeDistanceM } from '@core/geometry/geodesic';
import { bisectLeft, cumsum, pairs } from 'd3-array';

import { LANGTANG_VERTICES } from '../simulator/demoTracks';
import type { ApiSession } from './apiSession';
import { uploadTrip, type DemoDay } from './uploadTrip';

export const LANGTANG_TRIP_NAME = 'Langtang Valley';

const STOPS: { place: string; distanceM: number; note?: string }[] = [
  { place: 'Syabru Bensi', distanceM: 0 },
  { place: 'Sherpagaon', distanceM: 7900, note: 'Steep from the first step, and hot by ten.' },
  { place: 'Ghoda Tabela', distanceM: 16_900, note: 'Forest and river all day. Langurs at lunch.' },
  { place: 'Langtang', distanceM: 22_900 },
  { place: 'Kyanjin Gompa', distanceM: Infinity, note: 'Thin air, yak cheese and a clear sky.' },
];

/** The active trip: four days up the valley, the last of them yesterday. */
export function loadLangtangTrip(session: ApiSession): Promise<void> {
  const distancesM = [0, ...cumsum(pairs(LANGTANG_VERTICES, computeDistanceM))];
  const days = pairs(STOPS, (start, end): DemoDay => ({
    vertices: LANGTANG_VERTICES.slice(
      bisectLeft(distancesM, start.distanceM),
      bisectLeft(distancesM, end.distanceM) + 1,
    ),
    edits: { startPlace: start.place, endPlace: end.place, note: end.note },
  }));
  return uploadTrip(session, {
    name: LANGTANG_TRIP_NAME,
    timeZone: 'Asia/Kathmandu',
    startDaysAgo: days.length,
    isFinished: false,
    days,
  });
}
