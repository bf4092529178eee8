import { navigateBack } from '@features/shell/navigateBack';
import { TripLoader } from '@features/trips/TripLoader';
import { ListGroup } from '@ui/ListGroup';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import type { ReactElement } from 'react';

import { TripModeIllustration } from './TripModeIllustration';
import { TripModeSection } from './TripModeSection';
import { useSampleSpacing } from './useSampleSpacing';

export function TripModeScreen({ tripId }: { tripId: string }): ReactElement {
  const sampleSpacing = useSampleSpacing();
  return (
    <TripLoader tripId={tripId}>
      {(trip) => (
        <Screen title="Between days" onBack={navigateBack}>
          <TripModeIllustration />
          <TripModeSection trip={trip} />
          <Section label="How it works">
            <ListGroup>
              <ListRow
                icon="battery-heart-outline"
                title="Light on the battery"
                subtitle={`It notes where you are about every ${sampleSpacing}, until you finish the trip.`}
              />
              <ListRow
                icon="bus-side"
                title="Left out of your totals"
                subtitle="Buses, ferries and rest days add no distance or climb."
              />
              <ListRow
                icon="eye-off-outline"
                title="Not public on the way"
                subtitle="Your public page shows it only once you finish, and only near your track."
              />
            </ListGroup>
          </Section>
        </Screen>
      )}
    </TripLoader>
  );
}
