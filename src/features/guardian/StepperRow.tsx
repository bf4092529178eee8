import { NO_CONTACT_STEPS_H } from '@core/safety/guardian';
import { FieldMessage } from '@ui/FieldMessage';
import type { StatPart } from '@ui/Stat';
import { Stepper } from '@ui/Stepper';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { useFontScale } from '@ui/useFontScale';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const MIN_TEXT_WIDTH = 130;

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  title: string;
  subtitle: string;
  error?: string;
}

/** The stepper moves under the text when the two do not fit side by side. */
export function StepperRow({ title, subtitle, error, ...stepper }: StepperRowProps): ReactElement {
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.lines, { flexBasis }]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
        <FieldMessage error={error} />
      </View>
      <Stepper {...stepper} />
    </View>
  );
}

/** The stepper's value for a no-contact alert that is off. */
const OFF_H = 0;

function formatHours(hours: number): StatPart {
  if (hours === OFF_H) return { value: 'Off', unit: '' };
  return hours > 48
    ? { value: String(hours / 24), unit: 'days' }
    : { value: String(hours), unit: 'h' };
}

interface NoContactRowProps {
  valueH: number | null;
  subtitle: string;
  onChange: (valueH: number | null) => void;
}

export function NoContactRow({ valueH, subtitle, onChange }: NoContactRowProps): ReactElement {
  return (
    <StepperRow
      title="Tell them if my phone is silent for"
      subtitle={subtitle}
      label="time without contact"
      steps={[OFF_H, ...NO_CONTACT_STEPS_H]}
      value={valueH ?? OFF_H}
      formatValue={formatHours}
      onChange={(hours) => onChange(hours === OFF_H ? null : hours)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    padding: spacing.md,
  },
  lines: { flexGrow: 1, flexShrink: 1 },
});
