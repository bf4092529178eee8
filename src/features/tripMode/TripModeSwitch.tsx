import { canEnableTripMode } from '@core/tripMode/tripModeStatus';
import { openPaywall } from '@features/pro/openPaywall';
import { useProState } from '@features/pro/usePro';
import { Badge } from '@ui/Badge';
import { Banner } from '@ui/Banner';
import { Card } from '@ui/Card';
import { SwitchRow } from '@ui/SwitchRow';
import { spacing } from '@ui/tokens';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAlwaysPermission } from './useAlwaysPermission';

interface TripModeSwitchProps {
  /** Null for a trip that has not been created. */
  tripId: string | null;
  value: boolean;
  subtitle?: string;
  onChange: (value: boolean) => void;
}

/** Switching on leads through the paywall and the permission, where either is needed. */
export function TripModeSwitch({
  tripId,
  value,
  subtitle = 'A low-power line between days, left out of your totals',
  onChange,
}: TripModeSwitchProps): ReactElement {
  const allowance = useProState();
  const canEnable = canEnableTripMode(tripId, allowance);
  const permission = useAlwaysPermission();
  const isFocused = useIsFocused();
  const isPaywallOpen = useRef(false);

  function changeValue(isOn: boolean): void {
    if (isOn && !canEnable) {
      isPaywallOpen.current = true;
      openPaywall('tripMode');
      return;
    }
    onChange(isOn);
    if (isOn) permission.requestPermission();
  }

  const resumeAfterPaywall = useEffectEvent(() => {
    if (isPaywallOpen.current && canEnable) changeValue(true);
    isPaywallOpen.current = false;
  });
  useEffect(() => {
    if (isFocused) resumeAfterPaywall();
  }, [isFocused]);

  return (
    <View style={styles.column}>
      <Card isPadded={false}>
        <SwitchRow
          icon="map-marker-path"
          title="Trip mode"
          subtitle={subtitle}
          value={value}
          onChange={changeValue}
        >
          {allowance.status !== 'active' && !value && (
            <View style={styles.badge}>
              {canEnable ? (
                <Badge label="Free on this trip" tone="accent" />
              ) : (
                <Badge label="Pro" tone="accent" icon="lock-outline" />
              )}
            </View>
          )}
        </SwitchRow>
      </Card>
      {value && !permission.isGranted && (
        <Banner
          icon="map-marker-off-outline"
          tone="warning"
          message="Trip mode draws nothing until location is allowed all the time."
          action={{ label: 'Allow', onPress: permission.requestPermission }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  badge: { flexDirection: 'row', marginTop: spacing.xs },
});
