import type { Fix } from '@core/position';
import type { Alert } from '@core/safety/alert';
import type { GuardianSettings, TripGuardian } from '@core/safety/guardian';
import type { NearbyAlert } from '@core/safety/nearbyAlert';
import type { StoreApi } from 'zustand/vanilla';

import type { InboxService, NotificationLinkService } from '../inbox/types';
import type { LoadStatus } from '../loadStatus';
import type { TrackingService } from '../recording/trackingService';
import type { RecordingService } from '../recording/types';
import type { SyncService } from '../sync/types';
import type { TripsService } from '../trips/types';

export interface SafetyDependencies {
  inbox: InboxService;
  notificationLinks: NotificationLinkService;
  recording: RecordingService;
  sync: SyncService;
  tracking: TrackingService;
  trips: TripsService;
}

export interface GuardiansState {
  byTripId: Record<string, TripGuardian>;
  /** A trip that is finished or deleted on this phone only, whose Guardian can still be alerted. */
  finishingTripId: string | null;
  /** False until the server has said that it can send text messages. */
  canSendSms: boolean;
}

/** Changes work offline. They resolve once stored on the phone and reject if that fails. */
export interface GuardianService {
  store: StoreApi<GuardiansState>;
  getTripGuardian(tripId: string | null | undefined): TripGuardian;
  saveGuardian(tripId: string, settings: GuardianSettings): Promise<void>;
  removeGuardian(tripId: string): Promise<void>;
  /** Reports contact and fetches what the server has confirmed. Never rejects. */
  refreshGuardian(tripId: string): Promise<void>;
}

export interface AlertsState {
  /** Open alerts, and closed ones that the server has not acknowledged. Oldest first. */
  alerts: Alert[];
  /** The alert whose screen covers the app. */
  shownAlertId: string | null;
  /** The latest attempt to reach the server about an alert failed. */
  hasUploadFailed: boolean;
  /** The position and battery level of the latest attempt. */
  lastFix: Fix | null;
  batteryPercent: number | null;
  /** The minutes without movement that lead to the next or the open prompt. */
  promptDelayMin: number | null;
}

/** The actions work offline and with a full disk, and never reject. */
export interface AlertService {
  store: StoreApi<AlertsState>;
  sendSos(): Promise<void>;
  /** Cancels a prompt or resolves an alert. With `breakMin`, the next prompt waits that long. */
  answerOk(alertId: string, breakMin?: number): Promise<void>;
  dismissWarning(alertId: string): Promise<void>;
  showAlert(alertId: string | null): void;
}

export interface NearbyAlertService {
  /** The open alerts, newest first. They are stored, since a helper may walk out of signal. */
  store: StoreApi<{ alerts: NearbyAlert[]; status: LoadStatus }>;
  /** Never rejects; the outcome is in `status`. */
  refreshAlerts(): Promise<void>;
}

export interface SafetyServices {
  alerts: AlertService;
  guardians: GuardianService;
  nearbyAlerts: NearbyAlertService;
}
