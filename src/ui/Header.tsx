import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { spacing } from './tokens';
import { useIsLargeText } from './useFontScale';

export const HEADER_HEIGHT = 60;

export interface HeaderProps {
  title?: string;
  /** Makes the header compact, with a back arrow. */
  onBack?: () => void;
  /** Makes the header compact, with a close cross. */
  onClose?: () => void;
  actions?: ReactNode;
}

export function Header({ title, onBack, onClose, actions }: HeaderProps): ReactElement {
  const isCompact = onBack !== undefined || onClose !== undefined;
  const largeVariant = useIsLargeText() ? 'headline' : 'display';
  return (
    <View
      style={[styles.header, !isCompact && styles.large, { marginTop: useSafeAreaInsets().top }]}
    >
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={styles.title}>
        {title !== undefined && (
          <Text role="heading" variant={isCompact ? 'title' : largeVariant} numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: spacing.xs,
  },
  large: { paddingLeft: spacing.lg },
  title: { flex: 1 },
});
