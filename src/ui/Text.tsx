import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { useColors } from './theme';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
} from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = 'text',
  weight = typography[variant].weight,
  // Without it, a name in a right-to-left script moves to the other side of its row.
  align = 'left',
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        { fontSize, lineHeight, fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        variant === 'label' && styles.label,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  label: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
