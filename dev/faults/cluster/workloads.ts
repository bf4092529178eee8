import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS } from '@core/durations';
import type { Schemas } from '@data/api/apiTypes';
import { formatTimestamp } from '@data/api/timestamps';

import { createGuardianSettings, createSos } from '../../bench/data/safety';
import { createBatch } from '../../bench/data/tracks';
import type { Traveller } from '../../bench/data/travellers';
import { uploadTrip } from '../../bench/data/uploads';
import type { HttpClient } from '../../bench/stack/httpClient';
import { createImage, createImageForm } from '../images';

const BATCH_POINT_COUNT = 5;
const UPLOAD_INTERVAL_MS = 20;
const REEL_POLL_INTERVAL_MS = 500;
const REEL_TIMEOUT_MS = 600_000;
const PROMPT_DURATION_S = 1;

/** Uploads until `signal` aborts, and returns the acknowledged points. None is sent again. */
export async function uploadPointsUntilAborted(
  http: HttpClient,
  { token, dayId, lat, lon }: Traveller,
  signal: AbortSignal,
): Promise<Schemas['TrackPoint'][]> {
  const origin = { index: 0, lat, lon, timeMs: Date.now() - 6 * HOUR_MS };
  const points: Schemas['TrackPoint'][] = [];
  while (!signal.aborted) {
    const body = createBatch(origin, points.length, BATCH_POINT_COUNT);
    await http.send(`POST /days/${dayId}/points`, { token, body });
    points.push(...body.points);
    await sleep(UPLOAD_INTERVAL_MS);
  }
  return points;
}

/** Uploads until `signal` aborts, and returns the ids of the acknowledged photos. */
export async function uploadPhotosUntilAborted(
  http: HttpClient,
  { token, tripId, dayId, lat, lon }: Traveller,
  signal: AbortSignal,
): Promise<string[]> {
  const file = await createImage('jpeg');
  const ids: string[] = [];
  while (!signal.aborted) {
    const [id, takenAt] = [randomUUID(), formatTimestamp(Date.now())];
    const body = createImageForm({ id, tripId, dayId, lat, lon, takenAt, source: 'camera' }, file);
    await http.send('POST /media', { token, body });
    ids.push(id);
    await sleep(UPLOAD_INTERVAL_MS);
  }
  return ids;
}

/** Raises an SOS, or starts a prompt that the server must raise by itself when it expires. */
export async function raiseAlert(
  http: HttpClient,
  traveller: Traveller,
  kind: 'sos' | 'inactivity',
): Promise<void> {
  const body: Schemas['AlertUpload'] = {
    ...createSos(traveller),
    kind,
    state: kind === 'sos' ? 'sent' : 'pending',
    secondsRemaining: PROMPT_DURATION_S,
    guardian: createGuardianSettings(traveller),
  };
  await http.send('POST /alerts', { token: traveller.token, body });
}

/**
 * Renders the reel of one new trip after another until `signal` aborts, and returns their ids.
 * Repeating the request polls a render, and replaces one that a fault has failed.
 */
export async function renderReelsUntilAborted(
  http: HttpClient,
  { token }: Traveller,
  signal: AbortSignal,
): Promise<string[]> {
  const ids: string[] = [];
  while (!signal.aborted) {
    const trip = await uploadTrip({ http, token }, { dayCount: 1, pointCountPerDay: 1000 });
    const deadlineMs = Date.now() + REEL_TIMEOUT_MS;
    let reel: Schemas['Reel'];
    do {
      await sleep(REEL_POLL_INTERVAL_MS);
      const requestLine = `POST /trips/${trip.id}/reels`;
      reel = (await http.send<Schemas['Reel']>(requestLine, { token, body: {} })).readJson();
      if (Date.now() > deadlineMs) throw new Error(`Reel ${reel.id} is still ${reel.state}.`);
    } while (reel.state !== 'ready');
    ids.push(reel.id);
  }
  return ids;
}
