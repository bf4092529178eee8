import { formatDateTime, formatIsoDate, formatTime } from '@core/format/dateTime';
import type { Day } from '@core/trip/trip';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** The end time, with its date when the day ran past midnight. */
function formatEndTime({ startedAtMs, timeZone }: Day, endedAtMs: number): string {
  const isSameDate = formatIsoDate(startedAtMs, timeZone) === formatIsoDate(endedAtMs, timeZone);
  return (isSameDate ? formatTime : formatDateTime)(endedAtMs, timeZone);
}

/** The day's note and places. A press on any of them calls `onEdit`. */
export function DayJournal({ day, onEdit }: { day: Day; onEdit: () => void }): ReactElement {
  const editProps = {
    trailing: <Icon name="pencil-outline" size={20} color="textMuted" />,
    hasChevron: false,
    onPress: onEdit,
  };
  return (
    <>
      <Section label="Note">
        <Card isPadded={false}>
          <Touchable onPress={onEdit} style={styles.note}>
            <Text color={day.note ? 'text' : 'textMuted'} style={styles.noteText}>
              {day.note ?? 'Add a note about this day'}
            </Text>
            {editProps.trailing}
          </Touchable>
        </Card>
      </Section>
      <Section label="Places">
        <ListGroup>
          <ListRow
            {...editProps}
            icon="record-circle-outline"
            title={day.startPlace ?? 'Add where you started'}
            subtitle={`Set off ${formatTime(day.startedAtMs, day.timeZone)}`}
          />
          {day.endedAtMs !== null && (
            <ListRow
              {...editProps}
              icon="flag-checkered"
              title={day.endPlace ?? 'Add where you stopped'}
              subtitle={`Arrived ${formatEndTime(day, day.endedAtMs)}`}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  noteText: { flex: 1 },
});
