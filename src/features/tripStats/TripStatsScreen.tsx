import { navigateBack } from '@features/shell/navigateBack';
import { TripLoader } from '@features/trips/TripLoader';
import { Screen } from '@ui/Screen';
import type { ReactElement } from 'react';

import { TripStatsContent } from './TripStatsContent';

export function TripStatsScreen({ tripId }: { tripId: string }): ReactElement {
  return (
    <TripLoader tripId={tripId}>
      {(trip) => (
        <Screen title="Trip stats" onBack={navigateBack}>
          <TripStatsContent trip={trip} />
        </Screen>
      )}
    </TripLoader>
  );
}
