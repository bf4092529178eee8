import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { radii, spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;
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
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.accentContainer : colors.surface },
              ]}
            >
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

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: spacing.sm },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
});
