import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';

/** A GeoJSON source and its layers. `data` is sent to the map only when its identity changes. */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: LayerSpecification[];
}
