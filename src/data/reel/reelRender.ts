import type { Clock } from '@adapters/clock';
import type { Units } from '@core/units';

import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/apiTypes';

export const POLL_INTERVAL_MS = 1000;

export interface RenderRequest {
  tripId: string;
  /** Null for the whole trip. */
  dayId: string | null;
  units: Units;
  /** Stops the polling. The server finishes the render, and a later request finds it. */
  signal: AbortSignal;
  /** Receives 0 to 1. */
  onProgress(fraction: number): void;
}

/** Resolves to the ready reel. The server renders only if the content has changed. */
export async function renderReel(
  api: ApiClient,
  clock: Clock,
  { tripId, dayId, units, signal, onProgress }: RenderRequest,
): Promise<Schemas['Reel']> {
  const acknowledgement = { field: 'tripId', value: tripId } as const;
  let reel = await api.send({
    endpoint: 'POST /trips/{id}/reels',
    params: { id: tripId },
    body: { dayId, units },
    acknowledgement,
  });
  while (!signal.aborted && (reel.state === 'queued' || reel.state === 'rendering')) {
    onProgress(reel.progress);
    await new Promise<void>((resolve) => clock.scheduleTimeout(resolve, POLL_INTERVAL_MS));
    reel = await api.send({
      endpoint: 'GET /reels/{id}',
      params: { id: reel.id },
      acknowledgement,
    });
  }
  if (signal.aborted) throw new Error('renderReel was aborted through its signal');
  if (reel.state === 'failed') throw new Error(`The render of reel ${reel.id} failed`);
  return reel;
}
