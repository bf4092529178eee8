import type { NotificationResponse } from '@adapters/notifications';
import { isConfirmed } from '@core/safety/alert';
import { getSosRecipients } from '@core/safety/guardian';
import { answerOk, findOwnOpenAlert, raiseSos, updateAlert } from '@core/safety/safetyMachine';
import type { Account } from '@data/accountData';
import { fetchAlert, fetchOpenAlerts } from '@data/safety/alertApi';
import { createStore } from 'zustand/vanilla';

import type { ServiceContext } from '../context';
import { type AlertController, loadAlertController, type Transition } from './alertController';
import {
  ALERT_NOTIFICATION_ID,
  createAlertChangeNotification,
  PROMPT_NOTIFICATION_ID,
} from './notifications';
import type { AlertService, AlertsState, GuardianService, SafetyDependencies } from './types';

const EMPTY_STATE: AlertsState = {
  alerts: [],
  shownAlertId: null,
  hasUploadFailed: false,
  lastFix: null,
  batteryPercent: null,
  promptDelayMin: null,
};

export function createAlertService(
  context: ServiceContext,
  dependencies: SafetyDependencies,
  guardians: GuardianService,
): AlertService & { loadAccount(account: Account | null): Promise<void>; unloadAccount(): void } {
  const { adapters, events, getAccount } = context;
  const { inbox, notificationLinks, recording, sync, trips } = dependencies;
  const store = createStore<AlertsState>(() => EMPTY_STATE);
  let controller: AlertController | null = null;

  const dispatch = async (transition?: Transition): Promise<void> =>
    controller?.dispatch(transition);
  const showAlert = (shownAlertId: string | null): void => store.setState({ shownAlertId });

  async function sendSos(): Promise<void> {
    const tripId = trips.store.getState().activeTrip?.id ?? null;
    const recipients = getSosRecipients(guardians.getTripGuardian(tripId));
    const origin = { ...recipients, tripId, id: adapters.system.createUuid() };
    const isRepeated = findOwnOpenAlert(store.getState())?.kind === 'sos';
    await dispatch((state, nowMs) => raiseSos(state, origin, nowMs));
    if (isRepeated) controller?.uploadNow();
    showAlert(findOwnOpenAlert(store.getState())?.id ?? null);
  }

  async function handleResponse({ notificationId, action }: NotificationResponse): Promise<void> {
    if (notificationId === ALERT_NOTIFICATION_ID) {
      showAlert(store.getState().alerts.at(-1)?.id ?? null);
    }
    if (notificationId !== PROMPT_NOTIFICATION_ID) return;
    if (action === 'sendHelp') return sendSos();
    await dispatch((state, nowMs) => {
      const alert = findOwnOpenAlert(state);
      // A notification that was left in the tray never ends an SOS.
      const isAnswer = action === 'confirmOk' && alert?.kind !== 'sos';
      return isAnswer ? answerOk(state, alert?.id, nowMs) : state;
    });
  }

  /** The stored alerts stay as they are when the request fails. */
  async function refreshOpenAlerts(): Promise<void> {
    const account = getAccount();
    const alerts = account ? await fetchOpenAlerts(account.api).catch(() => []) : [];
    for (const alert of alerts) await controller?.handleServerAlert(alert);
  }

  sync.addPendingCounter(() => store.getState().alerts.filter((item) => !isConfirmed(item)).length);
  guardians.store.subscribe(() => {
    // An extension ends an overdue alert, and a new Guardian is sent an open one.
    controller?.uploadNow();
    void dispatch();
  });
  notificationLinks.responseReceived.subscribe(handleResponse);
  events.fixReceived.subscribe((fix) => controller?.handleFix(fix));
  events.foregroundEntered.subscribe(() => dispatch());
  events.dayStateChanged.subscribe(() => {
    const { position } = recording.store.getState();
    return dispatch((state) => (position ? { ...state, lastFix: position } : state));
  });
  events.retryRequested.subscribe(() => {
    controller?.uploadNow();
    void refreshOpenAlerts();
  });
  inbox.setHandler('alertChanged', async ({ alertId }, { api }) => {
    const alert = await fetchAlert(api, alertId);
    await controller?.handleServerAlert(alert);
    return createAlertChangeNotification(alert);
  });

  return {
    store,
    sendSos,
    showAlert,
    answerOk: (alertId, breakMin) =>
      dispatch((state, nowMs) => answerOk(state, alertId, nowMs, breakMin)),
    dismissWarning: (alertId) =>
      dispatch((state) =>
        updateAlert(state, alertId, (alert) => ({ ...alert, isWarningDismissed: true })),
      ),
    unloadAccount() {
      controller?.stop();
      controller = null;
      store.setState(EMPTY_STATE);
    },
    async loadAccount(account) {
      const options = { ...dependencies, guardians, store };
      controller = account && (await loadAlertController(context, account, options));
      await dispatch();
    },
  };
}
