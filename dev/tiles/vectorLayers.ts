import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { LegacyFeature } from 'geojson-vt';

import { TILE_SIZE_PX } from './coordinates';
import { clampValue } from './grid';
import type { TileStyle } from './styles';

/** Side length of a tile in the integer coordinates of its vector features. */
export const VECTOR_EXTENT = 4096;

const ROAD_KINDS = ['primary', 'secondary', 'tertiary', 'street'];

type Line = readonly (readonly [x: number, y: number])[];

export function tracePath(lines: readonly Line[], scale: number): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(([x, y], index) => {
      if (index === 0) path.moveTo(x * scale, y * scale);
      else path.lineTo(x * scale, y * scale);
    });
  }
  return path;
}

function traceFeatures(features: LegacyFeature[], kinds: string[]): Path2D {
  const lines = features.flatMap((feature) =>
    feature.type !== 1 && kinds.includes(String(feature.tags?.kind)) ? feature.geometry : [],
  );
  return tracePath(lines, TILE_SIZE_PX / VECTOR_EXTENT);
}

function fillPath(context: SKRSContext2D, path: Path2D, color: string): void {
  context.fillStyle = color;
  context.fill(path);
}

function strokePath(
  context: SKRSContext2D,
  path: Path2D,
  color: string,
  widthPx: number,
  dashPx: number[] = [],
): void {
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.setLineDash(dashPx);
  context.stroke(path);
  context.setLineDash([]);
}

/** Covers everything outside the land polygons, and outlines the coast. */
export function drawSea(context: SKRSContext2D, features: LegacyFeature[], style: TileStyle): void {
  const land = traceFeatures(features, ['land']);
  const sea = new Path2D(land);
  sea.rect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  context.fillStyle = style.sea;
  context.fill(sea, 'evenodd');
  strokePath(context, land, style.water, 0.5);
}

/** Draws borders, inland water, roads and paths. */
export function drawDetails(
  context: SKRSContext2D,
  features: LegacyFeature[],
  z: number,
  style: TileStyle,
): void {
  strokePath(context, traceFeatures(features, ['border']), style.border, z < 5 ? 0.5 : 1);
  if (z < 8) return;

  const scale = clampValue(1.3 ** (z - 12), 0.4, 2.4);
  fillPath(context, traceFeatures(features, ['glacier']), style.glacier);
  fillPath(context, traceFeatures(features, ['water']), style.water);
  strokePath(context, traceFeatures(features, ['river']), style.water, 2 * scale);
  if (z < 10) return;

  const roads = traceFeatures(features, ROAD_KINDS);
  strokePath(context, traceFeatures(features, ['stream']), style.water, 0.8 * scale);
  strokePath(context, traceFeatures(features, ['path', 'track']), style.path, 0.8 * scale, [4, 3]);
  strokePath(context, roads, style.roadCasing, 2.8 * scale);
  strokePath(context, roads, style.road, 1.8 * scale);
}
