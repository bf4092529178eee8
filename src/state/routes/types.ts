import type { ExternalDocument } from '@adapters/documents';
import type { PickedPhoto } from '@adapters/photos';
import type { Line } from '@core/geometry/line';
import type { PastDay } from '@core/gpx/pastDay';
import type { Position } from '@core/position';
import type { RouteDraft } from '@core/route/importedRoute';
import type { Closure, Route } from '@core/route/route';
import type { RouteFilter } from '@core/route/routeFilter';
import type { DistanceLeft, RouteOffset } from '@core/route/routeText';
import type { Day, Trip } from '@core/trip/trip';
import type { ListedRoute, RouteFacet, RoutePage } from '@data/routes/routeFetcher';
import type { StoreApi } from 'zustand/vanilla';

import type { LoadStatus } from '../loadStatus';

export type { ListedRoute, RouteFacet, RoutePage };

/** `missing` means that the server has no such route. */
export type RouteStatus = LoadStatus | 'missing';

export interface RouteContent {
  route: Route;
  lines: Line[];
  /** Newest first, with this phone's unsent reports. Some can have expired since they were stored. */
  closures: Closure[];
  /** False until the server's closures have been stored once. */
  hasFetchedClosures: boolean;
}

export interface RoutesState {
  /** The routes that work offline: those imported, opened or followed on this phone. */
  storedRoutes: Route[];
  /** An entry is absent until the route's lines are in memory; see `loadRoute`. */
  contentByRouteId: Record<string, RouteContent>;
  statusByRouteId: Record<string, RouteStatus>;
  /** Deleted on this phone, although a list from the server can still hold them. */
  deletedRouteIds: string[];
}

export interface NewClosure {
  routeId: string;
  position: Position;
  note: string;
  photo: PickedPhoto;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface RoutesService {
  store: StoreApi<RoutesState>;
  /** Needs the network. */
  fetchPage(filter: RouteFilter, offset: number): Promise<RoutePage>;
  /** Publishes the stored lines and closures, and uses no network. */
  loadStoredRoute(routeId: string): Promise<void>;
  /** Publishes the stored content, then the server's. Never rejects. */
  loadRoute(routeId: string): Promise<RouteStatus>;
  /** Resolves to the new route's id. */
  saveImportedRoute(draft: RouteDraft): Promise<string>;
  /** For the account's own routes. Its trips stop following it. */
  deleteRoute(routeId: string): Promise<void>;
  reportClosure(closure: NewClosure): Promise<void>;
  deleteClosure(routeId: string, closureId: string): Promise<void>;
  /** Downloads the photo unless it is stored. */
  fetchClosurePhotoUri(routeId: string, closure: Closure): Promise<string>;
}

export interface FollowingState {
  /** The active trip's route. Its content is in the routes store once it has been stored. */
  routeId: string | null;
  /** Null until a fix of the trip has been near the route, and while the traveller is far from it. */
  distanceLeft: DistanceLeft | null;
  /** Null unless the traveller is off the route during an open day that is not muted. */
  offRoute: RouteOffset | null;
}

export interface FollowingService {
  store: StoreApi<FollowingState>;
  /** Muting stops the nudges and hides `offRoute` until the next day. */
  setMuted(isMuted: boolean): Promise<void>;
}

export type GpxReaderState<Result> =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; progress: number }
  /** `detail` is a sentence for the user that names the cause. */
  | { status: 'failed'; fileName: string; detail: string }
  | { status: 'ready'; fileName: string; result: Result };

/** Reads one GPX file at a time. A new file replaces the previous one. */
export interface GpxReader<Result> {
  store: StoreApi<GpxReaderState<Result>>;
  /** Never rejects; the outcome is in the store. */
  readDocument(document: ExternalDocument): Promise<void>;
  /** Opens the system picker and starts reading. Resolves to false if the user cancels. */
  pickDocument(): Promise<boolean>;
  /** Stops reading, and drops the result. */
  reset(): void;
}

export interface RouteImport {
  /** Picks a file for `routeReader`. `saveRoute` calls `onSaved`, unless the reader is reset first. */
  pickRoute(onSaved: (route: Route) => void): Promise<void>;
  /** Works offline. `hasCallback` is true if the route was passed to the caller of `pickRoute`. */
  saveRoute(draft: RouteDraft): Promise<{ routeId: string; hasCallback: boolean }>;
}

export interface GpxService extends RouteImport {
  /** Also reads each file that another app opens with this one, even when signed out. */
  routeReader: GpxReader<RouteDraft>;
  pastDayReader: GpxReader<PastDay>;
  /** Works offline. Rejects if the trip's days are not all known, or one overlaps `pastDay`. */
  addPastDay(tripId: string, pastDay: PastDay): Promise<void>;
  /** Each opens the share sheet. A day that another phone recorded needs the network. */
  exportTrip(trip: Trip): Promise<void>;
  exportDay(day: Day): Promise<void>;
}
