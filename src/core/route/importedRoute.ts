import type { Line } from '@core/geometry/line';
import { encodePolyline } from '@core/geometry/polyline';
import { simplifyLines } from '@core/geometry/simplify';

import { MAX_ROUTE_NAME_LENGTH } from './inputSchemas';
import { type Route, SURVEYED_CLOSURE_RANGE_M } from './route';

/** The simplification tolerance of a thumbnail, as a fraction of the route's length. */
const THUMBNAIL_TOLERANCE_RATIO = 1 / 400;
const MAX_THUMBNAIL_LINE_COUNT = 200;

export interface RouteDraft {
  name: string;
  lengthM: number;
  lines: Line[];
}

export function createThumbnailLines(lines: readonly Line[], lengthM: number): string[] {
  const longestLines = [...lines]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_THUMBNAIL_LINE_COUNT);
  return simplifyLines(longestLines, lengthM * THUMBNAIL_TOLERANCE_RATIO).map(encodePolyline);
}

/** A valid route name from the name inside a GPX file, or else from its file name. */
export function suggestRouteName(gpxName: string | null, fileName: string): string {
  const name = (gpxName ?? fileName.replace(/\.(gpx|xml)$/i, '')).replace(/[\p{Cc}\s]+/gu, ' ');
  return [...name.trim()].slice(0, MAX_ROUTE_NAME_LENGTH).join('');
}

export function createImportedRoute(id: string, { name, lengthM, lines }: RouteDraft): Route {
  return {
    id,
    name,
    source: 'gpx',
    network: null,
    countries: [],
    activity: null,
    startPlace: null,
    endPlace: null,
    attribution: null,
    lengthM,
    isOverview: false,
    isPartial: false,
    closureRangeM: SURVEYED_CLOSURE_RANGE_M,
    version: null,
    thumbnailLines: createThumbnailLines(lines, lengthM),
  };
}
