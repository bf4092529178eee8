import { useAdapters } from '@adapters/AdaptersContext';
import { HOUR_MS } from '@core/durations';
import { formatDateTime } from '@core/format/dateTime';
import type { Guardian, GuardianSettings, TripGuardian } from '@core/safety/guardian';
import type { Trip } from '@core/trip/trip';
import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { useFinishConfirmation } from '@features/trips/useFinishConfirmation';
import { Button } from '@ui/Button';
import { Card } from '@ui/Card';
import { ListGroup } from '@ui/ListGroup';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { spacing } from '@ui/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuardedTrip } from './GuardedTrip';
import { GuardianForm } from './GuardianForm';
import { GuardianStatus } from './GuardianStatus';
import { NoContactRow } from './StepperRow';

const EXTENSIONS = [
  { hours: 1, label: '1 hour' },
  { hours: 3, label: '3 hours' },
  { hours: 24, label: '1 day' },
];

/** Where a reminder leads: extend the return time or the silence, or finish the trip. */
export function CheckInScreen({ tripId }: { tripId: string }): ReactElement {
  return (
    <GuardedTrip
      tripId={tripId}
      renderScreen={(trip, guardian) =>
        guardian.current ? (
          <CheckIn trip={trip} guardian={guardian} current={guardian.current} />
        ) : (
          <GuardianForm tripId={tripId} guardian={guardian} />
        )
      }
    />
  );
}

interface CheckInProps {
  trip: Trip;
  guardian: TripGuardian;
  current: Guardian;
}

function CheckIn({ trip, guardian, current }: CheckInProps): ReactElement {
  const { clock } = useAdapters();
  const { guardians, trips } = useServices();
  const runAction = useRunAction();
  const confirmFinish = useFinishConfirmation();
  const timeZone = clock.getTimeZone();
  const deadlineMs = guardian.confirmed?.noContactDeadlineMs ?? null;

  function saveChanges(changes: Partial<GuardianSettings>): void {
    runAction(() => guardians.saveGuardian(trip.id, { ...current, ...changes }));
  }

  function extendReturnTime(hours: number): void {
    saveChanges({ returnAtMs: Math.max(current.returnAtMs, clock.getNowMs()) + hours * HOUR_MS });
  }

  async function finishTrip(): Promise<void> {
    if (await confirmFinish(trip, { confirmLabel: 'Finish trip' })) await trips.finishTrip(trip.id);
  }

  return (
    <Screen
      title="Check in"
      onBack={navigateBack}
      footer={
        <Button
          label="Finish trip"
          variant="outline"
          icon="flag-checkered"
          onPress={() => runAction(finishTrip)}
        />
      }
    >
      <GuardianStatus guardian={guardian} />
      <Section label="Due back">
        <Card style={styles.card}>
          <Text variant="headline" aria-live="polite">
            {formatDateTime(current.returnAtMs, timeZone)}
          </Text>
          <Text variant="secondary" color="textMuted">
            Need longer? Extend by
          </Text>
          <View style={styles.row}>
            {EXTENSIONS.map(({ hours, label }) => (
              <Button
                key={hours}
                label={label}
                accessibilityLabel={`Extend by ${label}`}
                variant="accentTonal"
                size="small"
                onPress={() => extendReturnTime(hours)}
                style={styles.extension}
              />
            ))}
          </View>
        </Card>
      </Section>
      <Section
        label="No contact"
        footnote={
          deadlineMs === null
            ? undefined
            : `Open Daymark with signal by ${formatDateTime(deadlineMs, timeZone)}. Each time you do, the wait starts again.`
        }
      >
        <ListGroup>
          <NoContactRow
            valueH={current.noContactH}
            subtitle="Allow for days without signal"
            onChange={(noContactH) => saveChanges({ noContactH })}
          />
        </ListGroup>
      </Section>
      <Button
        label="All Guardian settings"
        variant="text"
        size="medium"
        onPress={() => router.navigate(`/trips/${trip.id}/guardian`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  extension: { flexGrow: 1 },
});
