import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime, formatDayDate, formatTime } from '@core/format/dateTime';
import { OVERDUE_DELAY_MS } from '@core/safety/guardian';
import { getReturnTimeMs, listReturnTimePresets } from '@core/safety/returnTime';
import { Chip } from '@ui/Chip';
import { FieldMessage } from '@ui/FieldMessage';
import { SelectField } from '@ui/SelectField';
import { spacing } from '@ui/tokens';
import { useFontScale } from '@ui/useFontScale';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type PickerMode = 'date' | 'time';

/** At normal text size. The time moves under the date when the two do not fit side by side. */
const MIN_FIELD_WIDTHS = { date: 170, time: 120 };

interface ReturnTimeFieldProps {
  /** Null until the traveller chooses. The time can be changed only once there is a date. */
  valueMs: number | null;
  hasPresets: boolean;
  error?: string;
  onChange: (valueMs: number) => void;
}

function formatHint(valueMs: number | null, timeZone: string): string {
  if (valueMs === null) return 'The last day of your whole trip.';
  const overdueTime = formatDateTime(valueMs + OVERDUE_DELAY_MS, timeZone);
  return `They’re told if you haven’t finished your trip by ${overdueTime}.`;
}

export function ReturnTimeField({
  valueMs,
  hasPresets,
  error,
  onChange,
}: ReturnTimeFieldProps): ReactElement {
  const { clock, DateTimePicker } = useAdapters();
  const timeZone = clock.getTimeZone();
  const fontScale = useFontScale();
  const [picker, setPicker] = useState<{ mode: PickerMode; minimumMs: number } | null>(null);
  const [presets] = useState(() => listReturnTimePresets(clock.getNowMs(), timeZone));

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setPicker(picker?.mode === mode ? null : { mode, minimumMs: clock.getNowMs() });
  }

  function choosePreset(returnAtMs: number): void {
    Keyboard.dismiss();
    setPicker(null);
    onChange(returnAtMs);
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTHS.date * fontScale }]}>
          <SelectField
            label="Return date"
            value={valueMs === null ? 'Choose a date' : formatDayDate(valueMs, timeZone)}
            onPress={() => togglePicker('date')}
          />
        </View>
        {valueMs !== null && (
          <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTHS.time * fontScale }]}>
            <SelectField
              label="Time"
              value={formatTime(valueMs, timeZone)}
              onPress={() => togglePicker('time')}
            />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={formatHint(valueMs, timeZone)} />
      {picker && (
        <DateTimePicker
          {...picker}
          key={picker.mode}
          valueMs={valueMs ?? getReturnTimeMs(picker.minimumMs, timeZone, 0)}
          onChange={onChange}
          onClose={() => setPicker(null)}
        />
      )}
      {hasPresets && (
        <View style={styles.presets}>
          {presets.map(({ label, returnAtMs }) => (
            <Chip
              key={label}
              label={label}
              isSelected={returnAtMs === valueMs}
              onPress={() => choosePreset(returnAtMs)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, marginTop: spacing.xs },
});
