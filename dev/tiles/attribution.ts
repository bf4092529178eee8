export const TILE_ATTRIBUTION =
  '© OpenStreetMap © Mapbox © GeoNames · Relief outside Langtang is synthetic';
