import { formatDistanceLeft } from '@core/route/routeText';
import { useServices } from '@features/shell/ServicesContext';
import { useUnits } from '@features/shell/useSession';
import { useStore } from 'zustand';

/** Null when no route is followed, and a dash while the traveller is not on it. */
export function useDistanceLeftText(): string | null {
  const units = useUnits();
  return useStore(useServices().following.store, ({ routeId, distanceLeft }) => {
    if (routeId === null) return null;
    return distanceLeft ? formatDistanceLeft(distanceLeft, units) : '–';
  });
}
