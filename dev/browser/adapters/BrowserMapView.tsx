import 'maplibre-gl/dist/maplibre-gl.css';

import type { MapMarker, MapViewProps } from '@adapters/map';
import type { MapOverlay } from '@core/map/overlay';
import { Marker, type LngLat, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { moveCamera } from '../../../web/map/camera';
import { createMap } from '../../../web/map/createMap';
import { updateOverlays } from '../../../web/map/overlays';

const WORKER_URL = '/vendor/maplibre-gl-worker.mjs';

/** The native map's stand-in, drawn by maplibre-gl. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  const { isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);

  const reportPress = useEffectEvent(({ lat, lng }: LngLat) => props.onPress?.({ lat, lon: lng }));
  const reportUserMove = useEffectEvent(() => props.onUserMove?.());
  const reportViewport = useEffectEvent((target: MapLibreMap) => {
    const { lat, lng } = target.getCenter();
    props.onViewportChange?.({ center: { lat, lon: lng }, zoom: target.getZoom() });
  });

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const createdMap = createMap({ container, isInteractive, workerUrl: WORKER_URL });
    createdMap.on('click', ({ lngLat }) => reportPress(lngLat));
    createdMap.on('movestart', (event) => event.originalEvent && reportUserMove());
    createdMap.on('moveend', () => reportViewport(createdMap));
    createdMap.on('load', () => reportViewport(createdMap));
    setMap(createdMap);
    return () => createdMap.remove();
  }, [isInteractive]);

  useStyleAndOverlays(map, props);
  useCamera(map, props);

  return (
    <div style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      <div ref={containerRef} style={{ height: '100%' }} />
      {map &&
        props.markers.map((marker, index) => (
          <MarkerPortal key={marker.id} map={map} zIndex={index} {...marker} />
        ))}
    </div>
  );
}

function useStyleAndOverlays(map: MapLibreMap | null, { mapStyle, overlays }: MapViewProps): void {
  /** Null while a style is loading. */
  const drawnOverlaysRef = useRef<MapOverlay[] | null>(null);

  const drawOverlays = useEffectEvent((target: MapLibreMap, drawnOverlays: MapOverlay[]) => {
    updateOverlays(target, drawnOverlays, overlays);
    drawnOverlaysRef.current = overlays;
  });

  useEffect(() => {
    if (!map) return;
    const subscription = map.on('style.load', () => drawOverlays(map, []));
    map.setStyle(mapStyle, { diff: false });
    return () => {
      subscription.unsubscribe();
      drawnOverlaysRef.current = null;
    };
  }, [map, mapStyle]);

  useEffect(() => {
    if (map && drawnOverlaysRef.current) drawOverlays(map, drawnOverlaysRef.current);
  }, [map, overlays]);
}

function useCamera(map: MapLibreMap | null, { camera }: MapViewProps): void {
  const hasMovedRef = useRef(false);

  useEffect(() => {
    if (!map || !camera) return;
    // A map on a hidden screen has no size yet, so the camera is applied again when it gets one.
    const subscription = map.on('resize', () => moveCamera(map, camera, false));
    moveCamera(map, camera, hasMovedRef.current);
    hasMovedRef.current = true;
    return () => subscription.unsubscribe();
  }, [map, camera]);
}

function MarkerPortal(props: MapMarker & { map: MapLibreMap; zIndex: number }): ReactElement {
  const { map, anchor, element, zIndex } = props;
  const { lat, lon } = props.position;
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor }).setLngLat([0, 0]),
    [anchor],
  );

  useEffect(() => {
    marker.addTo(map);
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);
  useEffect(
    () => marker.getElement().style.setProperty('z-index', String(zIndex)),
    [marker, zIndex],
  );

  return createPortal(element, marker.getElement());
}
