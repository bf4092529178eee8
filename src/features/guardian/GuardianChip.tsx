import { getInvitationState, type TripGuardian } from '@core/safety/guardian';
import { Chip } from '@ui/Chip';
import { useIsLargeText } from '@ui/useFontScale';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { useActiveTripId, useTripGuardian } from './useTripGuardian';

type Appearance = ComponentProps<typeof Chip> & { shortLabel?: string };

function describeGuardian(guardian: TripGuardian): Appearance {
  const warning = { icon: 'shield-alert-outline', tone: 'warning' } as const;
  const name = guardian.current?.name;
  if (guardian.pendingChangeAtMs !== null) return { ...warning, label: 'Guardian not confirmed' };
  if (name === undefined)
    return { icon: 'shield-plus-outline', label: 'Add a Guardian', shortLabel: 'Guardian' };
  const invitationState = getInvitationState(guardian);
  if (invitationState === 'declined') return { ...warning, label: `${name} declined` };
  if (invitationState === 'failed') return { ...warning, label: `Can’t reach ${name}` };
  return { icon: 'shield-check', tone: 'accent', label: `Guardian: ${name}`, shortLabel: name };
}

export function GuardianChip(): ReactElement | null {
  const tripId = useActiveTripId();
  const guardian = useTripGuardian(tripId);
  const isLargeText = useIsLargeText();
  if (tripId === undefined) return null;
  const { label, shortLabel = label, ...appearance } = describeGuardian(guardian);
  return (
    <Chip
      {...appearance}
      label={isLargeText ? shortLabel : label}
      accessibilityLabel={label}
      isFloating
      onPress={() => router.navigate(`/trips/${tripId}/guardian`)}
    />
  );
}
