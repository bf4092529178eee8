import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, useState } from 'react';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabScene } from './TabScene';
import { SetTabBarHiddenContext } from './useHiddenTabBar';

export function TabsLayout(): ReactElement {
  const [isTabBarHidden, setTabBarHidden] = useState(false);
  return (
    <SetTabBarHiddenContext value={setTabBarHidden}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => (isTabBarHidden ? null : <TabBar {...tabBarProps} />)}
        screenLayout={({ route, children }) => (
          <TabScene isRecordTab={route.name === 'record'} isTabBarHidden={isTabBarHidden}>
            {children}
          </TabScene>
        )}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.routeName} name={tab.routeName} />
        ))}
      </Tabs>
    </SetTabBarHiddenContext>
  );
}
