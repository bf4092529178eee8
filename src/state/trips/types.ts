import type { DayForm, NewTripForm } from '@core/trip/inputSchemas';
import type { Day, DayKey, Trip } from '@core/trip/trip';
import type { StoreApi } from 'zustand/vanilla';

import type { LoadStatus } from '../loadStatus';

/** The server's data with this phone's unsent changes and recordings applied. */
export interface TripsState {
  /** Newest first. */
  trips: Trip[];
  /** The trip that Record shows: that of the open day, else the newest active trip. */
  activeTrip: Trip | null;
  /** Oldest first. A trip's entry is absent until its days are known; see `loadTrip`. */
  daysByTripId: Record<string, Day[]>;
  listStatus: LoadStatus;
  /** An entry is absent until `loadTrip` is called for that trip. */
  statusByTripId: Record<string, LoadStatus>;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface TripsService {
  store: StoreApi<TripsState>;
  /** Never rejects; the outcome is in `listStatus`. */
  refreshTrips(): Promise<void>;
  /** Publishes the cached days, then the server's. Never rejects; see `statusByTripId`. */
  loadTrip(tripId: string): Promise<void>;
  /**
   * Replaces the day's lines and profile, which are coarse in a long trip, with detailed ones.
   * Never rejects: the coarse ones stay if there is no network.
   */
  loadDay(day: DayKey): Promise<void>;
  /** Finishes `activeTrip`, if any, and resolves to the new trip's id. */
  createTrip(form: NewTripForm): Promise<string>;
  renameTrip(tripId: string, name: string): Promise<void>;
  /** Null makes the trip follow no route. */
  setTripRoute(tripId: string, routeId: string | null): Promise<void>;
  /** Ends the trip's open day first. */
  finishTrip(tripId: string): Promise<void>;
  /** Finishes `activeTrip`, if any. */
  reopenTrip(tripId: string): Promise<void>;
  deleteTrip(tripId: string): Promise<void>;
  editDay(day: Day, form: DayForm): Promise<void>;
  deleteDay(day: Day): Promise<void>;
}
