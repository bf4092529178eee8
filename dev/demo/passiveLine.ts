import { computeDestination } from '@core/geometry/geodesic';
import { toPosition } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';
import { range } from 'd3-array';

import type { ApiSession } from './apiSession';

const POINT_COUNT = 30;
const POINT_INTERVAL_MS = 60_000;
const POINT_SPACING_M = 500;

/** Gives the free trip a passive line: a synthetic bus ride on its first evening. */
export async function loadPassiveLine({ api }: ApiSession): Promise<void> {
  const list = await api.send({ endpoint: 'GET /trips', acknowledgement: { field: 'trips' } });
  const { freeTripId } = await api.send({
    endpoint: 'GET /entitlements',
    acknowledgement: { field: 'isPro' },
  });
  const trip = list.trips.find(({ id }) => id === freeTripId);
  if (!trip) return;
  const params = { id: trip.id };
  const { days, passiveLines } = await api.send({
    endpoint: 'GET /trips/{id}',
    params,
    acknowledgement: { field: 'id' },
  });
  const dayEnd = decodePolyline(days[0]?.lines.at(-1) ?? '').at(-1);
  const endedAt = days[0]?.endedAt;
  if (passiveLines.length > 0 || !dayEnd || !endedAt) return;

  const points = range(1, POINT_COUNT + 1).map((sequence) => ({
    ...computeDestination(toPosition(dayEnd), 60 + sequence * 2, sequence * POINT_SPACING_M),
    sequence,
    segmentIndex: 0,
    altM: null,
    accuracyM: 100,
    timeMs: Date.parse(endedAt) + sequence * POINT_INTERVAL_MS,
  }));
  await api.send({
    endpoint: 'POST /trips/{id}/passive-points',
    params,
    body: { points },
    acknowledgement: { field: 'tripId' },
  });
}
