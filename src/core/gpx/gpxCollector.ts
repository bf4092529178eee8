import { computeDistanceM, isValidPosition } from '@core/geometry/geodesic';

import type { GpxDocument, GpxPoint } from './gpxDocument';
import { GpxError } from './gpxError';
import type { XmlAttributes, XmlVisitor } from './xmlSlices';

/** A `trk` or `rte` element. */
interface Source {
  kind: 'track' | 'route';
  name: string;
}

interface CollectedLine {
  source: Source;
  points: GpxPoint[];
  lengthM: number;
}

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(Z|[+-][\d:]+)?$/;

/** Well above the length of a route's name. A longer name is cut, since it would only use memory. */
const MAX_NAME_LENGTH = 2000;

function appendToName(name: string, text: string): string {
  return (name + text).trimStart().slice(0, MAX_NAME_LENGTH);
}

/** Gathers the tracks and routes of a GPX file from its elements. */
export class GpxCollector implements XmlVisitor {
  private documentName = '';
  private hasWaypoints = false;
  private readonly lines: CollectedLine[] = [];
  private source: Source = { kind: 'track', name: '' };
  private point: GpxPoint | null = null;

  visitElement(path: string, attributes: XmlAttributes): void {
    switch (path) {
      case '/gpx/trk/trkseg/trkpt':
      case '/gpx/rte/rtept':
        this.addPoint(attributes);
        break;
      case '/gpx/trk':
        this.source = { kind: 'track', name: '' };
        break;
      case '/gpx/trk/trkseg':
        this.startLine();
        break;
      case '/gpx/rte':
        this.source = { kind: 'route', name: '' };
        this.startLine();
        break;
      case '/gpx/wpt':
        this.hasWaypoints = true;
        break;
    }
  }

  visitText(path: string, text: string): void {
    switch (path) {
      case '/gpx/trk/trkseg/trkpt/ele':
      case '/gpx/rte/rtept/ele':
        if (this.point) this.point.altM ??= parseDecimal(text);
        break;
      case '/gpx/trk/trkseg/trkpt/time':
      case '/gpx/rte/rtept/time':
        if (this.point) this.point.timeMs ??= parseTimeMs(text);
        break;
      case '/gpx/trk/name':
      case '/gpx/rte/name':
        this.source.name = appendToName(this.source.name, text);
        break;
      case '/gpx/name':
      case '/gpx/metadata/name':
        this.documentName = appendToName(this.documentName, text);
        break;
    }
  }

  /** Routes are used only when no track is usable, since many files hold one path as both. */
  createDocument(): GpxDocument {
    const usableLines = this.lines.filter(({ points }) => points.length >= 2);
    const trackLines = usableLines.filter(({ source }) => source.kind === 'track');
    const lines = trackLines.length > 0 ? trackLines : usableLines;
    const firstSource = lines[0]?.source;
    if (!firstSource) {
      const isWaypointsOnly = this.hasWaypoints && this.point === null;
      throw new GpxError(isWaypointsOnly ? 'waypointsOnly' : 'tooFewPoints');
    }
    // One track's name describes it best; with several, each names only a part.
    const names = lines.every(({ source }) => source === firstSource)
      ? [firstSource.name, this.documentName]
      : [this.documentName, firstSource.name];
    return {
      name: names.map((name) => name.replace(/\s+/g, ' ').trim()).find(Boolean) ?? null,
      lines: lines.map(({ points }) => points),
      pointCount: this.lines
        .filter(({ source }) => source.kind === firstSource.kind)
        .reduce((count, { points }) => count + points.length, 0),
      segmentCount: lines.length,
      lengthM: lines.reduce((sumM, { lengthM }) => sumM + lengthM, 0),
    };
  }

  private startLine(): void {
    this.lines.push({ source: this.source, points: [], lengthM: 0 });
  }

  private addPoint(attributes: XmlAttributes): void {
    const lat = parseDecimal(attributes.lat ?? '') ?? NaN;
    const lon = parseDecimal(attributes.lon ?? '') ?? NaN;
    const point = { lat, lon, altM: null, timeMs: null };
    if (!isValidPosition(point)) throw new GpxError('invalidPosition');
    const line = this.lines[this.lines.length - 1];
    if (!line) throw new GpxError('malformed');
    const previous = line.points[line.points.length - 1];
    if (previous) line.lengthM += computeDistanceM(previous, point);
    line.points.push(point);
    this.point = point;
  }
}

function parseDecimal(text: string): number | null {
  const value = Number(text);
  return Number.isFinite(value) && text.trim() !== '' ? value : null;
}

/** GPX times are UTC, including those without a zone, which `Date.parse` would read as local. */
function parseTimeMs(text: string): number | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  const timeMs = match ? Date.parse(`${match[1]}T${match[2]}${match[3] ?? 'Z'}`) : NaN;
  return Number.isNaN(timeMs) ? null : timeMs;
}
