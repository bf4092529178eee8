/** At 4 bytes a character, this stays under the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 60;

/** A file name that is valid on every system, such as `Camino-Francés-day-2.gpx`. */
export function createFileName(title: string, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Trip'];
  return `${[...words.join('-')].slice(0, MAX_STEM_LENGTH).join('')}.${extension}`;
}
