import { getInvitationState, type TripGuardian } from '@core/safety/guardian';
import { Chip } from '@ui/Chip';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveTripId, useTripGuardian } from './useTripGuardian';

type Appearance = ComponentProps<typeof Chip> & { shortLabel?: string };

function describeGuardian(guardian: TripGuardian): Appearance {
  const warning = { icon: 'shield-alert-outline', tone: 'warning' } as const;
  const name = guardian.current?.name;
  if (guardian.pendingChangeAtMs !== null) return { ...warning, label: 'Guardian not confirmed' };
  if (name === undefined) return { icon: 'shield-plus-outline', label: 'Add a Guardian' };
  const invitationState = getInvitationState(guardian);
  if (invitationState === 'declined') return { ...warning, label: `${name} declined` };
  if (invitationState === 'failed') return { ...warning, label: `Can’t reach ${name}` };
  return { icon: 'shield-check', tone: 'accent', label: `Guardian: ${name}`, shortLabel: name };
}

export function GuardianChip(): ReactElement | null {
  const tripId = useActiveTripId();
  const guardian = useTripGuardian(tripId);
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  if (tripId === undefined) return null;
  const { label, shortLabel = label, ...appearance } = describeGuardian(guardian);
  return (
    <View style={[styles.row, appearance.tone === 'accent' && styles.truncated]}>
      <Chip
        {...appearance}
        label={isLargeText || isShortScreen ? shortLabel : label}
        accessibilityLabel={label}
        isFloating
        onPress={() => router.navigate(`/trips/${tripId}/guardian`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, pointerEvents: 'box-none' },
  // A long name is cut short and takes no second row of the map. A warning is always whole.
  truncated: { flexGrow: 1, flexBasis: 100 },
});
