import type { MapMarker } from '@adapters/map';
import { computeDistanceM } from '@core/geometry/geodesic';
import { type Line, toPosition } from '@core/geometry/line';
import { createStartMarker } from '@features/map/markers';
import { Avatar } from '@ui/Avatar';

/** Ends that are closer than this are those of a loop, which gets one marker. */
const MIN_END_GAP_M = 300;

export function createRouteEndMarkers(lines: readonly Line[]): MapMarker[] {
  const [first, last] = [lines[0]?.[0], lines.at(-1)?.at(-1)];
  if (!first || !last) return [];
  const [start, end] = [toPosition(first), toPosition(last)];
  if (computeDistanceM(start, end) < MIN_END_GAP_M) return [createStartMarker(start)];
  const element = <Avatar icon="flag-checkered" tone="primary" size={26} />;
  return [createStartMarker(start), { id: 'route-end', position: end, anchor: 'center', element }];
}
