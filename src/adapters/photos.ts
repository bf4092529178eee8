import type { Position } from '@core/position';

/** An image in temporary storage. Pass it to `storePhoto` to keep it. */
export interface PickedPhoto {
  uri: string;
  /** Equal each time the same library image is picked on this phone. */
  sourceId: string;
  /** The EXIF position in signed degrees; null when it is missing or 0,0. */
  position: Position | null;
  /** The EXIF wall-clock time as `YYYY-MM-DDTHH:mm:ss`, or null. */
  localTime: string | null;
  /** Minutes east of UTC for `localTime`, or null. Android's picker removes it. */
  utcOffsetMin: number | null;
}

export type PhotoSelection =
  | { status: 'selected'; photos: PickedPhoto[] }
  | { status: 'cancelled' }
  /** `canAskAgain` is false when only the system settings can grant the permission. */
  | { status: 'denied'; canAskAgain: boolean };

export interface StoredPhoto {
  byteCount: number;
  widthPx: number;
  heightPx: number;
}

export interface PhotoService {
  /** Opens the camera, asking for permission first. A selection holds exactly one photo. */
  takePhoto(): Promise<PhotoSelection>;
  /** Opens the system picker, which needs no permission. A null `maxCount` sets no limit. */
  pickPhotos(maxCount: number | null): Promise<PhotoSelection>;
  /**
   * Writes an upright JPEG without metadata, at most 2,048 px on its longer side, to the
   * `FileStorage` path `path`. Rejects when the image cannot be decoded.
   */
  storePhoto(photo: PickedPhoto, path: string): Promise<StoredPhoto>;
}
