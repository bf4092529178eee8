import type { Fix } from '@core/position';
import type { Alert, AlertConfirmation } from '@core/safety/alert';
import type { TripGuardian } from '@core/safety/guardian';
import type { NearbyAlert } from '@core/safety/nearbyAlert';

import type { ApiClient } from '../api/apiClient';
import type { Schemas } from '../api/apiTypes';
import { formatTimestamp, parseOptionalTimestamp } from '../api/timestamps';
import { formatGuardian } from './guardianRepository';

export type ServerAlert = Alert & { confirmation: AlertConfirmation };

/** The phone's circumstances at one attempt. */
export interface UploadDetails {
  nowMs: number;
  timeZone: string;
  fix: Fix | null;
  batteryPercent: number | null;
  tripGuardian: TripGuardian;
}

function parseAlert(alert: Schemas['Alert']): ServerAlert {
  const { id, tripId, kind, isNoContact, state, alertPals, guardian, pals } = alert;
  const occurredAtMs = Date.parse(alert.occurredAt);
  return {
    id,
    tripId,
    kind,
    isNoContact,
    state,
    alertPals,
    occurredAtMs,
    guardianName: guardian?.name ?? null,
    isRemote: true,
    deadlineMs: occurredAtMs,
    isWarningDismissed: false,
    confirmation: {
      kind,
      state,
      guardian: guardian && {
        name: guardian.name,
        state: guardian.state,
        sentAtMs: parseOptionalTimestamp(guardian.sentAt),
        seenAtMs: parseOptionalTimestamp(guardian.seenAt),
      },
      pals: {
        foundCount: pals.foundCount,
        sentCount: pals.sentCount,
        sentAtMs: parseOptionalTimestamp(pals.sentAt),
      },
    },
  };
}

/** Carries a queued Guardian change too, so that the alert waits for no other request. */
function createUpload(alert: Alert, details: UploadDetails): Schemas['AlertUpload'] {
  const { id, kind, state, tripId, alertPals } = alert;
  const { nowMs, timeZone, fix, batteryPercent } = details;
  const { current, pendingChangeAtMs } = details.tripGuardian;
  return {
    id,
    kind,
    state,
    tripId,
    alertPals,
    timeZone,
    batteryPercent,
    occurredAt: formatTimestamp(alert.occurredAtMs),
    sentAt: formatTimestamp(nowMs),
    secondsRemaining: Math.max(0, alert.deadlineMs - nowMs) / 1000,
    fix: alert.isRemote ? null : fix,
    guardian: current && pendingChangeAtMs !== null ? formatGuardian(current) : null,
    guardianRemovedAtMs: current ? null : pendingChangeAtMs,
  };
}

export async function uploadAlert(
  api: ApiClient,
  alert: Alert,
  details: UploadDetails,
): Promise<ServerAlert> {
  const body = createUpload(alert, details);
  const acknowledgement = { field: 'id', value: alert.id } as const;
  return parseAlert(await api.send({ endpoint: 'POST /alerts', body, acknowledgement }));
}

export async function fetchAlert(api: ApiClient, id: string): Promise<ServerAlert> {
  const acknowledgement = { field: 'id', value: id } as const;
  return parseAlert(
    await api.send({ endpoint: 'GET /alerts/{id}', params: { id }, acknowledgement }),
  );
}

export async function fetchOpenAlerts(api: ApiClient): Promise<ServerAlert[]> {
  const acknowledgement = { field: 'alerts' } as const;
  const { alerts } = await api.send({ endpoint: 'GET /alerts', acknowledgement });
  return alerts.map(parseAlert);
}

export async function fetchNearbyAlerts(api: ApiClient): Promise<NearbyAlert[]> {
  const acknowledgement = { field: 'alerts' } as const;
  const { alerts } = await api.send({ endpoint: 'GET /nearby-alerts', acknowledgement });
  return alerts.map(
    ({ id, kind, isNoContact, name, hasMovedAway, distanceM, occurredAt, position }) => ({
      id,
      kind,
      isNoContact,
      name,
      hasMovedAway,
      distanceM,
      occurredAtMs: Date.parse(occurredAt),
      position: position && {
        lat: position.lat,
        lon: position.lon,
        altM: position.altM,
        accuracyM: position.accuracyM,
        timeMs: parseOptionalTimestamp(position.fixedAt),
      },
    }),
  );
}
