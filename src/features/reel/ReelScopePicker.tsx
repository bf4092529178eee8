import type { Day } from '@core/trip/trip';
import { Chip } from '@ui/Chip';
import { SegmentedControl } from '@ui/SegmentedControl';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

const SCOPES = [
  { value: 'day', label: 'One day' },
  { value: 'trip', label: 'Whole trip' },
] as const;

interface ReelScopePickerProps {
  /** The ended days, newest first. */
  days: readonly Day[];
  /** Null for the whole trip. */
  selectedDay: Day | null;
  onChange: (dayId: string | null) => void;
}

export function ReelScopePicker({
  days,
  selectedDay,
  onChange,
}: ReelScopePickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Reel of"
        options={SCOPES}
        value={selectedDay ? 'day' : 'trip'}
        onChange={(scope) =>
          onChange(scope === 'day' ? ((selectedDay ?? days[0])?.id ?? null) : null)
        }
      />
      {selectedDay && (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={days}
          extraData={selectedDay.id}
          renderItem={({ item }) => (
            <Chip
              label={`Day ${item.dayNumber}`}
              isSelected={item.id === selectedDay.id}
              onPress={() => onChange(item.id)}
            />
          )}
          style={styles.days}
          contentContainerStyle={styles.chips}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  days: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
