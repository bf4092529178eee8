import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { Button, type ButtonAction } from './Button';
import { FadeInView } from './FadeInView';
import type { IconName } from './Icon';
import { EmptyStateIllustration } from './illustrations/EmptyStateIllustration';
import { Text } from './Text';
import type { Tone } from './theme';
import { spacing } from './tokens';
import { useIsLargeText } from './useFontScale';
import { useIsShortScreen } from './useIsShortScreen';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the illustration. */
  icon?: IconName;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasRoomForIcon = !useIsShortScreen() || !isLargeText;
  return (
    <FadeInView style={styles.container}>
      {!icon && <EmptyStateIllustration />}
      {icon && hasRoomForIcon && <Avatar icon={icon} tone={tone} size={88} />}
      <View style={styles.group}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" size="medium" />}
        </View>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  group: { width: '100%', maxWidth: 360, gap: spacing.sm },
});
