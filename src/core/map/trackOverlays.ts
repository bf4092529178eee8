import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';

import { unwrapLines } from '../geometry/antimeridian';
import type { Line } from '../geometry/line';
import type { MapOverlay } from './overlay';

export interface TrackColors {
  track: string;
  trackAlternate: string;
  trackCasing: string;
}

export interface DayLines {
  dayNumber: number;
  lines: Line[];
}

const LINE_WIDTH_PX = 4;
const CASING_WIDTH_PX = 6.5;

/** A day has the same colour on the map, the timeline and the charts. */
export function getDayColor(dayNumber: number, colors: TrackColors): string {
  return dayNumber % 2 === 1 ? colors.track : colors.trackAlternate;
}

function createLineFeatures(lines: readonly Line[], color: string): Feature[] {
  return unwrapLines(lines.filter((line) => line.length >= 2)).map((coordinates) => ({
    type: 'Feature',
    properties: { color },
    geometry: { type: 'LineString', coordinates },
  }));
}

function createCasedOverlay(
  id: string,
  features: Feature[],
  casingColor: string,
  casingCap: 'round' | 'butt' = 'round',
): MapOverlay {
  const data: FeatureCollection = { type: 'FeatureCollection', features };
  const layers: LineLayerSpecification[] = [
    {
      id: `${id}-casing`,
      type: 'line',
      source: id,
      layout: { 'line-cap': casingCap, 'line-join': 'round' },
      paint: { 'line-color': casingColor, 'line-width': CASING_WIDTH_PX },
    },
    {
      id: `${id}-line`,
      type: 'line',
      source: id,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': ['get', 'color'], 'line-width': LINE_WIDTH_PX },
    },
  ];
  return { id, data, layers };
}

export function createDaysOverlay(days: readonly DayLines[], colors: TrackColors): MapOverlay {
  const features = days.flatMap(({ dayNumber, lines }) =>
    createLineFeatures(lines, getDayColor(dayNumber, colors)),
  );
  return createCasedOverlay('days', features, colors.trackCasing);
}

/** The open day's track without its newest points, which change too often to resend with it. */
export function createOpenDayOverlay(
  lines: readonly Line[],
  color: string,
  casingColor: string,
): MapOverlay {
  return createCasedOverlay('open-day', createLineFeatures(lines, color), casingColor);
}

/** Drawn above `createOpenDayOverlay`. A round casing cap would show as a ring at the joint. */
export function createTailOverlay(line: Line, color: string, casingColor: string): MapOverlay {
  return createCasedOverlay('tail', createLineFeatures([line], color), casingColor, 'butt');
}
