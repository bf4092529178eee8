import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PanelHeadingProps {
  title: string;
  maxTitleLineCount?: number;
  message?: string;
  leading?: ReactNode;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function PanelHeading({
  title,
  maxTitleLineCount = 2,
  message,
  leading,
  badge,
  trailing,
}: PanelHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.lines}>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="title"
            weight={800}
            numberOfLines={maxTitleLineCount}
            style={styles.title}
          >
            {title}
          </Text>
          {badge}
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {message !== undefined && (
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  trailing: { marginLeft: 'auto' },
});
