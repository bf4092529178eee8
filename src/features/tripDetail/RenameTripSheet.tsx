import { type TripNameForm, tripNameFormSchema } from '@core/trip/inputSchemas';
import type { Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { FormSheet } from '@features/trips/FormSheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormTextField } from '@ui/FormTextField';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

interface RenameTripSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function RenameTripSheet({ trip, onClose }: RenameTripSheetProps): ReactElement {
  const { trips } = useServices();
  const form = useForm<TripNameForm>({
    resolver: zodResolver(tripNameFormSchema),
    defaultValues: { name: trip.name },
  });
  return (
    <FormSheet
      title="Rename trip"
      form={form}
      onSave={({ name }) => trips.renameTrip(trip.id, name)}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Trip name"
        autoFocus
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
