import type { GpsQuality } from '@core/trip/gpsQuality';
import { Icon, type IconName } from '@ui/Icon';
import { Text } from '@ui/Text';
import { type ColorName, spacing } from '@ui/tokens';
import { useIsLargeText } from '@ui/useFontScale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecording } from './useRecording';

const APPEARANCES: Record<GpsQuality, { label: string; icon: IconName; color: ColorName }> = {
  searching: { label: 'Finding GPS', icon: 'signal-cellular-outline', color: 'textMuted' },
  good: { label: 'GPS good', icon: 'signal-cellular-3', color: 'accent' },
  fair: { label: 'GPS fair', icon: 'signal-cellular-2', color: 'accent' },
  poor: { label: 'Weak GPS', icon: 'signal-cellular-1', color: 'warning' },
  stopped: { label: 'No GPS', icon: 'signal-off', color: 'warning' },
};

export function GpsStatus(): ReactElement {
  const { label, icon, color } = APPEARANCES[useRecording((state) => state.gpsQuality)];
  // With large text, the signal bars alone tell good from fair.
  const isAbbreviated = useIsLargeText() && color === 'accent';
  return (
    <View accessible aria-label={label} style={styles.status}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="secondaryStrong" color={color === 'warning' ? color : 'textMuted'}>
        {isAbbreviated ? 'GPS' : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
