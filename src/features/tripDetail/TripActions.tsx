import type { Trip } from '@core/trip/trip';
import { GuardianAction } from '@features/guardian/GuardianAction';
import { ImportPhotosAction } from '@features/photos/ImportPhotosAction';
import { PublicPageAction } from '@features/publicPage/PublicPageAction';
import { MakeReelAction } from '@features/reel/MakeReelAction';
import { ShareAction } from '@features/share/ShareAction';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The row of round actions. Each feature supplies a component that draws a `TripActionButton`. */
export function TripActions({ trip }: { trip: Trip }): ReactElement {
  return (
    <View role="toolbar" aria-label="Trip actions" style={styles.row}>
      <ShareAction trip={trip} />
      <PublicPageAction tripId={trip.id} />
      <MakeReelAction tripId={trip.id} />
      <GuardianAction trip={trip} />
      <ImportPhotosAction tripId={trip.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
});
