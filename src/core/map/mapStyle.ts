import type {
  RasterLayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { TILE_SIZE_PX } from './projection';
import type { MapKind, TileConfiguration } from './tileConfiguration';

const TILE_SOURCE_ID = 'tiles';
const MAX_TILE_ZOOM = 18;

const DIMMED_TILE_PAINT: RasterLayerSpecification['paint'] = {
  'raster-brightness-max': 0.36,
  'raster-saturation': -0.3,
  'raster-contrast': 0.15,
};

export interface MapStyleOptions {
  tiles: TileConfiguration;
  kind: MapKind;
  isDark: boolean;
  /** Shown wherever a tile is missing. */
  backgroundColor: string;
}

/** The style loads with no request, so overlays are drawn even when every tile fails. */
export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const { tiles, kind, isDark, backgroundColor } = options;
  const { light, dark } = tiles.urlTemplates[kind];
  return {
    version: 8,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'raster',
        tiles: [isDark ? (dark ?? light) : light],
        tileSize: TILE_SIZE_PX,
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      { id: 'background', type: 'background', paint: { 'background-color': backgroundColor } },
      {
        id: TILE_SOURCE_ID,
        type: 'raster',
        source: TILE_SOURCE_ID,
        paint: isDark && dark === null ? DIMMED_TILE_PAINT : {},
      },
    ],
  };
}
