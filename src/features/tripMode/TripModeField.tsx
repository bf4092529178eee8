import type { NewTripForm } from '@core/trip/inputSchemas';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TripModeSwitch } from './TripModeSwitch';

export function TripModeField({ control }: { control: Control<NewTripForm> }): ReactElement {
  const { field } = useController({ control, name: 'tripMode' });
  return <TripModeSwitch tripId={null} value={field.value} onChange={field.onChange} />;
}
