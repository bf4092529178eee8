import { expect } from '@playwright/test';

import type { ApiSession } from '../../dev/demo/apiSession';

/** The account's first listed trip with its days, or null when the server has none. */
export async function fetchTrip({ api }: ApiSession) {
  const { trips } = await api.send({ endpoint: 'GET /trips', acknowledgement: { field: 'trips' } });
  if (!trips[0]) return null;
  const params = { id: trips[0].id };
  return api.send({ endpoint: 'GET /trips/{id}', params, acknowledgement: { field: 'id' } });
}

/** Waits until the server has `dayCount` ended days with all their points, and returns the trip. */
export async function waitForUploadedDays(account: ApiSession, dayCount: number) {
  await expect
    .poll(async () => (await fetchTrip(account))?.days.map((day) => day.isFullyUploaded))
    .toEqual(Array(dayCount).fill(true));
  return (await fetchTrip(account))!;
}
