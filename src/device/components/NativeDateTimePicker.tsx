import type { DateTimePickerProps } from '@adapters/dateTimePicker';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, valueMs, minimumMs } = props;

  // Android reopens the dialog, discarding the selection, whenever a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleDismiss = useCallback(() => latestProps.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    if (Platform.OS === 'android') latestProps.current.onClose();
    latestProps.current.onChange(date.getTime());
  }, []);

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAYS[mode] : 'default'}
      value={new Date(valueMs)}
      minimumDate={mode === 'date' && minimumMs !== undefined ? new Date(minimumMs) : undefined}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
