import { formatDistance } from '@core/format/quantity';
import type { Day } from '@core/trip/trip';
import { Icon } from '@ui/Icon';
import { StatusDot } from '@ui/StatusDot';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { useUnits } from './useSession';

export function OpenDayPill({ day }: { day: Day }): ReactElement {
  const units = useUnits();
  const distance = useStore(useServices().recording.store, (state) =>
    formatDistance(state.totals.distanceM, units),
  );
  const { primary, background } = useColors();
  // The outline separates the pill from a primary button that scrolls under it.
  const boxShadow = `0 0 0 2px ${background}, ${shadows.floating}`;
  const isPaused = day.state === 'paused';
  return (
    <Touchable
      aria-label={`Day ${day.dayNumber}, ${day.state}, ${distance}. Open Record`}
      onPress={() => router.navigate('/record')}
      style={[styles.pill, { backgroundColor: primary, boxShadow }]}
    >
      {isPaused ? (
        <Icon name="pause" size={18} color="onPrimary" />
      ) : (
        <StatusDot color="accentOnPrimary" />
      )}
      <Text variant="bodyStrong" color="onPrimary">
        Day {day.dayNumber} · {distance}
      </Text>
      <Icon name="chevron-right" size={22} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
});
