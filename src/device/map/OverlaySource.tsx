import type { MapOverlay } from '@adapters/map';
import { GeoJSONSource, Layer, type LayerProps } from '@maplibre/maplibre-react-native';
import { type ReactElement, useMemo } from 'react';

interface OverlaySourceProps {
  overlay: MapOverlay;
  /** For each layer id, the id of the layer directly below it. */
  previousLayerIds: ReadonlyMap<string, string | undefined>;
}

export function OverlaySource({ overlay, previousLayerIds }: OverlaySourceProps): ReactElement {
  // Given an object, GeoJSONSource serialises it on every render.
  const serializedData = useMemo(() => JSON.stringify(overlay.data), [overlay.data]);

  // The layers must be direct children: inside a Fragment they lose their source.
  return (
    <GeoJSONSource id={overlay.id} data={serializedData}>
      {overlay.layers.map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} afterId={previousLayerIds.get(layer.id)} />
      ))}
    </GeoJSONSource>
  );
}
