import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { Chip } from '@ui/Chip';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** Replaces the screen's day, so Back still leads to the trip. */
function showDay({ id }: Day): void {
  router.setParams({ dayId: id });
}

export function AdjacentDayLinks({ day }: { day: Day }): ReactElement | null {
  const days = useStore(useServices().trips.store, (state) => state.daysByTripId[day.tripId]) ?? [];
  const index = days.findIndex(({ id }) => id === day.id);
  const [previousDay, nextDay] = [days[index - 1], days[index + 1]];
  if (!previousDay && !nextDay) return null;
  return (
    <View style={styles.row}>
      {previousDay && (
        <Chip
          icon="chevron-left"
          label={`Day ${previousDay.dayNumber}`}
          accessibilityLabel="Previous day"
          onPress={() => showDay(previousDay)}
        />
      )}
      <View style={styles.spacer} />
      {nextDay && (
        <Chip
          trailingIcon="chevron-right"
          label={`Day ${nextDay.dayNumber}`}
          accessibilityLabel="Next day"
          onPress={() => showDay(nextDay)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, spacer: { flex: 1 } });
