import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ButtonAction } from './Button';
import { FadeInView } from './FadeInView';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { SOLID_TONE_COLORS, type Tone, TONE_COLORS, useColors } from './theme';
import { radii, shadows, spacing, touchTarget } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useFontScale';

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Full-strength fill and a shadow, for use over a map. */
  isSolid?: boolean;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  isSolid = false,
  action,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { fill, content } = (isSolid ? SOLID_TONE_COLORS : TONE_COLORS)[tone];
  const textColor = isSolid || tone === 'primary' ? content : 'text';
  // A muted label would look disabled.
  const actionColor = tone === 'neutral' ? 'accent' : content;
  const hasRoomForIcon = !useIsLargeText() || !action;
  const isUrgent = tone === 'warning' || tone === 'danger';
  return (
    <FadeInView
      offsetY={-spacing.sm}
      style={[styles.banner, { backgroundColor: colors[fill] }, isSolid && styles.solid, style]}
    >
      {hasRoomForIcon && <Icon name={icon} color={content} />}
      <View accessible role={isUrgent ? 'alert' : undefined} style={styles.lines}>
        {title !== undefined && (
          <Text variant="bodyStrong" color={textColor}>
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="secondary" color={textColor}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <View style={[styles.separator, { backgroundColor: colors[content] }]} />
          <Text variant="secondaryStrong" color={actionColor} align="center" style={styles.label}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.lg,
  },
  solid: { boxShadow: shadows.floating },
  lines: { flex: 1, paddingVertical: spacing.md },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.minimum,
    minWidth: touchTarget.minimum,
    maxWidth: '34%',
  },
  separator: { width: 1, height: 32, opacity: 0.3 },
  label: { flexGrow: 1, flexShrink: 1 },
});
