import type { ApiSession } from '../../dev/demo/apiSession';
import { LANGTANG_VERTICES } from '../../dev/simulator/demoTracks';
import { SharedTrip } from './sharedTrip';

const TRANSFER_POINT_COUNT = 16;

const DAYS = [
  {
    startPlace: 'Syabru Bensi',
    endPlace: 'Sherpagaon',
    note: 'Straight up from the river, then a balcony path all afternoon.',
    photoNames: ['aitzgorri', 'sunset'],
  },
  {
    startPlace: 'Sherpagaon',
    endPlace: 'Ghoda Tabela',
    note: 'Down into the forest and along the water.',
    photoNames: ['life', 'seeding', 'sunset', 'aitzgorri', 'life'],
  },
  { startPlace: 'Ghoda Tabela', endPlace: 'Kyanjin Gompa', photoNames: ['seeding'] },
];

/** Records the Langtang trek in three days, and leaves the trip active. */
export async function recordTrek(account: ApiSession, { name, hasPhotos = true } = {}) {
  const trip = await SharedTrip.create(account, name);
  const vertexCount = Math.floor((LANGTANG_VERTICES.length - 1) / DAYS.length);
  for (const [index, { photoNames, ...fields }] of DAYS.entries()) {
    const vertices = LANGTANG_VERTICES.slice(index * vertexCount, (index + 1) * vertexCount + 1);
    await trip.startDay(vertices, DAYS.length - index - 1);
    await trip.uploadPoints();
    for (const [photoIndex, photoName] of (hasPhotos ? photoNames : []).entries()) {
      await trip.addPhoto(photoName, 0.3 + photoIndex * 0.13);
    }
    await trip.endDay(fields);
  }
  return trip;
}

/** Records two days of the trek, with the stretch between them in trip mode. */
export async function recordTrekWithTransfer(account: ApiSession) {
  const trip = await SharedTrip.create(account);
  const transferStart = Math.floor(LANGTANG_VERTICES.length * 0.3);
  const transferEnd = 2 * transferStart;
  await trip.startDay(LANGTANG_VERTICES.slice(0, transferStart), 1);
  await trip.uploadPoints();
  await trip.endDay();
  const transfer = LANGTANG_VERTICES.slice(transferStart, transferEnd);
  const interval = Math.ceil(transfer.length / TRANSFER_POINT_COUNT);
  await trip.uploadPassivePoints(transfer.filter((_, index) => index % interval === 0));
  await trip.startDay(LANGTANG_VERTICES.slice(transferEnd));
  await trip.uploadPoints();
  await trip.endDay();
  return trip;
}

export function loadPublicPage(account: ApiSession, tripId: string) {
  return account.api.send({
    endpoint: 'GET /trips/{id}/public-page',
    params: { id: tripId },
    acknowledgement: { field: 'tripId' },
  });
}
