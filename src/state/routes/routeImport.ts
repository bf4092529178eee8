import type { RouteDraft } from '@core/route/importedRoute';
import type { Route } from '@core/route/route';

import type { GpxReader, RouteImport, RoutesService } from './types';

export function createRouteImport(
  reader: GpxReader<RouteDraft>,
  routes: RoutesService,
): RouteImport {
  let onRouteSaved: ((route: Route) => void) | null = null;
  reader.store.subscribe(({ status }) => {
    if (status === 'idle') onRouteSaved = null;
  });

  return {
    async pickRoute(onSaved) {
      if (await reader.pickDocument()) onRouteSaved = onSaved;
    },
    async saveRoute(draft) {
      const onSaved = onRouteSaved;
      const routeId = await routes.saveImportedRoute(draft);
      const route = routes.store.getState().storedRoutes.find(({ id }) => id === routeId);
      if (route) onSaved?.(route);
      return { routeId, hasCallback: onSaved !== null };
    },
  };
}
