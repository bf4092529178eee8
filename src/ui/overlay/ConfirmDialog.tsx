import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { useColors } from '../theme';
import { radii, spacing } from '../tokens';
import { useHaptics } from '../useHaptics';
import { ModalFrame } from './ModalFrame';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const colors = useColors();
  const playHaptic = useHaptics();
  return (
    <ModalFrame
      label={title}
      placement="center"
      onClose={() => onAnswer(false)}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <ScrollView contentContainerStyle={styles.group}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </ScrollView>
      <View style={styles.group}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="medium"
          onPress={() => {
            if (isDestructive) playHaptic('warning');
            onAnswer(true);
          }}
        />
        <Button label={cancelLabel} variant="tonal" size="medium" onPress={() => onAnswer(false)} />
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    gap: spacing.xl,
    marginBottom: spacing.xxl,
    padding: spacing.xl,
    borderWidth: 1,
    borderRadius: radii.xl,
  },
  group: { gap: spacing.sm },
});
