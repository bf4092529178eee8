import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './tokens';

export interface StatPart {
  value: string;
  unit?: string;
}

const SIZES = {
  tiny: { valueSize: 16, unitSize: 12, labelVariant: 'caption' },
  small: { valueSize: 20, unitSize: 13, labelVariant: 'caption' },
  medium: { valueSize: 26, unitSize: 14, labelVariant: 'label' },
  large: { valueSize: 38, unitSize: 17, labelVariant: 'label' },
} as const;

const THIN_SPACE = '\u2009';

interface StatProps {
  /** One part, or several as in "3 h 21". */
  parts: StatPart | readonly StatPart[];
  label?: string;
  size?: keyof typeof SIZES;
  align?: 'left' | 'center' | 'right';
  color?: ColorName;
  unitColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A large number with a smaller unit. Screen readers get one phrase: "Distance 7.4 km". */
export function Stat({
  parts,
  label,
  size = 'medium',
  align = 'left',
  color = 'text',
  unitColor = 'textMuted',
  style,
}: StatProps): ReactElement {
  const { valueSize, unitSize, labelVariant } = SIZES[size];
  const partList = [parts].flat();
  const lineHeight = Math.round(valueSize * 1.2);
  const words = [label, ...partList.flatMap((part) => [part.value, part.unit])];
  return (
    <View
      accessible
      role="group"
      aria-label={words.filter(Boolean).join(' ')}
      style={[styles.stat, style]}
    >
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        weight={800}
        color={color}
        align={align}
        style={{ fontSize: valueSize, lineHeight }}
      >
        {partList.flatMap((part, index) => [
          part.value,
          part.unit ? (
            <Text
              key={index}
              weight={700}
              color={unitColor}
              style={{ fontSize: unitSize, lineHeight }}
            >
              {THIN_SPACE + part.unit + (index < partList.length - 1 ? THIN_SPACE : '')}
            </Text>
          ) : null,
        ])}
      </Text>
      {label !== undefined && (
        <Text variant={labelVariant} color={unitColor} align={align} numberOfLines={1}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stat: { flexShrink: 1 } });
