import { useRequiredContext } from '@ui/useRequiredContext';
import { useFocusEffect } from 'expo-router';
import { createContext, useCallback } from 'react';

export const SetTabBarHiddenContext = createContext<((isHidden: boolean) => void) | null>(null);

/** Hides the tab bar while `isHidden` is true and the calling tab is focused. */
export function useHiddenTabBar(isHidden: boolean): void {
  const setTabBarHidden = useRequiredContext(SetTabBarHiddenContext, 'SetTabBarHiddenContext');
  useFocusEffect(
    useCallback(() => {
      setTabBarHidden(isHidden);
      return () => setTabBarHidden(false);
    }, [isHidden, setTabBarHidden]),
  );
}
