import { navigateBack } from '@features/shell/navigateBack';
import { HEADER_HEIGHT } from '@ui/Header';
import { IconButton } from '@ui/IconButton';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The close button. With `isScrolled` it has an opaque bar, so that no text passes behind it. */
export function PaywallAppBar({ isScrolled }: { isScrolled: boolean }): ReactElement {
  const { background: backgroundColor, divider: borderColor } = useColors();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.container, { paddingTop, height: paddingTop + HEADER_HEIGHT }]}>
      {isScrolled && (
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[styles.bar, { backgroundColor, borderColor, paddingTop }]}
        >
          <Text role="heading" variant="title" numberOfLines={1}>
            Daymark Pro
          </Text>
        </Animated.View>
      )}
      <IconButton
        icon="close"
        label="Close"
        variant={isScrolled ? 'plain' : 'floating'}
        onPress={navigateBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.lg,
    pointerEvents: 'box-none',
  },
  bar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingLeft: spacing.lg + spacing.xs,
    borderBottomWidth: 1,
  },
});
