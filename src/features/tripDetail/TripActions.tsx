import type { Trip } from '@core/trip/trip';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The row of round actions. Each feature supplies a component that draws a `TripActionButton`. */
export function TripActions({ trip }: { trip: Trip }): ReactElement {
  return <View role="toolbar" aria-label={`Actions for ${trip.name}`} style={styles.row}></View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
