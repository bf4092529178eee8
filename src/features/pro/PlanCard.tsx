import type { Offering } from '@adapters/billing';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PLAN_NAMES } from './proText';

interface PlanCardProps {
  offering: Offering;
  /** Shown when positive. */
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function PlanCard({
  offering,
  savingPercent,
  isSelected,
  onPress,
  style,
}: PlanCardProps): ReactElement {
  const colors = useColors();
  const { period, priceText } = offering;
  const name = PLAN_NAMES[`${period}ly`];
  const purpose = period === 'year' ? 'For every season' : 'For one big trip';
  const borderColor = isSelected ? colors.accent : colors.divider;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${priceText} a ${period}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
    >
      <View style={styles.heading}>
        <Text variant="bodyStrong">{name}</Text>
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'outline'}
          size={22}
        />
      </View>
      <View style={styles.price}>
        <Text variant="headline" adjustsFontSizeToFit numberOfLines={1}>
          {priceText}
        </Text>
        <Text variant="captionStrong" color="textMuted">
          / {period}
        </Text>
      </View>
      {savingPercent > 0 ? (
        <Text variant="captionStrong" color="accent">
          Save {savingPercent}%
        </Text>
      ) : (
        <Text variant="caption" color="textMuted">
          {purpose}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: spacing.md, borderWidth: 2, borderRadius: radii.lg },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
