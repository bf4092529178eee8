import { computeBearingDeg, computeDestination, computeDistanceM } from '@core/geometry/geodesic';
import { pairs, range } from 'd3-array';

import type { TrackVertex } from '../simulator/playbackTrack';
import type { ApiSession } from './apiSession';
import { uploadTrip, type DemoDay } from './uploadTrip';

type Stop = [place: string, lat: number, lon: number, altM: number];

const VERTEX_COUNT_PER_DAY = 200;

const CAMINO_INGLES_STOPS: Stop[] = [
  ['Ferrol', 43.4832, -8.2369, 10],
  ['Pontedeume', 43.4075, -8.1718, 10],
  ['Betanzos', 43.2809, -8.2112, 35],
  ['Hospital de Bruma', 43.1301, -8.3369, 390],
  ['Sigüeiro', 42.9686, -8.4424, 235],
  ['Santiago de Compostela', 42.8806, -8.5446, 255],
];

const WEST_HIGHLAND_WAY_STOPS: Stop[] = [
  ['Tyndrum', 56.4362, -4.7119, 230],
  ['Bridge of Orchy', 56.5174, -4.7685, 165],
  ['Kingshouse', 56.6509, -4.8405, 245],
  ['Kinlochleven', 56.7139, -4.9626, 15],
  ['Fort William', 56.8165, -5.1121, 10],
];

/** Two past trips. Their stops are real; the lines and hills between them are synthetic. */
export async function loadFinishedTrips(session: ApiSession): Promise<void> {
  await uploadTrip(session, {
    name: 'Camino Inglés',
    timeZone: 'Europe/Madrid',
    startDaysAgo: 460,
    isFinished: true,
    days: pairs(CAMINO_INGLES_STOPS, createWindingDay),
  });
  await uploadTrip(session, {
    name: 'Tyndrum to Fort William',
    timeZone: 'Europe/London',
    startDaysAgo: 190,
    isFinished: true,
    days: pairs(WEST_HIGHLAND_WAY_STOPS, createWindingDay),
  });
}

function createWindingDay(startStop: Stop, endStop: Stop): DemoDay {
  const [startPlace, startLat, startLon, startAltM] = startStop;
  const [endPlace, endLat, endLon, endAltM] = endStop;
  const start = { lat: startLat, lon: startLon };
  const end = { lat: endLat, lon: endLon };
  const lengthM = computeDistanceM(start, end);
  const bearingDeg = computeBearingDeg(start, end);

  const vertices = range(VERTEX_COUNT_PER_DAY + 1).map((index): TrackVertex => {
    const fraction = index / VERTEX_COUNT_PER_DAY;
    const straight = computeDestination(start, bearingDeg, lengthM * fraction);
    const sidewaysM = lengthM * 0.09 * computeWave(fraction, lengthM);
    const hillM = 130 * (2 * Math.sin(Math.PI * fraction) + computeWave(fraction, bearingDeg));
    return {
      ...computeDestination(straight, bearingDeg + 90, sidewaysM),
      altM: Math.round(startAltM + (endAltM - startAltM) * fraction + hillM),
    };
  });
  return { vertices, edits: { startPlace, endPlace } };
}

/** An irregular wave of amplitude below 2 that is 0 where `fraction` is 0 or 1. */
function computeWave(fraction: number, phase: number): number {
  const harmonics = [1, 2.7, 6.1, 13.3].map(
    (frequency) => Math.sin(frequency * (7 * fraction + phase)) / frequency,
  );
  return Math.sin(Math.PI * fraction) * harmonics.reduce((sum, value) => sum + value);
}
