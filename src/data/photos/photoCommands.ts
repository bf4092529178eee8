import type { Photo, PhotoKey } from '@core/photo/photo';
import type { Position } from '@core/position';

import type { Command } from '../commands/command';

export function createPhotoDeletionCommand({ id, tripId }: PhotoKey): Command {
  return {
    endpoint: 'DELETE /trips/{id}/photos/{photoId}',
    params: { id: tripId, photoId: id },
    acknowledgement: { field: 'id', value: id },
    tripId,
    refusalMessage: 'A photo could not be deleted.',
  };
}

export function createPhotoMoveCommand(
  { id, tripId }: PhotoKey,
  { lat, lon }: Position,
  changedAtMs: number,
): Command {
  return {
    endpoint: 'PATCH /trips/{id}/photos/{photoId}',
    params: { id: tripId, photoId: id },
    body: { lat, lon, changedAtMs },
    acknowledgement: { field: 'id', value: id },
    tripId,
    refusalMessage: 'A photo could not be moved.',
  };
}

/** True for the commands that `applyPhotoCommand` acts on. */
export function isPhotoCommand({ endpoint }: Command): boolean {
  return endpoint.endsWith('/photos/{photoId}') || endpoint === 'DELETE /days/{id}';
}

/** Deleting a day deletes its photos. */
export function isDeletedBy(photo: Pick<Photo, 'id' | 'dayId'>, command: Command): boolean {
  if (command.endpoint === 'DELETE /days/{id}') return photo.dayId === command.params.id;
  return (
    command.endpoint === 'DELETE /trips/{id}/photos/{photoId}' &&
    photo.id === command.params.photoId
  );
}

export function applyPhotoCommand(photos: Photo[], command: Command): Photo[] {
  if (command.endpoint !== 'PATCH /trips/{id}/photos/{photoId}') {
    return photos.filter((photo) => !isDeletedBy(photo, command));
  }
  const position = { lat: command.body.lat, lon: command.body.lon };
  return photos.map((photo) =>
    photo.id === command.params.photoId ? { ...photo, position } : photo,
  );
}
