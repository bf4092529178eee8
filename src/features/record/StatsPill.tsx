import { useUnits } from '@features/shell/useSession';
import { getTotalField, MAIN_TOTALS } from '@features/trips/totalFields';
import { Icon } from '@ui/Icon';
import { Stat } from '@ui/Stat';
import { StatusDot } from '@ui/StatusDot';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from './useRecording';

/** The open day's figures on the full-screen map. Renders nothing when no day is open. */
export function StatsPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const { primary, onPrimary } = useColors();
  const units = useUnits();
  const dayState = useRecording((state) => state.openDay?.state);
  const totals = useRecording((state) => state.totals);
  if (!dayState) return null;
  return (
    <Touchable
      accessibilityHint="Shows the recording controls"
      onPress={onPress}
      style={[styles.pill, { backgroundColor: primary }]}
    >
      <View role="img" aria-label={dayState === 'paused' ? 'Paused' : 'Recording'}>
        {dayState === 'paused' ? (
          <Icon name="pause" size={18} color="onPrimary" />
        ) : (
          <StatusDot color="accentOnPrimary" />
        )}
      </View>
      {MAIN_TOTALS.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: onPrimary }]} />}
          <Stat
            parts={getTotalField(name, totals, units).parts}
            size="small"
            align="center"
            color="onPrimary"
            unitColor="onPrimary"
            style={styles.stat}
          />
        </Fragment>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget.minimum,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  stat: { flexGrow: 1 },
  divider: { width: 1, height: 20, opacity: 0.25 },
});
