import { ContourTexture } from '@ui/ContourTexture';
import { Header } from '@ui/Header';
import { IconButton } from '@ui/IconButton';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RailAction } from './MapRail';

export const APP_BAR_HEIGHT = 56;

interface MapAppBarProps {
  title: string;
  isCollapsed: boolean;
  actions: readonly RailAction[];
  onBack: () => void;
}

/** Floating buttons over a map, which become a titled bar once the map has scrolled away. */
export function MapAppBar({ title, isCollapsed, actions, onBack }: MapAppBarProps): ReactElement {
  const { surface, divider } = useColors();
  const { top } = useSafeAreaInsets();
  const buttons = actions.map((action) => (
    <IconButton key={action.label} {...action} variant={isCollapsed ? 'plain' : 'floating'} />
  ));
  if (isCollapsed) {
    return (
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[styles.bar, { backgroundColor: surface, borderColor: divider }]}
      >
        <ContourTexture />
        <Header title={title} onBack={onBack} actions={buttons} />
      </Animated.View>
    );
  }
  return (
    <View style={[styles.floating, { top: top + spacing.sm }]}>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="floating"
        onPress={onBack}
        style={styles.back}
      />
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    borderBottomWidth: 1,
    overflow: 'hidden',
  },
  floating: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  back: { marginRight: 'auto' },
});
