import { formatIsoDate, formatTime } from '@core/format/dateTime';
import { createCanvas } from '@napi-rs/canvas';

/** A big-endian TIFF header, IFD0 with the Exif pointer, and an Exif IFD with DateTimeOriginal. */
const TIFF_PREFIX = Buffer.from(
  '4d4d002a00000008' +
    '000187690004000000010000001a00000000' +
    '000190030002000000140000002c00000000',
  'hex',
);

/** A small JPEG whose only EXIF tag is the local time at which it was taken. */
export function createDatedPhoto(name: string, timeMs: number, timeZone: string) {
  const date = formatIsoDate(timeMs, timeZone).replaceAll('-', ':');
  const dateTime = Buffer.from(`${date} ${formatTime(timeMs, timeZone)}:00\0`);
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), TIFF_PREFIX, dateTime]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const image = createCanvas(64, 48).toBuffer('image/jpeg');
  const buffer = Buffer.concat([image.subarray(0, 2), segmentHeader, exif, image.subarray(2)]);
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}
