import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { useFooterEdge } from '../useFooterEdge';
import { ModalFrame } from './ModalFrame';
import { useDismissGesture } from './useDismissGesture';

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view while the children scroll. */
  footer?: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const { gesture, dragY } = useDismissGesture(onClose);
  const { edgeStyle, measureProps } = useFooterEdge();
  return (
    <ModalFrame
      label={title}
      placement="flex-end"
      onClose={onClose}
      dragY={dragY}
      style={[
        styles.panel,
        { backgroundColor: colors.background, boxShadow: `0 0 0 1px ${colors.divider}` },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handleRow}>
            <View style={[styles.handle, { backgroundColor: colors.divider }]} />
          </View>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
      </GestureDetector>
      <ScrollView
        {...measureProps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.sm : paddingBottom },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, edgeStyle, { paddingBottom }]}>{footer}</View>}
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
  handleRow: { position: 'absolute', top: 6, left: 0, right: 0, alignItems: 'center' },
  handle: { width: 36, height: 4, borderRadius: radii.pill },
  title: { flex: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
