import { SosSlider } from '@features/alerts/SosSlider';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing } from '@ui/tokens';
import { useIsShortScreen } from '@ui/useIsShortScreen';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NoticePanel } from './NoticePanel';
import { OpenDayPanel } from './OpenDayPanel';
import { OtherPhonePanel } from './OtherPhonePanel';
import { ReadyPanel } from './ReadyPanel';
import { useLocationProblem } from './useLocationProblem';
import { useRecording } from './useRecording';

export function RecordPanel(): ReactElement {
  const { surface, highlight, divider } = useColors();
  const isPaused = useRecording((state) => state.openDay?.state === 'paused');
  const gap = useIsShortScreen() ? spacing.sm : spacing.md;
  // The outline separates the dark panel from the dark map, where a shadow is invisible.
  const boxShadow = `0 0 0 1px ${divider}, ${shadows.floating}`;
  return (
    <View style={[styles.edge, { backgroundColor: isPaused ? highlight : surface, boxShadow }]}>
      <View style={[styles.panel, { backgroundColor: surface, gap, paddingVertical: gap }]}>
        <PanelContent />
        <SosSlider />
      </View>
    </View>
  );
}

function PanelContent(): ReactElement {
  const { permissions, trips } = useServices();
  const activeTrip = useStore(trips.store, (state) => state.activeTrip);
  const openDay = useRecording((state) => state.openDay);
  const otherPhoneDay = useRecording((state) => state.otherPhoneDay);
  const locationProblem = useLocationProblem();
  const runAction = useRunAction();

  if (openDay) return <OpenDayPanel day={openDay} />;
  if (!activeTrip) {
    return (
      <NoticePanel
        icon="bag-personal-outline"
        title="No trip under way"
        message="Start a trip, then record it here one day at a time."
        action={{
          label: 'Start a trip',
          icon: 'plus',
          onPress: () => router.navigate('/trips/new'),
        }}
      />
    );
  }
  if (locationProblem) {
    return (
      <NoticePanel
        {...locationProblem}
        icon="map-marker-off-outline"
        tone="warning"
        action={{
          label: 'Open settings',
          icon: 'cog-outline',
          onPress: () => runAction(() => permissions.resolveChecklistItem('preciseLocation')),
        }}
      />
    );
  }
  if (otherPhoneDay) return <OtherPhonePanel day={otherPhoneDay} />;
  return <ReadyPanel trip={activeTrip} />;
}

const topCorners = { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl };

const styles = StyleSheet.create({
  edge: { ...topCorners, flexShrink: 1, paddingTop: spacing.xs },
  panel: {
    ...topCorners,
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
  },
});
