import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  children,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  accessibilityLabel,
  style,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      {leading}
      <View style={styles.lines}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
});
