import type { Fix } from '@core/position';
import { type Alert, isConfirmed, isOpen, needsTracking } from '@core/safety/alert';
import { getInactivityRecipients } from '@core/safety/guardian';
import {
  addFix,
  advanceTime,
  applyClockChange,
  applyServerAlert,
  findOwnOpenAlert,
  getNextPromptTimeMs,
  type GuardedDay,
  restoreAlerts,
  type SafetyState,
} from '@core/safety/safetyMachine';
import type { Account } from '@data/accountData';
import { reportFailure } from '@data/async/reportFailure';
import type { ServerAlert } from '@data/safety/alertApi';
import { loadSafetyRepository } from '@data/safety/safetyRepository';
import type { StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { createAlertUploader } from './alertUploader';
import { createClockMonitor } from './clockMonitor';
import {
  ALERT_NOTIFICATION_ID,
  createFailedCancellationNotification,
  createLateCancellationNotification,
} from './notifications';
import { createPromptNotifier } from './promptNotifier';
import type { AlertsState, GuardianService, SafetyDependencies } from './types';

export type Transition = (state: SafetyState, nowMs: number) => SafetyState;

/** Runs one account's state machine: stores each change, then notifies and uploads. */
export interface AlertController {
  /** Applies `transition` and then the deadlines that have passed. Never rejects. */
  dispatch(transition?: Transition): Promise<void>;
  handleFix(fix: Fix): Promise<void>;
  handleServerAlert(alert: ServerAlert): Promise<void>;
  uploadNow(): void;
  stop(): void;
}

export interface AlertControllerOptions extends SafetyDependencies {
  guardians: GuardianService;
  store: StoreApi<AlertsState>;
}

function hasNewUpload(previous: Alert[], alerts: Alert[]): boolean {
  return alerts.some(
    (alert) =>
      !isConfirmed(alert) &&
      !previous.some(
        (old) => old.id === alert.id && old.state === alert.state && old.kind === alert.kind,
      ),
  );
}

export async function loadAlertController(
  { adapters, store: contextStore }: ServiceContext,
  { api, storage }: Account,
  { guardians, recording, store, sync, tracking }: AlertControllerOptions,
): Promise<AlertController> {
  const { clock, crashReporter, notifications, system } = adapters;
  const repository = await loadSafetyRepository(storage, clock, (alerts) => {
    void dispatch((state) => restoreAlerts(state, alerts));
  });
  const updatePromptNotification = createPromptNotifier(adapters);
  const clockMonitor = createClockMonitor(adapters);
  const warnedAlertIds = new Set<string>();
  /** A delayed response must not bring back an alert that the server has since closed. */
  const closedAlertIds = new Set<string>();
  let cancelTimeout: (() => void) | null = null;
  let isTracking = false;
  let isStopped = false;

  const getAlerts = (): Alert[] => repository.get().alerts;

  const uploader = createAlertUploader({
    adapters,
    api,
    getAlerts,
    getKnownFix: () => recording.store.getState().position ?? repository.get().lastFix,
    getTripGuardian: guardians.getTripGuardian,
    onReadings({ fix, batteryPercent }) {
      store.setState({ batteryPercent });
      void dispatch((state) => (fix === state.lastFix ? state : { ...state, lastFix: fix }));
    },
    onResponse: handleServerAlert,
    onFailure(alert) {
      store.setState({ hasUploadFailed: true });
      const isNews = !isOpen(alert) && !alert.isWarningDismissed && !warnedAlertIds.has(alert.id);
      if (!isNews || system.isInForeground()) return;
      warnedAlertIds.add(alert.id);
      const notification = createFailedCancellationNotification(alert);
      void reportFailure(crashReporter, () => notifications.presentNotification(notification));
    },
  });

  function getGuardedDay(): GuardedDay | null {
    const { openDay } = recording.store.getState();
    if (openDay?.state !== 'recording') return null;
    const guardian = guardians.getTripGuardian(openDay.tripId);
    const recipients = getInactivityRecipients(guardian);
    if (!guardian.current || !recipients) return null;
    const { inactivityMin } = guardian.current;
    return { ...recipients, dayId: openDay.id, tripId: openDay.tripId, inactivityMin };
  }

  /** The stored state, with its deadlines corrected for a change of the wall clock. */
  function getCorrectedState(): SafetyState {
    const change = clockMonitor.detectChange();
    if (!change) return repository.get();
    const { isOnline } = contextStore.getState();
    return applyClockChange(repository.get(), change, clock.getNowMs(), isOnline);
  }

  function publishState({ alerts, lastFix, timer }: SafetyState, day: GuardedDay | null): void {
    const published = store.getState();
    const promptDelayMin = timer?.breakMin ?? day?.inactivityMin ?? null;
    const isUnchanged =
      alerts === published.alerts &&
      lastFix === published.lastFix &&
      promptDelayMin === published.promptDelayMin;
    if (isUnchanged) return;
    const [previousAlert, alert] = [findOwnOpenAlert(published), findOwnOpenAlert({ alerts })];
    const isNewlyRaised =
      alert?.state === 'sent' && (previousAlert?.state !== 'sent' || previousAlert.id !== alert.id);
    const shownAlertId = isNewlyRaised ? alert.id : published.shownAlertId;
    const hasUploadFailed = alerts.length > 0 && published.hasUploadFailed;
    store.setState({ alerts, lastFix, promptDelayMin, shownAlertId, hasUploadFailed });
    if (alerts !== published.alerts) sync.refreshStatus();
  }

  /** Brings the timeout, the notification and the location task in line with the state. */
  async function applyEffects(): Promise<void> {
    const [state, nowMs] = [repository.get(), clock.getNowMs()];
    const openAlert = findOwnOpenAlert(state);
    const promptTimeMs = getNextPromptTimeMs(state, getGuardedDay());
    const deadlineMs = openAlert?.state === 'pending' ? openAlert.deadlineMs : promptTimeMs;
    cancelTimeout?.();
    if (deadlineMs !== null) {
      cancelTimeout = clock.scheduleTimeout(() => void dispatch(), deadlineMs - nowMs);
    }
    const wasTracking = isTracking;
    isTracking = state.alerts.some((alert) => needsTracking(alert, nowMs));
    await Promise.all([
      updatePromptNotification(openAlert, promptTimeMs),
      isTracking !== wasTracking &&
        tracking.requestTrackingMode('alerts', isTracking ? 'continuous' : 'off'),
    ]);
  }

  async function commitState(state: SafetyState, day: GuardedDay | null): Promise<void> {
    const previous = repository.get();
    const write = state === previous ? null : repository.set(state);
    publishState(state, day);
    await write;
    if (isStopped) return;
    if (hasNewUpload(previous.alerts, state.alerts)) uploader.uploadNow();
    await applyEffects();
  }

  async function dispatch(transition: Transition = (state) => state): Promise<void> {
    if (isStopped) return;
    const [nowMs, day] = [clock.getNowMs(), getGuardedDay()];
    const state = transition(getCorrectedState(), nowMs);
    await commitState(advanceTime(state, day, nowMs, system.createUuid), day);
  }

  async function handleServerAlert(serverAlert: ServerAlert): Promise<void> {
    if (closedAlertIds.has(serverAlert.id)) return;
    if (!isOpen(serverAlert)) closedAlertIds.add(serverAlert.id);
    const alert = getAlerts().find(({ id }) => id === serverAlert.id);
    store.setState({ hasUploadFailed: false });
    await dispatch((state, nowMs) =>
      applyServerAlert(state, serverAlert, nowMs, system.createUuid),
    );
    uploader.uploadIfDue();
    if (!alert || isOpen(serverAlert)) return;
    await reportFailure(crashReporter, () =>
      alert.state === 'cancelled' && serverAlert.state === 'resolved'
        ? notifications.presentNotification(createLateCancellationNotification(alert))
        : notifications.cancelNotification(ALERT_NOTIFICATION_ID),
    );
  }

  return {
    dispatch,
    handleServerAlert,
    uploadNow: uploader.uploadNow,
    async handleFix(fix) {
      // A fix's own time can come from another clock, so only its age within the batch is used.
      const newestFix = recording.store.getState().position ?? fix;
      const ageMs = Math.max(0, newestFix.timeMs - fix.timeMs);
      const transition: Transition = (state, nowMs) => addFix(state, fix, nowMs - ageMs);
      if (ageMs > 0) {
        // Deadlines wait for the batch's last fix, since a later one may confirm movement.
        const state = transition(getCorrectedState(), clock.getNowMs());
        if (state.alerts !== getAlerts()) await commitState(state, getGuardedDay());
        else if (state !== repository.get()) void repository.set(state);
        return;
      }
      await dispatch(transition);
      uploader.uploadIfDue();
    },
    stop() {
      isStopped = true;
      cancelTimeout?.();
      clockMonitor.stop();
      uploader.stop();
      repository.writeLoop.stop();
      void updatePromptNotification(undefined, null);
      void tracking.requestTrackingMode('alerts', 'off');
    },
  };
}
