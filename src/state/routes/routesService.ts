import { encodePolyline } from '@core/geometry/polyline';
import { createImportedRoute, type RouteDraft } from '@core/route/importedRoute';
import { closureNoteFormSchema, routeNameFormSchema } from '@core/route/inputSchemas';
import { type Closure, CLOSURE_LIFETIME_MS } from '@core/route/route';
import { ApiError, ConnectionError, isRefusal } from '@data/api/apiError';
import { reportError } from '@data/async/reportFailure';
import { loadRouteData, type RouteData } from '@data/routes/routeData';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import type { PalsService } from '../pals/types';
import type { SyncService } from '../sync/types';
import type { TripsService } from '../trips/types';
import { EMPTY_ROUTES_STATE, selectRoutes } from './routesView';
import type { NewClosure, RoutesService, RoutesState, RouteStatus } from './types';

interface Dependencies {
  pals: PalsService;
  sync: SyncService;
  trips: TripsService;
}

export function createRoutesService(
  context: ServiceContext,
  { pals, sync, trips }: Dependencies,
): RoutesService {
  const { adapters, events, getAccount } = context;
  const { clock, crashReporter, mediaFiles, system } = adapters;
  const store = createStore<RoutesState>(() => EMPTY_ROUTES_STATE);
  let data: RouteData | null = null;
  let loading: Promise<RouteData> | null = null;

  function publishRoutes(): void {
    if (data) store.setState(selectRoutes(data, pals.store.getState().blocks, store.getState()));
    sync.refreshStatus();
  }

  /** Loads the account's data once, or again after a failure. */
  function requireData(): Promise<RouteData> {
    const account = context.requireAccount();
    loading ??= loadRouteData(adapters, account, publishRoutes).then(
      (loadedData) => {
        if (account === getAccount()) data = loadedData;
        publishRoutes();
        return loadedData;
      },
      (error: unknown) => {
        if (account === getAccount()) loading = null;
        throw error;
      },
    );
    return loading;
  }

  function classifyFailure(error: unknown): RouteStatus {
    if (error instanceof ConnectionError) return 'offline';
    if (isRefusal(error)) return 'missing';
    if (!(error instanceof ApiError)) reportError(crashReporter, error);
    return 'failed';
  }

  async function loadRoute(routeId: string): Promise<RouteStatus> {
    const account = getAccount();
    if (!account) return 'idle';
    function setStatus(status: RouteStatus): RouteStatus {
      const statusByRouteId = { ...store.getState().statusByRouteId, [routeId]: status };
      if (account === getAccount()) store.setState({ statusByRouteId });
      return status;
    }
    setStatus('loading');
    try {
      await (await requireData()).fetcher.fetchRoute(routeId);
      return setStatus('loaded');
    } catch (error) {
      return setStatus(classifyFailure(error));
    }
  }

  async function saveImportedRoute(draft: RouteDraft): Promise<string> {
    const { queue, repository } = await requireData();
    const { name } = routeNameFormSchema.parse(draft);
    const route = createImportedRoute(system.createUuid(), { ...draft, name });
    await repository.saveRoute(route, draft.lines.map(encodePolyline));
    await queue.enqueue({ kind: 'routeUpload', routeId: route.id });
    return route.id;
  }

  async function deleteRoute(routeId: string): Promise<void> {
    await (await requireData()).queue.enqueue({ kind: 'routeDeletion', routeId });
    for (const trip of trips.store.getState().trips) {
      if (trip.routeId === routeId) await trips.setTripRoute(trip.id, null);
    }
  }

  async function reportClosure({ routeId, position, note, photo }: NewClosure): Promise<void> {
    const { photos, queue } = await requireData();
    const createdAtMs = clock.getNowMs();
    const closure: Closure = {
      id: system.createUuid(),
      lat: position.lat,
      lon: position.lon,
      ...closureNoteFormSchema.parse({ note }),
      isMine: true,
      isPending: true,
      createdAtMs,
      expiresAtMs: createdAtMs + CLOSURE_LIFETIME_MS,
    };
    const { byteCount } = await adapters.photos.storePhoto(photo, photos.getReportPath(closure.id));
    await queue.enqueue({ kind: 'closureReport', routeId, closure, photoByteCount: byteCount });
  }

  context.store.subscribe((state, previousState) => {
    if (state.account === previousState.account) return;
    data?.queue.loop.stop();
    data = null;
    loading = null;
    store.setState(EMPTY_ROUTES_STATE);
  });
  pals.store.subscribe((state, previousState) => {
    if (state.blocks !== previousState.blocks) publishRoutes();
  });
  events.accountChanged.subscribe(async (account) => {
    if (account) void (await requireData()).queue.loop.runNow();
  });
  events.fixReceived.subscribe(() => void data?.queue.loop.runIfDue());
  events.retryRequested.subscribe(() => void data?.queue.loop.runNow());
  sync.addPendingCounter(() => data?.queue.getPending().length ?? 0);

  return {
    store,
    fetchPage: async (filter, offset) => (await requireData()).fetcher.fetchPage(filter, offset),
    loadStoredRoute: async (routeId) => (await requireData()).repository.loadContent(routeId),
    loadRoute,
    saveImportedRoute,
    deleteRoute,
    reportClosure,
    deleteClosure: async (routeId, closureId) =>
      (await requireData()).queue.enqueue({ kind: 'closureDeletion', routeId, closureId }),
    fetchClosurePhotoUri: async (routeId, closure) =>
      mediaFiles.getDisplayUri(await (await requireData()).photos.fetchPhoto(routeId, closure)),
  };
}
