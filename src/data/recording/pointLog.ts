import type { FileStorage } from '@adapters/storage';
import type { TrackPoint } from '@core/track/trackPoint';

/** The extension carries the format version. */
const FILE_EXTENSION = '.points.v1';

type PointRecord = [
  sequence: number,
  segmentIndex: number,
  timeMs: number,
  lat: number,
  lon: number,
  altM: number | null,
  accuracyM: number,
];

/** An append-only file of points, one JSON array a line. */
export interface PointLog {
  /** In sequence order, without torn and repeated records. */
  readPoints(): Promise<TrackPoint[]>;
  /** After a rejection, append the same points again. */
  appendPoints(points: readonly TrackPoint[]): Promise<void>;
  remove(): Promise<void>;
}

/** The line break comes first, so that a record never continues the line of a torn one. */
function formatRecord(point: TrackPoint): string {
  const { sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM } = point;
  const record: PointRecord = [sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM];
  return `\n${JSON.stringify(record)}`;
}

/** A torn record lacks its closing bracket, so it is never valid JSON. */
function parseRecord(line: string): TrackPoint | null {
  try {
    const [sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM]: PointRecord =
      JSON.parse(line);
    return { sequence, segmentIndex, timeMs, lat, lon, altM, accuracyM };
  } catch {
    return null;
  }
}

export function createPointLog(files: FileStorage, pathWithoutExtension: string): PointLog {
  const path = pathWithoutExtension + FILE_EXTENSION;
  return {
    async readPoints() {
      const points: TrackPoint[] = [];
      let lastSequence = 0;
      for (const line of (await files.readText(path))?.split('\n') ?? []) {
        const point = parseRecord(line);
        if (point && point.sequence > lastSequence) {
          points.push(point);
          lastSequence = point.sequence;
        }
      }
      return points;
    },
    appendPoints: (points) => files.appendText(path, points.map(formatRecord).join('')),
    remove: () => files.deletePath(path),
  };
}

/** At most `limit` points whose sequence exceeds `sequence`. The cost is that of the backlog. */
export function slicePointsAfter(
  points: readonly TrackPoint[],
  sequence: number,
  limit: number,
): TrackPoint[] {
  let startIndex = points.length;
  while ((points[startIndex - 1]?.sequence ?? 0) > sequence) startIndex -= 1;
  return points.slice(startIndex, startIndex + limit);
}
