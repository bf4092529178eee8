import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { BareTextInput } from './BareTextInput';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';
import type { IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  inputRef?: (input: TextInput | null) => void;
}

export function TextField({
  label,
  icon,
  trailing,
  hint,
  error,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const localInputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => localInputRef.current?.focus()}>
        <FieldBox
          label={label}
          icon={icon}
          trailing={trailing}
          isFocused={isFocused}
          isInvalid={error !== undefined}
        >
          <BareTextInput
            ref={(input) => {
              localInputRef.current = input;
              inputRef?.(input);
            }}
            aria-label={label}
            // Return closes the keyboard in a multi-line field too; iOS has no other key for it.
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline && styles.multiline}
          />
        </FieldBox>
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 88, textAlignVertical: 'top' } });
