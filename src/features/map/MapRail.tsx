import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { ButtonAction } from '@ui/Button';
import type { IconName } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { useColors } from '@ui/theme';
import { radii, shadows, spacing, touchTarget } from '@ui/tokens';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

/** The width that the rail takes from the right edge of the map. */
export const RAIL_WIDTH = touchTarget.minimum + spacing.lg + spacing.sm;

export function getRailHeight(buttonCount: number): number {
  return buttonCount * touchTarget.minimum + spacing.sm;
}

export interface RailAction extends ButtonAction {
  icon: IconName;
}

interface MapRailProps {
  cameraAction: RailAction;
  /** Placed under the standard and topo switch. */
  actions: readonly RailAction[];
  hasMapKindSwitch?: boolean;
}

export function MapRail({
  cameraAction,
  actions,
  hasMapKindSwitch = true,
}: MapRailProps): ReactElement {
  const { preferences } = useServices();
  const isTopo = useStore(preferences.store, (state) => state.mapKind === 'topo');
  const runAction = useRunAction();
  const colors = useColors();
  const top = useSafeAreaInsets().top + spacing.sm;
  const mapKindAction: RailAction = {
    icon: isTopo ? 'terrain' : 'layers-outline',
    label: isTopo ? 'Show standard map' : 'Show topo map',
    onPress: () =>
      runAction(() => preferences.updatePreferences({ mapKind: isTopo ? 'standard' : 'topo' })),
  };
  return (
    <View style={[styles.rail, { top }]}>
      <IconButton {...cameraAction} variant="floating" />
      <View style={[styles.group, { backgroundColor: colors.primary }]}>
        {(hasMapKindSwitch ? [mapKindAction, ...actions] : actions).map((action, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.onPrimary }]} />}
            <IconButton {...action} color="onPrimary" />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
  group: { borderRadius: radii.pill, boxShadow: shadows.floating },
  divider: { height: 1, marginHorizontal: spacing.md, opacity: 0.25 },
});
