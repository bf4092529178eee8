import type { MapOverlay } from '@core/map/overlay';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';

/**
 * Changes the map from showing `previous` to showing `next`. The style must have loaded; after a
 * style change, pass an empty `previous`.
 */
export function updateOverlays(map: MapLibreMap, previous: MapOverlay[], next: MapOverlay[]): void {
  const previousLayers = previous.flatMap(getSourcedLayers);
  const nextLayers = next.flatMap(getSourcedLayers);
  const haveLayersChanged = JSON.stringify(previousLayers) !== JSON.stringify(nextLayers);

  if (haveLayersChanged) previousLayers.forEach((layer) => map.removeLayer(layer.id));
  updateSources(map, previous, next);
  if (haveLayersChanged) nextLayers.forEach((layer) => map.addLayer(layer));
}

function getSourcedLayers(overlay: MapOverlay): MapOverlay['layers'] {
  return overlay.layers.map((layer) => ({ ...layer, source: overlay.id }));
}

function updateSources(map: MapLibreMap, previous: MapOverlay[], next: MapOverlay[]): void {
  const previousData = new Map(previous.map(({ id, data }) => [id, data]));
  for (const { id, data } of next) {
    if (!previousData.has(id)) map.addSource(id, { type: 'geojson', data });
    else if (previousData.get(id) !== data) void map.getSource<GeoJSONSource>(id)?.setData(data);
    previousData.delete(id);
  }
  for (const id of previousData.keys()) map.removeSource(id);
}
