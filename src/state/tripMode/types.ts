import type { TrackPoint } from '@core/track/trackPoint';
import type { TripModeStatus } from '@core/tripMode/tripModeStatus';
import type { StoreApi } from 'zustand/vanilla';

export interface TripModeState {
  /** Of the active trip. */
  status: TripModeStatus;
  /** This phone's passive points. A trip's entry can be absent until `loadPoints`. */
  pointsByTripId: Record<string, readonly TrackPoint[]>;
  /** The server's encoded lines, for the trips whose days are known. */
  serverLinesByTripId: Record<string, readonly string[]>;
}

export interface TripModeService {
  store: StoreApi<TripModeState>;
  /** Applies at once and is queued for upload. Check `canEnableTripMode` first. */
  setTripMode(tripId: string, tripMode: boolean): Promise<void>;
  /** Never rejects. */
  loadPoints(tripId: string): Promise<void>;
}
