import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@core/durations';
import type { Schemas } from '@data/api/apiTypes';

import type { FakeServer } from './fakeServer';
import { createError } from './fakeTripRoutes';

const STATE_ORDER = ['pending', 'sent', 'cancelled', 'resolved'];

type AlertRow = Schemas['AlertUpload'] & {
  deadlineMs: number;
  isNoContact?: boolean;
  wasRaised?: boolean;
};

/** Adds the server's Guardian and alert rules, on a clock of its own. Delivery is immediate. */
export function addSafetyRoutes(server: FakeServer, getNowMs: () => number) {
  const guardians = new Map<string, Schemas['GuardianSettings']>();
  const changeTimesMs = new Map<string, number>();
  const alerts = new Map<string, AlertRow>();
  const formatNow = (offsetMs = 0) => new Date(getNowMs() + offsetMs).toISOString();

  function advanceAlert(alert: AlertRow, state: Schemas['AlertState']) {
    const isOpen = alert.state === 'pending' || alert.state === 'sent';
    if (!isOpen || STATE_ORDER.indexOf(state) <= STATE_ORDER.indexOf(alert.state)) return;
    alert.state = alert.state === 'sent' ? 'resolved' : state;
    alert.wasRaised = alert.state !== 'cancelled';
  }

  function listAlerts() {
    for (const alert of alerts.values()) {
      if (getNowMs() >= alert.deadlineMs) advanceAlert(alert, 'sent');
    }
    return [...alerts.values()];
  }

  function describeAlert({ id, kind, state, tripId = null, ...alert }: AlertRow) {
    const name = guardians.get(tripId ?? '')?.name;
    const delivery = { name, state: safety.deliveryState, sentAt: formatNow(), seenAt: null };
    return {
      id,
      kind,
      state,
      tripId,
      alertPals: alert.alertPals,
      occurredAt: formatNow(),
      isNoContact: alert.isNoContact ?? false,
      guardian: name && alert.wasRaised ? delivery : null,
      pals: { foundCount: 0, sentCount: 0, sentAt: null },
    };
  }

  function describeGuardian(tripId: string) {
    const settings = guardians.get(tripId);
    const guardian = settings && {
      ...settings,
      invitationState: safety.invitationState,
      noContactDeadlineAt: settings.noContactH ? formatNow(settings.noContactH * HOUR_MS) : null,
    };
    return { tripId, guardian: guardian ?? null, serverTime: formatNow() };
  }

  /** The newest change wins. Null `settings` removes the Guardian. */
  function changeGuardian(
    tripId: string,
    changedAtMs: number,
    settings: Schemas['GuardianSettings'] | null,
  ) {
    if (!server.trips.has(tripId)) throw createError(404, 'not_found');
    if (changedAtMs >= (changeTimesMs.get(tripId) ?? 0)) {
      changeTimesMs.set(tripId, changedAtMs);
      if (settings) guardians.set(tripId, settings);
      else guardians.delete(tripId);
    }
    return describeGuardian(tripId);
  }

  function storeUpload(upload: Schemas['AlertUpload']) {
    listAlerts();
    if (upload.guardian) guardians.set(upload.tripId!, upload.guardian);
    const previous = alerts.get(upload.id);
    if (previous?.state === 'cancelled' || previous?.state === 'resolved') {
      return describeAlert(previous);
    }
    const deadlineMs = getNowMs() + upload.secondsRemaining! * 1000;
    const alert: AlertRow = {
      ...previous,
      ...upload,
      kind: previous?.kind === 'sos' ? 'sos' : upload.kind,
      state: previous?.state ?? 'pending',
      deadlineMs: Math.min(deadlineMs, previous?.deadlineMs ?? Infinity),
    };
    advanceAlert(alert, upload.state);
    alerts.set(alert.id, alert);
    return describeAlert(alert);
  }

  Object.assign(server.routes, {
    'GET /capabilities': () => ({ canSendSms: false }),
    'PUT /trips/{id}/guardian': ({ id, body }) => changeGuardian(id, body.changedAtMs, body),
    'DELETE /trips/{id}/guardian': ({ id, query }) =>
      changeGuardian(id, Number(query?.changedAtMs), null),
    'POST /trips/{id}/contact': ({ id }) => describeGuardian(id),
    'POST /alerts': ({ body }) => storeUpload(body),
    'GET /alerts/{id}': ({ id }) => describeAlert(listAlerts().find((alert) => alert.id === id)!),
    'GET /alerts': () => ({
      alerts: listAlerts()
        .filter(({ state }) => state === 'pending' || state === 'sent')
        .map(describeAlert),
    }),
    'GET /nearby-alerts': () => ({ alerts: safety.nearbyAlerts }),
  } satisfies FakeServer['routes']);

  const safety = {
    guardians,
    changeTimesMs,
    changeGuardian,
    invitationState: 'sent' as Schemas['InvitationState'],
    deliveryState: 'sent' as Schemas['DeliveryState'],
    nearbyAlerts: [] as Schemas['NearbyAlert'][],
    listAlerts,
    listRaisedAlerts: () => listAlerts().filter((alert) => alert.wasRaised),
    raiseOverdueAlert(tripId: string) {
      const id = randomUUID();
      const alert = { id, tripId, kind: 'overdue', state: 'pending', alertPals: false } as const;
      alerts.set(id, { ...alert, deadlineMs: getNowMs() });
      server.inbox.addMessage({ type: 'alertChanged', alertId: id });
    },
  };
  return safety;
}
