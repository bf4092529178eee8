import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { SOLID_TONE_COLORS, useColors } from '@ui/theme';
import { spacing, touchTarget } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { type AlertBannerContent, useAlertBanner } from './useAlertBanner';

/** Puts the open-alert banner above its children, which then need no top inset. */
export function AlertBannerFrame({ children }: PropsWithChildren): ReactElement {
  const banner = useAlertBanner();
  const backgroundColor = useColors().background;
  const insets = useSafeAreaInsets();
  const hasBanner = banner !== null;
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <>
      {banner && (
        <View style={{ paddingTop: insets.top, backgroundColor }}>
          <AlertBanner {...banner} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

function AlertBanner({ icon, tone, text, onPress }: AlertBannerContent): ReactElement {
  const { fill, content } = SOLID_TONE_COLORS[tone];
  return (
    <Touchable
      aria-label={text}
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon} size={22} color={content} />
      <Text variant="bodyStrong" color={content} numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.minimum,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
