import type { Block } from '@core/pals/moderation';
import type { RouteData } from '@data/routes/routeData';
import { applyClosureWrites, isRouteDeletionPending } from '@data/routes/routeQueue';
import { shallow } from 'zustand/vanilla/shallow';

import type { RouteContent, RoutesState } from './types';

export const EMPTY_ROUTES_STATE: RoutesState = {
  storedRoutes: [],
  contentByRouteId: {},
  statusByRouteId: {},
  deletedRouteIds: [],
};

/** The stored data with the unsent writes and the blocks applied. Unchanged content keeps its identity. */
export function selectRoutes(
  { queue, repository }: RouteData,
  blocks: readonly Block[],
  previousState: RoutesState,
): Omit<RoutesState, 'statusByRouteId'> {
  const writes = queue.getPending();
  const storedRoutes = repository
    .getRoutes()
    .filter(({ id }) => !isRouteDeletionPending(writes, id));
  const contentByRouteId: Record<string, RouteContent> = {};
  for (const route of storedRoutes) {
    const lines = repository.getLines(route.id);
    if (!lines) continue;
    const previous = previousState.contentByRouteId[route.id];
    const storedClosures = repository.getClosures(route.id);
    const closures = applyClosureWrites(route.id, storedClosures ?? [], writes).filter(
      ({ id }) => !blocks.some(({ subjectId }) => subjectId === id),
    );
    const content: RouteContent = {
      route,
      lines,
      closures: previous && shallow(previous.closures, closures) ? previous.closures : closures,
      hasFetchedClosures: storedClosures !== undefined,
    };
    contentByRouteId[route.id] = previous && shallow(previous, content) ? previous : content;
  }
  const deletedRouteIds = new Set(previousState.deletedRouteIds);
  for (const { kind, routeId } of writes) {
    if (kind === 'routeDeletion') deletedRouteIds.add(routeId);
  }
  return { storedRoutes, contentByRouteId, deletedRouteIds: [...deletedRouteIds] };
}
