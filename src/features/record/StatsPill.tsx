import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OpenDayTotals } from './OpenDayTotals';
import { useRecording } from './useRecording';

/** The open day's figures on the full-screen map. Renders nothing when no day is open. */
export function StatsPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const backgroundColor = useColors().primary;
  const hasOpenDay = useRecording((state) => state.openDay !== null);
  if (!hasOpenDay) return null;
  return (
    <Touchable
      accessibilityHint="Shows the recording controls"
      onPress={onPress}
      style={[styles.pill, { backgroundColor }]}
    >
      <OpenDayTotals background="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
