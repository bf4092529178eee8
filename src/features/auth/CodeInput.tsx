import { SIGN_IN_CODE_LENGTH } from '@core/account/inputSchemas';
import { BareTextInput } from '@ui/BareTextInput';
import { FieldMessage } from '@ui/FieldMessage';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste, autofill and deletion are the system's. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;
  const idleColor = error === undefined ? colors.outline : colors.warning;
  return (
    <View>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: idleColor },
                index === activeIndex && { borderWidth: 2, borderColor: colors.accent },
              ]}
            >
              <Text variant="headline">{code[index]}</Text>
            </View>
          ))}
        </View>
        <BareTextInput
          aria-label="Six-digit code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          // No maxLength: it would truncate a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
  },
  // iOS delivers no touches at an opacity of 0.01 or less. With tiny text, a tap on any box puts
  // the caret after the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
});
