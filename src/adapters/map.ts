import type { MapOverlay } from '@core/map/overlay';
import type { Position } from '@core/position';
import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType, ReactElement } from 'react';

export type { MapOverlay };

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** West, south, east, north. East exceeds 180 when the area crosses the antimeridian. */
export type MapBounds = [number, number, number, number];

export type MapCamera = { padding: MapPadding } & (
  | { bounds: MapBounds }
  /** Without `zoom`, the map keeps its current zoom. */
  | { center: Position; zoom?: number }
);

export interface MapMarker {
  id: string;
  position: Position;
  anchor: 'center' | 'bottom';
  element: ReactElement;
}

export interface MapViewport {
  center: Position;
  zoom: number;
}

export interface MapViewProps {
  /** A new identity reloads the map. */
  mapStyle: StyleSpecification;
  /** Drawn in order, the last on top. */
  overlays: MapOverlay[];
  markers: MapMarker[];
  /** The map moves when the identity changes. Null leaves it where the user put it. */
  camera: MapCamera | null;
  isInteractive: boolean;
  onPress?: (position: Position) => void;
  /** Called when a gesture starts to move the map. */
  onUserMove?: () => void;
  /** Called when the map has stopped moving, and once after it loads. */
  onViewportChange?: (viewport: MapViewport) => void;
}

/** Fills its parent and is always north-up. It draws no controls, scale or attribution. */
export type MapViewComponent = ComponentType<MapViewProps>;
