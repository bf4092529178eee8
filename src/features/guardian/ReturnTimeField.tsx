import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime, formatDayDate, formatTime } from '@core/format/dateTime';
import { OVERDUE_DELAY_MS } from '@core/safety/guardian';
import { FieldMessage } from '@ui/FieldMessage';
import { SelectField } from '@ui/SelectField';
import { spacing } from '@ui/tokens';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type PickerMode = 'date' | 'time';

interface ReturnTimeFieldProps {
  valueMs: number;
  error?: string;
  onChange: (valueMs: number) => void;
}

export function ReturnTimeField({ valueMs, error, onChange }: ReturnTimeFieldProps): ReactElement {
  const { clock, DateTimePicker } = useAdapters();
  const [picker, setPicker] = useState<{ mode: PickerMode; minimumMs: number } | null>(null);
  const timeZone = clock.getTimeZone();
  const overdueTime = formatDateTime(valueMs + OVERDUE_DELAY_MS, timeZone);

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPicker(picker?.mode === mode ? null : { mode, minimumMs: clock.getNowMs() });
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.date}>
          <SelectField
            label="Return date"
            value={formatDayDate(valueMs, timeZone)}
            onPress={() => togglePicker('date')}
          />
        </View>
        <View style={styles.time}>
          <SelectField
            label="Time"
            value={formatTime(valueMs, timeZone)}
            onPress={() => togglePicker('time')}
          />
        </View>
      </View>
      <FieldMessage
        error={error}
        hint={`They’re told if your trip hasn’t ended by ${overdueTime}.`}
      />
      {picker && (
        <DateTimePicker
          {...picker}
          key={picker.mode}
          valueMs={valueMs}
          onChange={onChange}
          onClose={() => setPicker(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  date: { flex: 3 },
  time: { flex: 2 },
});
