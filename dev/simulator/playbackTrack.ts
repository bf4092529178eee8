import { computeBearingDeg, computeDestination, computeDistanceM } from '@core/geometry/geodesic';
import type { GpxDocument } from '@core/gpx/gpxDocument';
import { GPX_ACCURACY_M } from '@core/gpx/recordGpx';
import type { Fix, Position } from '@core/position';
import { bisector } from 'd3-array';

const MAX_SAMPLE_SPACING_M = 15;
const LEVEL_WALKING_SPEED_MPS = 1.15;
const ASCENT_SPEED_MPS = 0.2;
/** The direction of travel is taken over this many samples on each side. */
const HEADING_WINDOW = 5;

export interface TrackVertex extends Position {
  altM: number | null;
}

export interface TrackSample extends TrackVertex {
  elapsedMs: number;
}

/** What the simulated GPS plays: at least one sample, in time order, the first at 0 ms. */
export interface PlaybackTrack {
  name: string;
  samples: TrackSample[];
}

/** Times a line at a walker's pace, slower uphill, with a sample every few metres. */
export function createWalkingTrack(name: string, vertices: TrackVertex[]): PlaybackTrack {
  const samples: TrackSample[] = [];
  for (const vertex of vertices) {
    const start = samples.at(-1);
    if (!start) samples.push({ ...vertex, elapsedMs: 0 });
    else samples.push(...interpolateLeg(start, vertex));
  }
  return { name, samples };
}

/** Keeps a recording's own timing; a line with any point untimed is walked instead. */
export function createGpxTrack(document: GpxDocument): PlaybackTrack {
  const name = document.name ?? 'GPX file';
  const points = document.lines.flat();
  const startMs = points[0]?.timeMs ?? 0;
  const samples = points.flatMap(({ lat, lon, altM, timeMs }) =>
    timeMs === null ? [] : [{ lat, lon, altM, elapsedMs: timeMs - startMs }],
  );
  if (samples.length < points.length) return createWalkingTrack(name, points);
  return { name, samples: samples.sort((first, second) => first.elapsedMs - second.elapsedMs) };
}

export function getTrackDurationMs(track: PlaybackTrack): number {
  return track.samples.at(-1)?.elapsedMs ?? 0;
}

/** The index of the last sample at or before `elapsedMs`. */
export function findSampleIndex(track: PlaybackTrack, elapsedMs: number): number {
  const { right } = bisector((sample: TrackSample) => sample.elapsedMs);
  return Math.max(right(track.samples, elapsedMs) - 1, 0);
}

/** The sample at `index`, moved `offsetM` to the left of the direction of travel. */
export function getOffsetSample(track: PlaybackTrack, index: number, offsetM: number): TrackSample {
  const sample = track.samples[index];
  if (!sample) throw new RangeError(`Track "${track.name}" has no sample at index ${index}.`);
  if (offsetM === 0) return sample;
  const behind = track.samples[index - HEADING_WINDOW] ?? sample;
  const ahead = track.samples[index + HEADING_WINDOW] ?? sample;
  return {
    ...sample,
    ...computeDestination(sample, computeBearingDeg(behind, ahead) - 90, offsetM),
  };
}

export function createFix({ lat, lon, altM }: TrackVertex, timeMs: number): Fix {
  return { lat, lon, altM, accuracyM: GPX_ACCURACY_M, timeMs };
}

function interpolateLeg(start: TrackSample, end: TrackVertex): TrackSample[] {
  const lengthM = computeDistanceM(start, end);
  const riseM = start.altM === null || end.altM === null ? null : end.altM - start.altM;
  const durationS = lengthM / LEVEL_WALKING_SPEED_MPS + Math.max(riseM ?? 0, 0) / ASCENT_SPEED_MPS;
  const stepCount = Math.ceil(lengthM / MAX_SAMPLE_SPACING_M);
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const fraction = (stepIndex + 1) / stepCount;
    return {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: start.lon + (end.lon - start.lon) * fraction,
      altM: end.altM === null ? null : end.altM - (riseM ?? 0) * (1 - fraction),
      elapsedMs: start.elapsedMs + Math.round(durationS * 1000 * fraction),
    };
  });
}
