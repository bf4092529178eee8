import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from './theme';
import { fontFamilies, MAX_FONT_SCALE, typography } from './tokens';

/** A themed input with no box. Its container must show the focus. */
export function BareTextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: fontFamilies[500],
    fontSize: typography.subtitle.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
