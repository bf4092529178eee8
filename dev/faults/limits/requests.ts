import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@core/durations';
import { encodePolyline } from '@core/geometry/polyline';
import { formatTimestamp } from '@data/api/timestamps';
import { range } from 'd3-array';

import { createPoint } from '../../bench/data/tracks';
import type { Traveller } from '../../bench/data/travellers';
import type { HttpClient } from '../../bench/stack/httpClient';
import { encodeLine } from '../api/entities';
import { createImageForm } from '../images';

export type RequestParts = [requestLine: string, body: object];

export const MIB = 1024 * 1024;
export const ORIGIN = { index: 0, lat: 42, lon: -8, timeMs: Date.now() - HOUR_MS };

export function createLine(pointCount: number): string {
  const points = range(pointCount).map((index) => createPoint(ORIGIN, index));
  return encodePolyline(points.map(({ lon, lat }) => [lon, lat]));
}

export function createRouteRequest(lines: string[], name = 'Route'): RequestParts {
  return [`PUT /routes/${randomUUID()}`, { name, lengthM: 1, lines }];
}

/** The lines that fill a route's largest body with the most points, lines and empty lines. */
export function createDensestLines(): string[][] {
  const byteCount = 12 * MIB - 100;
  return [
    ['??'.repeat(byteCount / 2)],
    Array<string>(Math.floor(byteCount / 7)).fill('????'),
    Array<string>(Math.floor(byteCount / 3)).fill(''),
  ];
}

export function createPhotoRequest(
  { tripId, lat, lon }: Traveller,
  file: Uint8Array,
  fields = {},
): RequestParts {
  const takenAt = formatTimestamp(Date.now());
  const photo = { id: randomUUID(), tripId, lat, lon, takenAt, source: 'camera', ...fields };
  return ['POST /media', createImageForm(photo, file)];
}

export function createClosureRequest(
  { routeId, lat, lon }: { routeId: string; lat: number; lon: number },
  file: Uint8Array,
  fields = {},
): RequestParts {
  const createdAt = formatTimestamp(Date.now());
  const closure = { id: randomUUID(), routeId, lat, lon, createdAt, ...fields };
  return ['POST /closures', createImageForm(closure, file)];
}

/** Stores a private route at the owner's position, and returns a closure request for it. */
export async function prepareClosureRequest(
  http: HttpClient,
  owner: Traveller,
  file: Uint8Array,
): Promise<RequestParts> {
  const { token, tripId: routeId } = owner;
  const [, body] = createRouteRequest([encodeLine(owner)]);
  await http.send(`PUT /routes/${routeId}`, { token, body });
  return createClosureRequest({ ...owner, routeId }, file);
}
