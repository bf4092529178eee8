import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from './tokens';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
}

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="textMuted" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  label: { flex: 1 },
});
