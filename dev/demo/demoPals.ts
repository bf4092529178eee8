import { MINUTE_MS } from '@core/durations';
import { isRefusal } from '@data/api/apiError';
import type { Schemas } from '@data/api/apiTypes';

import { createLangtangDescent } from '../simulator/demoTracks';
import { findSampleIndex, getOffsetSample, getTrackDurationMs } from '../simulator/playbackTrack';
import { type ApiSession, signInThroughOutbox } from './apiSession';
import { createDemoId } from './demoId';
import { acceptRequests, startVisibleTrip, listPals, uploadPosition } from './palActions';

const UPDATE_INTERVAL_MS = 5000;

/** `leadMin` is how far down the simulator's track each one starts. */
const DEMO_PALS = [
  { name: 'Inês', dayNumber: 2, leadMin: 25, isAnonymous: false, isOnRoute: true },
  { name: 'Jonas', dayNumber: 5, leadMin: 85, isAnonymous: false, isOnRoute: true },
  { name: 'Mei', dayNumber: 1, leadMin: 160, isAnonymous: true, isOnRoute: false },
];

/** Resolves to a function that moves the pals to the server's time and lets them react. */
export async function loadDemoPals(apiUrl: string): Promise<() => Promise<void>> {
  const track = createLangtangDescent();
  const durationMs = getTrackDurationMs(track);
  const pals = await Promise.all(
    DEMO_PALS.map(async (pal, index) => {
      const session = await signInThroughOutbox(apiUrl, `pal-${index + 1}@daymark.test`, pal.name);
      return { ...pal, session, dayId: await startVisibleTrip(session, pal) };
    }),
  );
  let startMs: number | undefined;

  return async () => {
    for (const [index, { session, dayId, leadMin }] of pals.entries()) {
      const nowMs = await session.server.getNowMs();
      startMs ??= nowMs;
      // They turn round at each end of the trek.
      const lapMs = (nowMs - startMs + leadMin * MINUTE_MS) % (2 * durationMs);
      const sampleIndex = findSampleIndex(track, durationMs - Math.abs(durationMs - lapMs));
      await uploadPosition(session, dayId, getOffsetSample(track, sampleIndex, 0));
      await acceptRequests(session);
      if (index === 0) await contactNonDemoPals(session);
    }
  };
}

/** The ids repeat, so each traveller on each trip is cheered and asked once. */
async function contactNonDemoPals(session: ApiSession): Promise<void> {
  const isNonDemoPal = ({ name, isAnonymous }: Schemas['Pal']): boolean =>
    !isAnonymous && !DEMO_PALS.some((pal) => pal.name === name);
  for (const { id: palId, canAskToMeet } of (await listPals(session)).filter(isNonDemoPal)) {
    const body = { id: createDemoId(session, `cheer/${palId}`), palId };
    const acknowledgement = { field: 'id' } as const;
    const message = 'Tea at Langtang village around one?';
    try {
      await session.api.send({ endpoint: 'POST /cheers', body, acknowledgement });
      if (!canAskToMeet) continue;
      await session.api.send({
        endpoint: 'POST /meet',
        body: { id: createDemoId(session, `meet/${palId}`), palId, message },
        acknowledgement,
      });
    } catch (error) {
      // The pal has left, or has asked first.
      if (!isRefusal(error)) throw error;
    }
  }
}

/** Resolves once the pals are loaded, and keeps them walking until the process exits. */
export async function startDemoPals(apiUrl: string): Promise<void> {
  const updatePals = await loadDemoPals(apiUrl);
  async function repeatUpdate(): Promise<void> {
    await updatePals().catch((error: unknown) => console.log(`Demo pals: ${String(error)}`));
    setTimeout(() => void repeatUpdate(), UPDATE_INTERVAL_MS).unref();
  }
  await repeatUpdate();
}
