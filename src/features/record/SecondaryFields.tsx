import { formatAltitude, formatGrade } from '@core/format/quantity';
import { useDistanceLeftText } from '@features/routes/useDistanceLeftText';
import { useUnits } from '@features/shell/useSession';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from './useRecording';

export function SecondaryFields(): ReactElement {
  const units = useUnits();
  const altitude = useRecording((state) => formatAltitude(state.altitudeM, units));
  const grade = useRecording((state) => formatGrade(state.gradePercent));
  const distanceLeft = useDistanceLeftText();
  return (
    <View style={[styles.row, { backgroundColor: useColors().background }]}>
      <SecondaryField label="Altitude" value={altitude} />
      <SecondaryField label="Grade" value={grade} />
      {distanceLeft !== null && <SecondaryField label="To go" value={distanceLeft} />}
    </View>
  );
}

function SecondaryField({ label, value }: { label: string; value: string }): ReactElement {
  const isLargeText = useIsLargeText();
  const isShortScreen = useIsShortScreen();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={isLargeText ? styles.stackedField : styles.field}
    >
      <Text variant={isShortScreen ? 'caption' : 'secondary'} color="textMuted">
        {label}
      </Text>
      <Text variant={isShortScreen ? 'secondaryStrong' : 'bodyStrong'} weight={800}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  stackedField: { alignItems: 'center' },
});
