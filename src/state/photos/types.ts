import type { PickedPhoto } from '@adapters/photos';
import type { ImageSize, Photo, PhotoKey } from '@core/photo/photo';
import type { Position } from '@core/position';
import type { StoreApi } from 'zustand/vanilla';

import type { LoadStatus } from '../loadStatus';

export interface ImportFailure {
  /** The photo's 1-based position in the user's selection. */
  photoNumber: number;
  /** `unreadable`: the image could not be decoded or its file written. */
  cause: 'unreadable' | 'storageFull';
}

export interface PhotoImport {
  tripId: string;
  totalCount: number;
  processedCount: number;
  addedIds: string[];
  duplicateCount: number;
  failures: ImportFailure[];
  isRunning: boolean;
}

export interface PhotosState {
  /** Oldest first. A trip's entry is absent until `loadPhotos`, unless it has queued photos. */
  photosByTripId: Record<string, Photo[]>;
  statusByTripId: Record<string, LoadStatus>;
  /** The running import, or the latest one until it is dismissed. */
  photoImport: PhotoImport | null;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface PhotosService {
  store: StoreApi<PhotosState>;
  /** Publishes the cached photos, then the server's. Never rejects; see `statusByTripId`. */
  loadPhotos(tripId: string): Promise<void>;
  /** Null when `signal` aborts first. Rejects when the image needs a download and that fails. */
  loadImageUri(photo: PhotoKey, size: ImageSize, signal: AbortSignal): Promise<string | null>;
  /** Opens the share sheet. Resolves to false if the image needs a download and that fails. */
  sharePhoto(photo: PhotoKey): Promise<boolean>;
  /** Adds the photo to the active trip at the current fix, and resolves to it. */
  addCameraPhoto(picked: PickedPhoto): Promise<Photo>;
  /** Reports each photo's outcome in `photoImport`. Waits for an import that is running. */
  importPhotos(tripId: string, picked: readonly PickedPhoto[]): Promise<void>;
  /** Stops a running import after its current photo, or dismisses a finished one. */
  closeImport(): void;
  placePhoto(photo: PhotoKey, position: Position): Promise<void>;
  /** Queues a refused photo again. */
  retryPhoto(photo: PhotoKey): Promise<void>;
  deletePhoto(photo: PhotoKey): Promise<void>;
}
