import { getInvitationState, type TripGuardian } from '@core/safety/guardian';
import { Chip } from '@ui/Chip';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { useActiveTripId, useTripGuardian } from './useTripGuardian';

function describeGuardian(guardian: TripGuardian): ComponentProps<typeof Chip> {
  const warning = { icon: 'shield-alert-outline', tone: 'warning' } as const;
  const name = guardian.current?.name;
  if (guardian.pendingChangeAtMs !== null) return { ...warning, label: 'Guardian not confirmed' };
  if (name === undefined) return { icon: 'shield-plus-outline', label: 'Add a Guardian' };
  const invitationState = getInvitationState(guardian);
  if (invitationState === 'declined') return { ...warning, label: `${name} declined` };
  if (invitationState === 'failed') return { ...warning, label: `Can’t reach ${name}` };
  return { icon: 'shield-check', tone: 'accent', label: `Guardian: ${name}` };
}

export function GuardianChip(): ReactElement | null {
  const tripId = useActiveTripId();
  const guardian = useTripGuardian(tripId);
  if (tripId === undefined) return null;
  return (
    <Chip
      {...describeGuardian(guardian)}
      isFloating
      onPress={() => router.navigate(`/trips/${tripId}/guardian`)}
    />
  );
}
