import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A longer title is set smaller, since it would not fit on one line. */
const MAX_HEADLINE_LENGTH = 22;

interface DetailHeadingProps {
  title: string;
  subtitle: string;
  badge?: ReactNode;
}

export function DetailHeading({ title, subtitle, badge }: DetailHeadingProps): ReactElement {
  const variant = title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline';
  return (
    <View style={styles.heading}>
      <Text role="heading" variant={variant} weight={800}>
        {title}
      </Text>
      <View style={styles.subtitleRow}>
        <Text variant="secondary" color="textMuted" style={styles.subtitle}>
          {subtitle}
        </Text>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flex: 1 },
});
