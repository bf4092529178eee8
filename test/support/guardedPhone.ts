import type { NotificationAction } from '@adapters/notifications';
import { HOUR_MS, MINUTE_MS } from '@core/durations';
import type { GuardianSettings } from '@core/safety/guardian';

import { flushPromises, START_TIME_MS } from './fakeClock';
import { addSafetyRoutes } from './fakeSafety';
import { createSignedInPhone, FIX_INTERVAL_MS, type TestPhone } from './testPhone';

export const GUARDIAN: GuardianSettings = {
  name: 'Tom',
  contact: 'tom@example.com',
  returnAtMs: START_TIME_MS + 10 * HOUR_MS,
  inactivityMin: 15,
  noContactH: null,
  alertPals: false,
  notifyDayEnd: false,
};

/** A signed-in phone on a server with safety routes, whose clock is `offsetMs` from the phone's. */
export async function createSafetyPhone() {
  const phone = await createSignedInPhone();
  const serverClock = { offsetMs: 0 };
  const safety = addSafetyRoutes(phone.server, () => phone.clock.getNowMs() + serverClock.offsetMs);
  return { phone, safety, serverClock };
}

/** A phone that is recording a trip with a confirmed Guardian. */
export async function createGuardedPhone(settings: Partial<GuardianSettings> = {}) {
  const { phone, ...others } = await createSafetyPhone();
  const tripId = await phone.createTrip();
  await phone.services.guardians.saveGuardian(tripId, { ...GUARDIAN, ...settings });
  await phone.startDay();
  return { phone, tripId, ...others };
}

export async function holdPosition(phone: TestPhone, minutes: number) {
  for (let elapsedMs = 0; elapsedMs < minutes * MINUTE_MS; elapsedMs += FIX_INTERVAL_MS) {
    await phone.clock.advance(FIX_INTERVAL_MS);
    await phone.deliverFixes([phone.createFix()]);
  }
}

export function getAlerts(phone: TestPhone) {
  return phone.services.alerts.store.getState().alerts;
}

export async function sendSos(phone: TestPhone) {
  await phone.services.alerts.sendSos();
  await flushPromises();
}

export async function answerOk(phone: TestPhone, breakMin?: number) {
  await phone.services.alerts.answerOk(getAlerts(phone).at(-1)!.id, breakMin);
  await flushPromises();
}

export async function pressPrompt(phone: TestPhone, action: NotificationAction) {
  const [listener] = jest.mocked(phone.adapters.notifications.subscribeToResponses).mock.calls[0];
  listener({ notificationId: 'are-you-ok', action, link: '/record' });
  await flushPromises();
}

export function getPresented({ adapters }: TestPhone) {
  return jest.mocked(adapters.notifications.presentNotification).mock.calls.map(([shown]) => shown);
}

/** The latest request to schedule the notification `id`. */
export function getScheduled({ adapters }: TestPhone, id: string) {
  const { calls } = jest.mocked(adapters.notifications.scheduleNotification).mock;
  const call = calls.findLast(([notification]) => notification.id === id);
  return call && { ...call[0], triggerAtMs: call[1] };
}
