import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { motionDurations, radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useHaptics } from '@ui/useHaptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;
  const playHaptic = useHaptics();

  function selectTab(routeName: string): void {
    // The event scrolls the list of a tab that is already selected to its top.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName === selectedRouteName) return;
    playHaptic('selection');
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {TABS.map(({ routeName, label, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <SelectionPill isSelected={isSelected} />
              <Icon
                name={isSelected ? selectedIcon : icon}
                color={isSelected ? 'accent' : 'textMuted'}
              />
            </View>
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={isSelected ? 'text' : 'textMuted'}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function SelectionPill({ isSelected }: { isSelected: boolean }): ReactElement {
  const backgroundColor = useColors().accentContainer;
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: motionDurations.enterMs };
    return {
      opacity: withTiming(isSelected ? 1 : 0, timing),
      transform: [{ scaleX: withTiming(isSelected ? 1 : 0.5, timing) }],
    };
  });
  return <Animated.View style={[styles.pill, { backgroundColor }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  icon: { width: 60, height: 32, alignItems: 'center', justifyContent: 'center' },
  pill: { position: 'absolute', inset: 0, borderRadius: radii.lg },
});
