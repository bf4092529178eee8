import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from './SectionLabel';
import { Text } from './Text';
import { spacing } from './tokens';

interface SectionProps extends PropsWithChildren {
  label?: string;
  trailing?: ReactNode;
  footnote?: string;
}

export function Section({ label, trailing, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {label !== undefined && <SectionLabel label={label} trailing={trailing} />}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
});
