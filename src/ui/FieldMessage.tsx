import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { useFontScale } from './useFontScale';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  const iconSize = Math.round(18 * useFontScale());
  if (error !== undefined) {
    return (
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name="alert-circle-outline" size={iconSize} color="warning" />
        <Text variant="secondary" weight={500} color="warning" style={styles.text}>
          {error}
        </Text>
      </View>
    );
  }
  if (hint === undefined) return null;
  return (
    <Text variant="caption" color="textMuted" style={styles.row}>
      {hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, marginTop: 6, paddingHorizontal: spacing.xs },
  text: { flex: 1 },
});
