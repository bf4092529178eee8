import type { MapCamera, MapViewProps } from '@adapters/map';
import { toCoordinate, toPosition } from '@core/geometry/line';
import {
  Camera,
  type CameraRef,
  type CameraStop,
  Map as MapLibreMap,
  type MapProps,
  type MapRef,
  Marker,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlaySource } from './OverlaySource';

const MAX_ZOOM = 18;
const CAMERA_ANIMATION_MS = 500;

function toCameraStop(camera: MapCamera): CameraStop {
  // Spreading keeps an absent `zoom` absent; Android reads every key that is present as a number.
  return 'bounds' in camera ? camera : { ...camera, center: toCoordinate(camera.center) };
}

/** A layer that mounts later is otherwise drawn on top, whatever its index. */
function getPreviousLayerIds({
  mapStyle,
  overlays,
}: MapViewProps): Map<string, string | undefined> {
  const layers = [...mapStyle.layers, ...overlays.flatMap((overlay) => overlay.layers)];
  return new Map(layers.map((layer, index) => [layer.id, layers[index - 1]?.id]));
}

export function NativeMapView(props: MapViewProps): ReactElement {
  const { mapStyle, overlays, markers, camera, isInteractive } = props;
  const { onPress, onUserMove, onViewportChange } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const hasMovedCamera = useRef(false);
  const [initialViewState] = useState(() => (camera ? toCameraStop(camera) : undefined));
  const [isLoaded, setIsLoaded] = useState(false);
  const previousLayerIds = getPreviousLayerIds(props);

  // The native camera compares props by value, so it would ignore a request to return to the same
  // position after a pan. The imperative call is safe only after the style has loaded.
  useEffect(() => {
    if (!isLoaded || camera === null) return;
    const duration = hasMovedCamera.current ? CAMERA_ANIMATION_MS : 0;
    hasMovedCamera.current = true;
    void cameraRef.current?.setStop({ ...toCameraStop(camera), duration, easing: 'ease' });
  }, [camera, isLoaded]);

  function reportViewport({ center, zoom }: ViewState): void {
    onViewportChange?.({ center: toPosition(center), zoom });
  }

  function handleStyleLoad(): void {
    setIsLoaded(true);
    void mapRef.current?.getViewState().then(reportViewport);
  }

  return (
    <View style={StyleSheet.absoluteFill} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapLibreMap
        ref={mapRef}
        mapStyle={mapStyle as MapProps['mapStyle']}
        // A surface view ignores its parent's rounded corners and screen transitions.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        compass={false}
        logo={false}
        scaleBar={false}
        onDidFinishLoadingStyle={handleStyleLoad}
        onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.lngLat))}
        onRegionWillChange={({ nativeEvent }) => {
          if (nativeEvent.userInteraction) onUserMove?.();
        }}
        onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      >
        <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
        {overlays.map((overlay) => (
          <OverlaySource key={overlay.id} overlay={overlay} previousLayerIds={previousLayerIds} />
        ))}
        {markers.map(({ id, position, anchor, element }, index) => (
          <Marker
            key={id}
            id={id}
            lngLat={toCoordinate(position)}
            anchor={anchor}
            style={{ zIndex: index }}
          >
            {element}
          </Marker>
        ))}
      </MapLibreMap>
    </View>
  );
}
