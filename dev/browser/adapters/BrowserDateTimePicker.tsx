import type { DateTimePickerProps } from '@adapters/dateTimePicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

/** Behaves as the iOS picker does: inline, reporting each change and never closing itself. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, minimumMs, onChange } = props;
  const date = dayjs(props.valueMs).format(DATE_FORMAT);
  const time = dayjs(props.valueMs).format(TIME_FORMAT);
  const isDate = mode === 'date';

  function reportValue(value: string): void {
    if (value) onChange(dayjs(isDate ? `${value}T${time}` : `${date}T${value}`).valueOf());
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={isDate ? 'Date picker' : 'Time picker'}
      value={isDate ? date : time}
      min={isDate && minimumMs !== undefined ? dayjs(minimumMs).format(DATE_FORMAT) : undefined}
      onChange={(event) => reportValue(event.target.value)}
    />
  );
}
