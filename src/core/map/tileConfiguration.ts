export type MapKind = 'standard' | 'topo';

export interface TileUrlTemplates {
  /** A raster address with `{z}`, `{x}` and `{y}`, for 512-point tiles. */
  light: string;
  /** Null dims the light tiles instead. */
  dark: string | null;
}

export interface TileConfiguration {
  urlTemplates: Record<MapKind, TileUrlTemplates>;
  attribution: string;
}

/** Mapbox's terms require its logo on every map of its tiles. */
export function isMapboxSource({ light }: TileUrlTemplates): boolean {
  return light.startsWith('https://api.mapbox.com/');
}
