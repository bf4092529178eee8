import { DEFAULT_GUARDIAN_DRAFT } from '@core/safety/guardian';
import { getReturnTimeMs } from '@core/safety/returnTime';
import { formatGuardian } from '@data/safety/guardianRepository';

import type { ApiSession } from './apiSession';
import { createDemoId } from './demoId';
import { LANGTANG_TRIP_NAME } from './langtangTrip';

const TIME_ZONE = 'Asia/Kathmandu';
const DAYS_UNTIL_RETURN = 30;

/** A Guardian for the active trip, whose messages arrive in the outbox. */
export async function loadDemoGuardian(session: ApiSession): Promise<void> {
  const { api, server } = session;
  const id = createDemoId(session, LANGTANG_TRIP_NAME);
  const { trips } = await api.send({ endpoint: 'GET /trips', acknowledgement: { field: 'trips' } });
  if (!trips.some((trip) => trip.id === id && trip.state === 'active')) return;

  const returnAtMs = getReturnTimeMs(await server.getNowMs(), TIME_ZONE, DAYS_UNTIL_RETURN);
  await api.send({
    endpoint: 'PUT /trips/{id}/guardian',
    params: { id },
    body: formatGuardian({
      ...DEFAULT_GUARDIAN_DRAFT,
      returnAtMs,
      name: 'Tom',
      contact: 'guardian@daymark.test',
      timeZone: TIME_ZONE,
      // The earliest possible change, so that any save or removal in the app outranks it.
      changedAtMs: 1,
    }),
    acknowledgement: { field: 'tripId' },
  });
}
