import { FadeInView } from '@ui/FadeInView';
import { spacing, touchTarget } from '@ui/tokens';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OpenDayPill } from './OpenDayPill';
import { useServices } from './ServicesContext';

const PILL_CLEARANCE = touchTarget.minimum + spacing.md;

interface TabSceneProps extends PropsWithChildren {
  isRecordTab: boolean;
  isTabBarHidden: boolean;
}

/** Adds the open-day pill to a tab, and sets its bottom inset to the space it must keep clear. */
export function TabScene({ isRecordTab, isTabBarHidden, children }: TabSceneProps): ReactElement {
  const deviceInsets = useSafeAreaInsets();
  const openDay = useStore(useServices().recording.store, (state) =>
    isRecordTab ? null : state.openDay,
  );
  const clearance = openDay ? PILL_CLEARANCE : 0;
  const sceneInsets = useMemo(
    () => (isTabBarHidden ? deviceInsets : { ...deviceInsets, bottom: clearance }),
    [deviceInsets, isTabBarHidden, clearance],
  );
  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      {children}
      {openDay && (
        <FadeInView style={styles.pillAnchor}>
          <OpenDayPill day={openDay} />
        </FadeInView>
      )}
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({
  pillAnchor: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
});
