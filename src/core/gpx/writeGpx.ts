import { wrapLongitude } from '@core/geometry/antimeridian';
import { splitSegments } from '@core/track/trackLines';
import type { TrackPoint } from '@core/track/trackPoint';

export type ExportedPoint = Pick<TrackPoint, 'segmentIndex' | 'lat' | 'lon' | 'altM' | 'timeMs'>;

/** One day. */
export interface ExportedTrack {
  name: string;
  description?: string | null;
  points: readonly ExportedPoint[];
}

/** Characters that XML 1.0 cannot hold in any form, such as control codes and lone surrogates. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const FOOTER = '</gpx>\n';

/** A GPX 1.1 file with one track for each day. */
export function writeGpx(name: string, tracks: readonly ExportedTrack[]): string {
  return writeHeader(name) + tracks.map(writeTrack).join('') + FOOTER;
}

/** The same text as `writeGpx` in consecutive chunks, so a long trip is never all in memory. */
export async function* writeGpxChunks(
  name: string,
  tracks: AsyncIterable<ExportedTrack>,
): AsyncGenerator<string> {
  yield writeHeader(name);
  for await (const track of tracks) yield writeTrack(track);
  yield FOOTER;
}

function writeHeader(name: string): string {
  return (
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Daymark" xmlns="http://www.topografix.com/GPX/1/1">\n' +
    `<metadata><name>${escapeText(name)}</name></metadata>\n`
  );
}

function writeTrack({ name, description, points }: ExportedTrack): string {
  const desc = description ? `<desc>${escapeText(description)}</desc>` : '';
  const segments = splitSegments(points).map(
    (segment) => `<trkseg>\n${segment.map(writePoint).join('')}</trkseg>\n`,
  );
  return `<trk><name>${escapeText(name)}</name>${desc}\n${segments.join('')}</trk>\n`;
}

function writePoint({ lat, lon, altM, timeMs }: ExportedPoint): string {
  const position = `lat="${lat.toFixed(7)}" lon="${wrapLongitude(lon).toFixed(7)}"`;
  const ele = altM === null ? '' : `<ele>${altM.toFixed(2)}</ele>`;
  return `<trkpt ${position}>${ele}<time>${new Date(timeMs).toISOString()}</time></trkpt>\n`;
}

function escapeText(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);
}
