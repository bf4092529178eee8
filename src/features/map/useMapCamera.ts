import type { MapBounds, MapCamera } from '@adapters/map';
import type { Position } from '@core/position';
import { spacing } from '@ui/tokens';
import { useMemo, useState } from 'react';

import { RAIL_WIDTH } from './MapRail';

const FOLLOW_ZOOM = 13;
const MIN_FOLLOW_ZOOM = 11;
const WORLD_VIEW = { center: { lat: 30, lon: 10 }, zoom: 1 };
const MARGIN_PX = spacing.xxl;

interface MapCameraOptions {
  /** The position to follow. Without one, the camera shows `bounds`. */
  position: Position | null;
  bounds: MapBounds | null;
  hasRail: boolean;
  topInset: number;
  bottomInset: number;
}

interface MapCameraControl {
  /** Null from `releaseCamera` until `restoreCamera`. */
  camera: MapCamera | null;
  releaseCamera: () => void;
  restoreCamera: (currentZoom: number) => void;
}

export function useMapCamera(options: MapCameraOptions): MapCameraControl {
  const { position, bounds, hasRail, topInset, bottomInset } = options;
  const [followZoom, setFollowZoom] = useState<number | null>(FOLLOW_ZOOM);
  const camera = useMemo(() => {
    if (followZoom === null) return null;
    const padding = {
      top: topInset + MARGIN_PX,
      right: MARGIN_PX,
      bottom: bottomInset + MARGIN_PX,
      left: MARGIN_PX,
    };
    if (position) return { padding, center: position, zoom: followZoom };
    if (!bounds) return { padding, ...WORLD_VIEW };
    return { padding: hasRail ? { ...padding, right: RAIL_WIDTH + spacing.sm } : padding, bounds };
  }, [followZoom, position, bounds, hasRail, topInset, bottomInset]);
  return {
    camera,
    releaseCamera: () => setFollowZoom(null),
    restoreCamera: (currentZoom) =>
      setFollowZoom(currentZoom < MIN_FOLLOW_ZOOM ? FOLLOW_ZOOM : currentZoom),
  };
}
