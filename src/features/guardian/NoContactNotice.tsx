import { useAdapters } from '@adapters/AdaptersContext';
import { formatDateTime } from '@core/format/dateTime';
import { formatShortRecipients, getActiveGuardian } from '@core/safety/guardian';
import { Banner } from '@ui/Banner';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTripGuardian } from './useTripGuardian';

/** Between days the phone runs no code, so the traveller must know when silence raises an alert. */
export function NoContactNotice({ tripId }: { tripId: string }): ReactElement | null {
  const { clock } = useAdapters();
  const tripGuardian = useTripGuardian(tripId);
  const name = getActiveGuardian(tripGuardian)?.name;
  const deadlineMs = tripGuardian.confirmed?.noContactDeadlineMs ?? null;
  if (name === undefined || deadlineMs === null) return null;
  const deadline = formatDateTime(deadlineMs, clock.getTimeZone());
  const recipient = formatShortRecipients({ guardianName: name, alertPals: false });
  return (
    <Banner
      icon="shield-sync-outline"
      tone="neutral"
      message={`Open Daymark with signal by ${deadline}, or we alert ${recipient}.`}
      action={{ label: 'Extend', onPress: () => router.navigate(`/trips/${tripId}/check-in`) }}
    />
  );
}
