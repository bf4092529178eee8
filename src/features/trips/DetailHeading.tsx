import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DetailHeadingProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
}

export function DetailHeading({ title, subtitle, badge }: DetailHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline" style={styles.title}>
          {title}
        </Text>
        <View style={styles.badge}>{badge}</View>
      </View>
      <Text variant="secondary" color="textMuted">
        {subtitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  badge: { paddingTop: spacing.xs },
});
