import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ApiSession } from '../../dev/demo/apiSession';
import { DEMO_PHOTO_DIRECTORY } from '../../dev/demo/langtangPhotos';
import { fetchTrip } from './serverTrips';

export const TEXT_FILE = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

/** An image without EXIF tags. The picker tells files apart by `name`. */
export function createPhotoFile(name: string, demoName = 'seeding') {
  const buffer = readFileSync(path.join(DEMO_PHOTO_DIRECTORY, `${demoName}.jpg`));
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** The photos of the account's first listed trip, oldest first. */
export async function fetchPhotos(account: ApiSession) {
  const params = { id: (await fetchTrip(account))!.id };
  const acknowledgement = { field: 'tripId' } as const;
  return (await account.api.send({ endpoint: 'GET /trips/{id}/photos', params, acknowledgement }))
    .photos;
}
