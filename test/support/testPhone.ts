import { computeDestination } from '@core/geometry/geodesic';
import type { Fix, Position } from '@core/position';
import { createServices } from '@state/services';

import { flushPromises } from './fakeClock';
import { createDeviceState, createProcess } from './fakeDevice';
import { createFakeServer, SIGN_IN_CODE } from './fakeServer';

export const FIX_INTERVAL_MS = 10_000;
export const FIX_SPACING_M = 12.5;
export const TEST_EMAIL = 'traveller@example.com';

interface TestPhoneOptions {
  server?: ReturnType<typeof createFakeServer>;
}

/** The real services on in-memory adapters. Start-up is under way when it returns. */
export function createTestPhone({ server = createFakeServer() }: TestPhoneOptions = {}) {
  const device = createDeviceState();

  function launchProcess() {
    const process = createProcess(device, server);
    return { process, adapters: process.adapters, services: createServices(process.adapters) };
  }

  const phone = {
    ...launchProcess(),
    device,
    server,
    clock: device.clock,
    position: { lat: 42.8, lon: -1.6 } as Position,

    /** Kills the process and starts another, without waiting for its start-up. */
    relaunch() {
      phone.process.state.isKilled = true;
      device.clock.clearTimers();
      Object.assign(phone, launchProcess());
    },
    async restart() {
      phone.relaunch();
      await flushPromises();
    },
    async signIn(email = TEST_EMAIL) {
      await phone.services.ready;
      const { session } = phone.services;
      await session.verifyCode(email, SIGN_IN_CODE);
      if (session.store.getState().status === 'needsProfile') {
        await session.updateProfile({ displayName: 'Traveller' });
      }
      await flushPromises();
    },
    async setOnline(isOnline: boolean) {
      device.connection.fault = isOnline ? null : 'timeout';
      device.isConnected = isOnline;
      phone.process.emitConnectivity(isOnline);
      await flushPromises();
    },
    async setForeground(isInForeground: boolean) {
      device.isInForeground = isInForeground;
      phone.process.emitForeground(isInForeground);
      await flushPromises();
    },
    /** A fix at `position` and the current time. */
    createFix(overrides: Partial<Fix> = {}): Fix {
      const timeMs = device.clock.getNowMs();
      return { ...phone.position, altM: 500, accuracyM: 5, timeMs, ...overrides };
    },
    /** Moves `position` north. */
    move(distanceM: number) {
      phone.position = computeDestination(phone.position, 0, distanceM);
    },
    /** Walks north without delivering anything or running timers, and returns the fixes. */
    createWalk(fixCount: number): Fix[] {
      return Array.from({ length: fixCount }, () => {
        device.clock.setNowMs(device.clock.getNowMs() + FIX_INTERVAL_MS);
        phone.move(FIX_SPACING_M);
        return phone.createFix();
      });
    },
    async deliverFixes(fixes: Fix[]) {
      void phone.process.handleFixes(fixes);
      await flushPromises();
    },
    /** Walks north and delivers each fix at its time. `n` fixes span `n - 1` spacings. */
    async walk(fixCount: number) {
      for (let index = 0; index < fixCount; index += 1) {
        await device.clock.advance(FIX_INTERVAL_MS);
        phone.move(FIX_SPACING_M);
        await phone.deliverFixes([phone.createFix()]);
      }
    },
    async createTrip(name = 'Camino') {
      const tripId = await phone.services.trips.createTrip({ name, tripMode: false });
      await flushPromises();
      return tripId;
    },
    /** Resolves to the day's id. */
    async startDay() {
      await phone.services.recording.startDay();
      await flushPromises();
      return String(phone.services.recording.store.getState().openDay?.id);
    },
    async endDay() {
      await phone.services.recording.endDay();
      await flushPromises();
    },
    /** Starts, walks and ends a day, and resolves to its id. */
    async recordDay(fixCount: number) {
      const dayId = await phone.startDay();
      await phone.deliverFixes(phone.createWalk(fixCount));
      await phone.endDay();
      return dayId;
    },
    getRecording: () => phone.services.recording.store.getState(),
    getSession: () => phone.services.session.store.getState(),
    getSync: () => phone.services.sync.store.getState(),
    getTrips: () => phone.services.trips.store.getState(),
  };
  return phone;
}

export type TestPhone = ReturnType<typeof createTestPhone>;

export async function createSignedInPhone(options?: TestPhoneOptions) {
  const phone = createTestPhone(options);
  await phone.signIn();
  return phone;
}

/** A signed-in phone with an active trip whose first day is recording. */
export async function createRecordingPhone(options?: TestPhoneOptions) {
  const phone = await createSignedInPhone(options);
  const tripId = await phone.createTrip();
  const dayId = await phone.startDay();
  return { phone, server: phone.server, tripId, dayId };
}
