import { type DayForm, dayFormSchema } from '@core/trip/inputSchemas';
import type { Day } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { FormSheet } from '@features/trips/FormSheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormTextField } from '@ui/FormTextField';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

export function EditDaySheet({ day, onClose }: { day: Day; onClose: () => void }): ReactElement {
  const { trips } = useServices();
  const form = useForm<DayForm>({
    resolver: zodResolver(dayFormSchema),
    defaultValues: {
      startPlace: day.startPlace ?? '',
      endPlace: day.endPlace ?? '',
      note: day.note ?? '',
    },
  });
  const { control } = form;
  return (
    <FormSheet
      title={`Edit day ${day.dayNumber}`}
      form={form}
      onSave={(values) => trips.editDay(day, values)}
      onClose={onClose}
    >
      <FormTextField control={control} name="startPlace" label="From" autoCapitalize="words" />
      <FormTextField control={control} name="endPlace" label="To" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="How was the day?"
        multiline
      />
    </FormSheet>
  );
}
