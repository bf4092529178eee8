import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Stat, type StatPart } from './Stat';
import { useColors } from './theme';
import { radii } from './tokens';
import { useFontScale } from './useFontScale';
import { useHaptics } from './useHaptics';

const MIN_VALUE_WIDTH = 60;

interface StepperProps {
  /** Read by screen readers after "Increase" and "Decrease". */
  label: string;
  /** The selectable values, in ascending order. */
  steps: readonly number[];
  value: number;
  formatValue: (value: number) => StatPart | readonly StatPart[];
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  steps,
  value,
  formatValue,
  onChange,
}: StepperProps): ReactElement {
  const previousValue = steps.filter((step) => step < value).pop();
  const nextValue = steps.find((step) => step > value);
  const playHaptic = useHaptics();
  const fontScale = useFontScale();

  function selectStep(step: number): void {
    playHaptic('selection');
    onChange(step);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: useColors().background }]}>
      <IconButton
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={previousValue === undefined}
        onPress={() => selectStep(previousValue ?? value)}
      />
      <View aria-live="polite" style={{ minWidth: MIN_VALUE_WIDTH * fontScale }}>
        <Stat parts={formatValue(value)} size="small" align="center" />
      </View>
      <IconButton
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={nextValue === undefined}
        onPress={() => selectStep(nextValue ?? value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
});
