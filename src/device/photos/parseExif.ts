import type { PickedPhoto } from '@adapters/photos';
import type { Position } from '@core/position';

export type ExifTags = Record<string, unknown>;
export type PhotoMetadata = Pick<PickedPhoto, 'position' | 'localTime' | 'utcOffsetMin'>;

/** iOS gives a magnitude and a hemisphere; Android gives a signed value and the hemisphere. */
function parseCoordinate(value: unknown, hemisphere: unknown): number {
  if (typeof value !== 'number') return NaN;
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(value) : value;
}

/** Null when the coordinates are out of range, NaN, or the 0,0 that stands for no position. */
export function toPhotoPosition(lat: number, lon: number): Position | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

function parseLocalTime(value: unknown): string | null {
  const match = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(value));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const localTime = `${year}-${month}-${day}T${time}`;
  // A camera whose clock was never set writes zeros.
  return Number.isNaN(Date.parse(localTime)) ? null : localTime;
}

function parseUtcOffsetMin(value: unknown): number | null {
  const match = /^([+-])(\d\d):(\d\d)$/.exec(String(value));
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Reads the flattened tags that expo-image-picker returns. */
export function parseExif(tags: ExifTags): PhotoMetadata {
  return {
    position: toPhotoPosition(
      parseCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef),
      parseCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef),
    ),
    localTime: parseLocalTime(tags.DateTimeOriginal ?? tags.DateTimeDigitized),
    utcOffsetMin: parseUtcOffsetMin(tags.OffsetTimeOriginal ?? tags.OffsetTimeDigitized),
  };
}
