import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import { type ColorName, radii } from './tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
