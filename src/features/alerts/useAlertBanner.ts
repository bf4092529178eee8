import { isOpen, summarizeDelivery } from '@core/safety/alert';
import { formatNearbyHeadline, isNearbyAlertRelevant } from '@core/safety/nearbyAlert';
import { useServices } from '@features/shell/ServicesContext';
import type { IconName } from '@ui/Icon';
import { router, usePathname } from 'expo-router';
import { useStore } from 'zustand';

import { describeAlert, getAlertName } from './alertText';
import { useAlerts } from './useAlerts';

export interface AlertBannerContent {
  icon: IconName;
  tone: 'danger' | 'warning';
  text: string;
  onPress: () => void;
}

/** The most pressing of: an own open alert, an unsent "I'm OK", Finish or Delete, and a nearby alert. */
export function useAlertBanner(): AlertBannerContent | null {
  const services = useServices();
  const alerts = useAlerts((state) => state.alerts);
  const hasUploadFailed = useAlerts((state) => state.hasUploadFailed);
  const nearbyAlerts = useStore(services.nearbyAlerts.store, (state) => state.alerts);
  const finishingTripId = useStore(services.guardians.store, (state) => state.finishingTripId);
  const isTripListed = useStore(services.trips.store, (state) =>
    state.trips.some(({ id }) => id === finishingTripId),
  );
  const isOffline = useStore(services.sync.store, (state) => state.status === 'offline');
  const pathname = usePathname();

  const raised = alerts.filter(({ state }) => state === 'sent');
  const alert = raised.find(({ kind }) => kind === 'sos') ?? raised.at(-1);
  if (alert) {
    const { title } = describeAlert(alert, hasUploadFailed);
    const name = getAlertName(alert);
    const isNamed = title.toLowerCase().includes(name.toLowerCase());
    return {
      icon: summarizeDelivery(alert) === 'delivered' ? 'alarm-light' : 'alert',
      tone: 'danger',
      text: isNamed ? title : `${name}: ${title.toLowerCase()}`,
      onPress: () => services.alerts.showAlert(alert.id),
    };
  }
  const answered = alerts.find((item) => !isOpen(item) && !item.isWarningDismissed);
  if (answered && hasUploadFailed) {
    const name = answered.guardianName ?? 'Pals';
    return {
      icon: 'cloud-alert',
      tone: 'warning',
      text: `“I’m OK” not sent yet. ${name} may still be alerted.`,
      onPress: () => services.alerts.showAlert(answered.id),
    };
  }
  if (finishingTripId !== null && isOffline) {
    const name = services.guardians.getTripGuardian(finishingTripId).confirmed?.name;
    return {
      icon: 'cloud-alert',
      tone: 'warning',
      text: `“${isTripListed ? 'Finish' : 'Delete'} trip” not sent yet. ${name} may still be alerted.`,
      onPress: () => router.navigate(`/trips/${finishingTripId}/check-in`),
    };
  }
  const nearby = nearbyAlerts
    .filter(isNearbyAlertRelevant)
    .find(({ id }) => pathname !== `/nearby-alerts/${id}`);
  if (!nearby) return null;
  return {
    icon: 'account-alert',
    tone: 'danger',
    text: `Near you: ${formatNearbyHeadline(nearby)}`,
    onPress: () => router.navigate(`/nearby-alerts/${nearby.id}`),
  };
}
