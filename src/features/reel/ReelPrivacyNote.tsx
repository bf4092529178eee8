import { useServices } from '@features/shell/ServicesContext';
import type { PublicPage } from '@state/publicPage/types';
import { Text } from '@ui/Text';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

function describeZones({ hasZones, hidden, pendingChanges }: PublicPage): string | null {
  // The server renders with the setting that it has, which this phone cannot tell yet.
  if (pendingChanges.includes('hasZones')) return null;
  if (!hasZones) return 'Privacy zones are off: it shows where you slept.';
  return hidden.isMostlyHidden
    ? 'Privacy zones hide most of it. Change them in Public page.'
    : 'Privacy zones are left out.';
}

/** Says that the reel is ready and, once the server has confirmed it, what the reel hides. */
export function ReelPrivacyNote({
  tripId,
  isReady,
}: {
  tripId: string;
  isReady: boolean;
}): ReactElement {
  const { publicPages } = useServices();
  const page = useStore(publicPages.store, ({ pagesByTripId, statusByTripId }) =>
    statusByTripId[tripId] === 'loaded' ? pagesByTripId[tripId] : undefined,
  );
  useEffect(() => void publicPages.loadPage(tripId), [publicPages, tripId]);
  const zonesText = page && describeZones(page);
  return (
    <Text
      aria-live="polite"
      variant="caption"
      color={zonesText && !page.hasZones ? 'warning' : 'textMuted'}
      align="center"
    >
      {isReady ? 'Your reel is ready.' : 'A 12-second video.'} {zonesText}
    </Text>
  );
}
