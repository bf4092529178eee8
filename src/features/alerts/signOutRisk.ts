import { isConfirmed, isOpen } from '@core/safety/alert';
import type { Services } from '@state/services';

/** What signing out does to the traveller's safety, ending with a space. Empty if it does nothing. */
export function describeSignOutRisk({ alerts, guardians, trips }: Services): string {
  const storedAlerts = alerts.store.getState().alerts;
  const openAlerts = storedAlerts.filter(isOpen);
  if (!openAlerts.every(isConfirmed)) {
    return 'Your alert hasn’t got through, and won’t be sent while you’re signed out. ';
  }
  if (openAlerts.length > 0) {
    return 'Your alert stays open, and this phone stops sending your position. ';
  }
  if (storedAlerts.length > 0) {
    return 'Your “I’m OK” hasn’t got through, and won’t be sent while you’re signed out. ';
  }
  const tripId =
    guardians.store.getState().finishingTripId ?? trips.store.getState().activeTrip?.id;
  const { confirmed } = guardians.getTripGuardian(tripId);
  if (!confirmed || confirmed.invitationState === 'declined') return '';
  return `${confirmed.name} can still be alerted about your trip, and we can’t remind you first. `;
}
