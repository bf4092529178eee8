import { createCanvas } from '@napi-rs/canvas';
import Flatbush from 'flatbush';
import GeoJSONVT from 'geojson-vt';

import type { RenderTile } from './app';
import { MAX_ZOOM, PIXEL_RATIO, TILE_SIZE_PX, type TileId } from './coordinates';
import type { DiskCache } from './diskCache';
import { sampleTileElevation } from './elevation';
import { drawLabels, registerLabelFont } from './labelLayer';
import { type Label, LABEL_SEARCH_MARGIN_PX, layOutLabels } from './labelLayout';
import { buildLangtangData } from './langtangData';
import { TILE_STYLES } from './styles';
import { drawContours, drawRelief } from './terrainLayers';
import { drawDetails, drawSea, VECTOR_EXTENT } from './vectorLayers';
import { buildWorldRelief, readTownLabels, readWorldFeatures } from './worldData';

const JPEG_QUALITY = 88;

function createLabelSearch(labels: Label[]): (tile: TileId) => Label[] {
  const spatialIndex = new Flatbush(labels.length);
  for (const { x, y } of labels) spatialIndex.add(x, y);
  spatialIndex.finish();

  const margin = LABEL_SEARCH_MARGIN_PX / TILE_SIZE_PX;
  return ({ z, x, y }) => {
    const size = 2 ** -z;
    return spatialIndex
      .search(
        (x - margin) * size,
        (y - margin) * size,
        (x + 1 + margin) * size,
        (y + 1 + margin) * size,
      )
      .flatMap((index) => labels[index] ?? []);
  };
}

/** Loads the map data, keeping the derived parts in `cache`. */
export async function createRenderer(cache: DiskCache): Promise<RenderTile> {
  const langtang = await cache.getValue('langtang.bin', buildLangtangData);
  const world = await cache.getValue('world-relief.bin', buildWorldRelief);
  const townLabels = await cache.getValue('towns.bin', readTownLabels);
  const searchLabels = createLabelSearch([...townLabels, ...langtang.labels]);
  const vectorIndex = new GeoJSONVT(
    { type: 'FeatureCollection', features: [...readWorldFeatures(), ...langtang.features] },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: VECTOR_EXTENT },
  );
  registerLabelFont();

  return (tile, styleName, format) => {
    const style = TILE_STYLES[styleName];
    const features = vectorIndex.getTile(tile.z, tile.x, tile.y)?.features ?? [];
    const elevation = sampleTileElevation({ world, langtang: langtang.elevation }, tile);
    const canvas = createCanvas(TILE_SIZE_PX * PIXEL_RATIO, TILE_SIZE_PX * PIXEL_RATIO);
    const context = canvas.getContext('2d');
    context.scale(PIXEL_RATIO, PIXEL_RATIO);
    context.lineJoin = 'round';

    drawRelief(context, elevation, tile.z, style);
    drawContours(context, elevation, tile.z, style);
    drawSea(context, features, style);
    drawDetails(context, features, tile.z, style);
    drawLabels(context, layOutLabels(searchLabels(tile), tile), style);
    return format === 'png' ? canvas.encode('png') : canvas.encode('jpeg', JPEG_QUALITY);
  };
}
