import { ContourTexture } from '@ui/ContourTexture';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { SOLID_TONE_COLORS, useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AlertDescription } from './alertText';

interface AlertHeaderProps extends AlertDescription {
  tone: 'danger' | 'warning';
  onClose: () => void;
}

/** Leaves `radii.xl` at its bottom for the content to overlap. */
export function AlertHeader({
  icon,
  title,
  message,
  tone,
  onClose,
}: AlertHeaderProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isCompact = useIsShortScreen();
  const compactVariant = useIsLargeText() ? 'title' : 'headline';
  const { fill, content } = SOLID_TONE_COLORS[tone];
  return (
    <View style={[styles.header, { backgroundColor: colors[fill], paddingTop: top + spacing.md }]}>
      <StatusBar style="inverted" />
      <ContourTexture height={260} color={content} opacity={0.2} />
      {!isCompact && (
        <View style={[styles.disc, { backgroundColor: colors[content] }]}>
          <Icon name={icon} size={32} color={fill} />
        </View>
      )}
      <View accessible role="alert" aria-live="assertive" style={styles.lines}>
        <Text
          role="heading"
          variant={isCompact ? compactVariant : 'display'}
          weight={800}
          color={content}
          align="center"
          style={isCompact && styles.compactTitle}
        >
          {title}
        </Text>
        <Text color={content} align="center">
          {message}
        </Text>
      </View>
      <IconButton
        icon="chevron-down"
        label="Hide this screen"
        color={content}
        onPress={onClose}
        style={[styles.close, { top: top + spacing.xs }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.xl + spacing.lg,
    overflow: 'hidden',
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  lines: { gap: spacing.xs },
  compactTitle: { paddingHorizontal: spacing.xxl },
  close: { position: 'absolute', left: spacing.xs },
});
