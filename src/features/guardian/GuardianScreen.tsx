import type { ReactElement } from 'react';

import { GuardedTrip } from './GuardedTrip';
import { GuardianForm } from './GuardianForm';

export function GuardianScreen({ tripId }: { tripId: string }): ReactElement {
  return (
    <GuardedTrip
      tripId={tripId}
      renderScreen={(_, guardian) => <GuardianForm tripId={tripId} guardian={guardian} />}
    />
  );
}
