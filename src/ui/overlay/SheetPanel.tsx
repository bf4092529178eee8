import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { ModalFrame } from './ModalFrame';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

export function SheetPanel({ title, onClose, children }: SheetPanelProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ModalFrame
      label={title}
      placement="flex-end"
      onClose={onClose}
      style={[
        styles.panel,
        { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.divider}` },
      ]}
    >
      <View style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
