export const TILE_ATTRIBUTION = '© OpenStreetMap © GeoNames · Some relief synthetic';
