import type { PhotoSelection, PhotoService, PickedPhoto } from '@adapters/photos';
import { MINUTE_MS } from '@core/durations';
import { load as loadExif } from 'exifreader';

import { answerPermissionPrompt, type SimulatorStore } from '../../simulator/simulatorState';
import { chooseFiles, readBlob } from './chooseFiles';
import { writeFileBlob } from './storage';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Both the camera and the photo library are the browser's file chooser. */
export function createPhotoService(store: SimulatorStore): PhotoService {
  return {
    async takePhoto() {
      answerPermissionPrompt(store, 'camera');
      const isGranted = store.getState().permissions.camera === 'granted';
      return isGranted ? choosePhotos(1) : { status: 'denied', canAskAgain: false };
    },
    pickPhotos: choosePhotos,
    async storePhoto(photo, path) {
      const bitmap = await createImageBitmap(await readBlob(photo.uri));
      const scale = Math.min(MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height), 1);
      const widthPx = Math.round(bitmap.width * scale);
      const heightPx = Math.round(bitmap.height * scale);
      const canvas = new OffscreenCanvas(widthPx, heightPx);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, widthPx, heightPx);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
      await writeFileBlob(path, blob);
      return { byteCount: blob.size, widthPx, heightPx };
    },
  };
}

async function choosePhotos(maxCount: number | null): Promise<PhotoSelection> {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount !== 1 });
  if (files.length === 0) return { status: 'cancelled' };
  const photos = await Promise.all(files.slice(0, maxCount ?? undefined).map(describePhoto));
  return { status: 'selected', photos };
}

async function describePhoto(file: File): Promise<PickedPhoto> {
  // An undecodable file is reported by storePhoto, as on a phone.
  const tags = await loadExif(file, { expanded: true }).catch(() => null);
  const lat = tags?.gps?.Latitude ?? 0;
  const lon = tags?.gps?.Longitude ?? 0;
  const exifTime = tags?.exif?.DateTimeOriginal?.description;
  const utcOffset = tags?.exif?.OffsetTimeOriginal?.description;
  return {
    uri: URL.createObjectURL(file),
    sourceId: `${file.name}:${file.size}`,
    position: lat === 0 && lon === 0 ? null : { lat, lon },
    localTime: exifTime?.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T') ?? null,
    utcOffsetMin: utcOffset ? -Date.parse(`1970-01-01T00:00${utcOffset}`) / MINUTE_MS : null,
  };
}
