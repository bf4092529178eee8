import type { Trip } from '@core/trip/trip';
import { SosSlider } from '@features/alerts/SosSlider';
import { useServices } from '@features/shell/ServicesContext';
import { NextActionButton } from '@features/trips/NextActionButton';
import { Button } from '@ui/Button';
import { Sheet } from '@ui/Sheet';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** The next day and SOS, which stay in reach however far the timeline has scrolled. */
export function ActiveTripFooter({ trip }: { trip: Trip }): ReactElement {
  const [isSosOpen, setIsSosOpen] = useState(false);
  const { store } = useServices().alerts;
  // The alert's own screen takes over from the sheet.
  useEffect(
    () => store.subscribe(({ shownAlertId }) => shownAlertId !== null && setIsSosOpen(false)),
    [store],
  );
  return (
    <View style={styles.row}>
      <View style={styles.nextAction}>
        <NextActionButton trip={trip} onOpenRecord={() => router.dismissTo('/record')} />
      </View>
      <Button
        label="SOS"
        variant="dangerOutline"
        size="medium"
        onPress={() => setIsSosOpen(true)}
      />
      <Sheet isVisible={isSosOpen} title="Need help?" onClose={() => setIsSosOpen(false)}>
        <SosSlider />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  nextAction: { flex: 1 },
});
