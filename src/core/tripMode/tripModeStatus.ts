import type { SubscriptionStatus } from '../pro/subscription';
import type { Day, Trip } from '../trip/trip';

/** `waiting`: a day is open, or no day has ended yet. */
export type TripModeStatus =
  'off' | 'needsPro' | 'needsPermission' | 'waiting' | 'otherPhone' | 'tracking';

export interface TripModeAllowance {
  status: SubscriptionStatus;
  freeTripId: string | null;
}

/** `tripId` is null for a trip that has not been created. */
export function canEnableTripMode(tripId: string | null, allowance: TripModeAllowance): boolean {
  return allowance.status === 'active' || [null, tripId].includes(allowance.freeTripId);
}

export interface TripModeConditions {
  allowance: TripModeAllowance;
  hasBackgroundPermission: boolean;
  installationId: string;
  latestDay: Pick<Day, 'state' | 'installationId'> | undefined;
}

export function getTripModeStatus(
  trip: Pick<Trip, 'id' | 'state' | 'tripMode'>,
  { allowance, hasBackgroundPermission, installationId, latestDay }: TripModeConditions,
): TripModeStatus {
  if (!trip.tripMode || trip.state !== 'active') return 'off';
  // A subscription usually renews while its owner has no signal, and a missed line is lost for good.
  const mayBePro = allowance.status === 'active' || allowance.status === 'renewalDue';
  if (!mayBePro && allowance.freeTripId !== trip.id) return 'needsPro';
  // The account's phone that stayed at home must not add its position to the line.
  if (latestDay && latestDay.installationId !== installationId) return 'otherPhone';
  if (!hasBackgroundPermission) return 'needsPermission';
  return latestDay?.state === 'ended' ? 'tracking' : 'waiting';
}
