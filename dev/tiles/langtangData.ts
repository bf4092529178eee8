import { readFileSync } from 'node:fs';

import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { blur2 } from 'd3-array';
import type { Feature } from 'geojson';
import { PbfReader } from 'pbf';

import { getPackageFile } from '../launcher/paths';
import { projectPosition } from './coordinates';
import { LANGTANG_EXTENT } from './elevation';
import type { Grid } from './grid';
import type { Label } from './labelLayout';
import { tracePath } from './vectorLayers';

const CELLS_PER_TILE = 256;
const CONTOUR_INTERVAL_M = 20;
const BLUR_RADIUS_CELLS = 1.2;
const CHANNEL_MAX = 255;

/** Population that gives each place type its label rank. */
const NOMINAL_POPULATIONS: Record<string, number> = { town: 9000, village: 1500, hamlet: 1000 };
const PEAK_NOMINAL_POPULATION = 1200;
/** The fixture ranks these no higher than the huts around them. */
const PRINCIPAL_VILLAGES = ['Langtang', 'Kyanjin Gompa'];

export interface LangtangData {
  elevation: Grid;
  features: Feature[];
  labels: Label[];
}

interface FixtureTile {
  x: number;
  y: number;
  content: VectorTile;
}

function readFixtureTiles(): FixtureTile[] {
  const { z, x: firstX, y: firstY, columnCount, rowCount } = LANGTANG_EXTENT;
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const x = firstX + (index % columnCount);
    const y = firstY + Math.floor(index / columnCount);
    const filePath = getPackageFile(`@mapbox/mvt-fixtures/real-world/nepal/${z}-${x}-${y}.mvt`);
    return { x, y, content: new VectorTile(new PbfReader(readFileSync(filePath))) };
  });
}

function listLayerFeatures(tile: FixtureTile, layerName: string): VectorTileFeature[] {
  const layer = tile.content.layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function convertLayer(tiles: FixtureTile[], layerName: string): Feature[] {
  return tiles.flatMap((tile) =>
    listLayerFeatures(tile, layerName).map((feature) =>
      feature.toGeoJSON(tile.x, tile.y, LANGTANG_EXTENT.z),
    ),
  );
}

/**
 * Fills the nested contour polygons in ascending order. The contour level exceeds one 8-bit
 * channel, so it is stored as red + green, a sum that antialiasing preserves.
 */
function fillContours(context: SKRSContext2D, tile: FixtureTile): void {
  context.save();
  context.translate(
    (tile.x - LANGTANG_EXTENT.x) * CELLS_PER_TILE,
    (tile.y - LANGTANG_EXTENT.y) * CELLS_PER_TILE,
  );
  context.beginPath();
  context.rect(0, 0, CELLS_PER_TILE, CELLS_PER_TILE);
  context.clip();
  const contours = listLayerFeatures(tile, 'contour').sort(
    (first, second) => Number(first.properties.ele) - Number(second.properties.ele),
  );
  for (const contour of contours) {
    const level = Number(contour.properties.ele) / CONTOUR_INTERVAL_M;
    const red = Math.min(level, CHANNEL_MAX);
    const rings = contour.loadGeometry().map((ring) => ring.map(({ x, y }) => [x, y] as const));
    context.fillStyle = `rgb(${red}, ${level - red}, 0)`;
    context.fill(tracePath(rings, CELLS_PER_TILE / contour.extent));
  }
  context.restore();
}

function buildElevationGrid(tiles: FixtureTile[]): Grid {
  const width = LANGTANG_EXTENT.columnCount * CELLS_PER_TILE;
  const height = LANGTANG_EXTENT.rowCount * CELLS_PER_TILE;
  const context = createCanvas(width, height).getContext('2d');
  for (const tile of tiles) fillContours(context, tile);

  const pixels = context.getImageData(0, 0, width, height).data;
  const data = new Float32Array(width * height).map(
    (_, index) => ((pixels[index * 4] ?? 0) + (pixels[index * 4 + 1] ?? 0)) * CONTOUR_INTERVAL_M,
  );
  blur2({ data, width, height }, BLUR_RADIUS_CELLS);
  return { width, height, data };
}

function buildFeatures(tiles: FixtureTile[]): Feature[] {
  return ['landuse', 'water', 'waterway', 'road'].flatMap((layerName) =>
    convertLayer(tiles, layerName).map((feature) => ({
      ...feature,
      properties: { kind: String(feature.properties?.class ?? layerName) },
    })),
  );
}

function buildLabels(tiles: FixtureTile[]): Label[] {
  // Tile buffers repeat a label, so the name is the key.
  const labelsByName = new Map<string, Label>();
  for (const layerName of ['place_label', 'mountain_peak_label']) {
    for (const { geometry, properties } of convertLayer(tiles, layerName)) {
      const name = String(properties?.name_en);
      if (geometry.type !== 'Point' || labelsByName.has(name)) continue;
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      const placeType = PRINCIPAL_VILLAGES.includes(name) ? 'town' : String(properties?.type);
      labelsByName.set(name, {
        ...projectPosition(longitude, latitude),
        name,
        population: NOMINAL_POPULATIONS[placeType] ?? PEAK_NOMINAL_POPULATION,
        isPeak: layerName === 'mountain_peak_label',
      });
    }
  }
  return [...labelsByName.values()];
}

export function buildLangtangData(): LangtangData {
  const tiles = readFixtureTiles();
  return {
    elevation: buildElevationGrid(tiles),
    features: buildFeatures(tiles),
    labels: buildLabels(tiles),
  };
}
