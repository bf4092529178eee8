import { ascending } from 'd3-array';

import type { Position } from '../position';

export type PhotoSource = 'camera' | 'import';

export type ImageSize = 'thumbnail' | 'display';

/** Every status but `uploaded` means that the photo exists only on this phone. */
export type PhotoStatus = 'uploaded' | 'queued' | 'unplaced' | 'needsPro' | 'refused';

export interface Photo {
  id: string;
  tripId: string;
  dayId: string | null;
  /** Null until the photo is placed. */
  position: Position | null;
  takenAtMs: number;
  source: PhotoSource;
  /** Equal each time the same image is imported. Null for a camera photo. */
  fingerprint: string | null;
  status: PhotoStatus;
  /** A sentence for the user when `status` is `refused`, and otherwise null. */
  refusalCause: string | null;
}

export type PhotoKey = Pick<Photo, 'id' | 'tripId'>;

/** Oldest first. */
export function comparePhotos(a: Photo, b: Photo): number {
  return a.takenAtMs - b.takenAtMs || ascending(a.id, b.id);
}

export function filterByStatus(photos: readonly Photo[], status: PhotoStatus): Photo[] {
  return photos.filter((photo) => photo.status === status);
}
