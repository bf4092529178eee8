import { navigateBack } from '@features/shell/navigateBack';
import { useServices } from '@features/shell/ServicesContext';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { Skeleton } from '@ui/Skeleton';
import { radii } from '@ui/tokens';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { PublicPageControls } from './PublicPageControls';

export function PublicPageScreen({ tripId }: { tripId: string }): ReactElement {
  const { publicPages, sync } = useServices();
  const page = useStore(publicPages.store, (state) => state.pagesByTripId[tripId]);
  const status = useStore(publicPages.store, (state) => state.statusByTripId[tripId]);
  // Finished uploads and a returning signal can both change what the page shows.
  const syncStatus = useStore(sync.store, (state) => state.status);
  useEffect(() => void publicPages.loadPage(tripId), [publicPages, tripId, syncStatus]);

  function renderContent(): ReactElement {
    if (page) return <PublicPageControls page={page} />;
    if (status === 'offline' || status === 'failed') {
      const isOffline = status === 'offline';
      return (
        <ErrorState
          title={isOffline ? 'You’re offline' : 'Your page didn’t load'}
          message={
            isOffline ? 'Your link will be here once you have signal.' : 'Try again in a moment.'
          }
          isOffline={isOffline}
          onRetry={() => void publicPages.loadPage(tripId)}
        />
      );
    }
    return (
      <>
        <Skeleton height={300} radius={radii.lg} />
        <Skeleton height={56} radius={radii.md} />
        <Skeleton height={56} radius={radii.pill} />
      </>
    );
  }

  return (
    <Screen title="Public page" onClose={navigateBack}>
      {renderContent()}
    </Screen>
  );
}
