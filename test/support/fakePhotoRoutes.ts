import type { Schemas } from '@data/api/apiTypes';

import type { RouteHandler } from './fakeServer';
import { createError } from './fakeTripRoutes';

const FREE_IMPORT_LIMIT = 20;

interface ParentTables {
  trips: Map<string, unknown>;
  days: Map<string, unknown>;
}

/** `photos` is in the order of upload. */
export function createPhotoRoutes(photos: Map<string, Schemas['Photo']>, tables: ParentTables) {
  const deletedIds = new Set<string>();
  const listPhotos = (tripId: string) =>
    [...photos.values()].filter(
      (photo) => photo.tripId === tripId && (photo.dayId === null || tables.days.has(photo.dayId)),
    );
  const getPhotoId = (path: string) => path.split('/').at(-1)!;

  const routes: Record<string, RouteHandler> = {
    'GET /trips/{id}/photos': ({ id }) => ({ tripId: id, photos: listPhotos(id) }),
    'POST /media': ({ body, user }) => {
      const fields = { dayId: null, fingerprint: null, ...Object.fromEntries(body) };
      const photo = { ...fields, lat: Number(fields.lat), lon: Number(fields.lon) };
      if (photos.has(photo.id)) return photos.get(photo.id);
      if (deletedIds.has(photo.id)) throw createError(410, 'deleted');
      if (!tables.trips.has(photo.tripId)) throw createError(404, 'not_found');
      if (photo.dayId && !tables.days.has(photo.dayId)) throw createError(410, 'deleted');
      const imports = listPhotos(photo.tripId).filter(({ source }) => source === 'import');
      if (imports.some(({ fingerprint }) => fingerprint === photo.fingerprint)) {
        throw createError(409, 'duplicate_photo');
      }
      if (photo.source === 'import' && imports.length >= FREE_IMPORT_LIMIT && !user.isPro) {
        throw createError(402, 'pro_required');
      }
      photos.set(photo.id, photo);
      return photo;
    },
    'PATCH /trips/{id}/photos/{photoId}': ({ path, body: { lat, lon } }) => {
      const photo = photos.get(getPhotoId(path));
      if (!photo) throw createError(410, 'deleted');
      return Object.assign(photo, { lat, lon });
    },
    'DELETE /trips/{id}/photos/{photoId}': ({ path }) => {
      const id = getPhotoId(path);
      photos.delete(id);
      deletedIds.add(id);
      return { id };
    },
  };
  return routes;
}
