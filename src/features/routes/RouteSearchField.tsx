import { MAX_SEARCH_LENGTH } from '@core/route/inputSchemas';
import { BareTextInput } from '@ui/BareTextInput';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { useColors } from '@ui/theme';
import { radii, spacing, touchTarget, typography } from '@ui/tokens';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface RouteSearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function RouteSearchField({ value, onChange }: RouteSearchFieldProps): ReactElement {
  const { accent, divider, surface } = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? accent : divider;
  return (
    <View style={[styles.field, { backgroundColor: surface, borderColor }]}>
      <Icon name="magnify" color="textMuted" />
      <BareTextInput
        aria-label="Search routes"
        placeholder="Search routes"
        value={value}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.minimum,
    fontSize: typography.body.fontSize,
  },
});
