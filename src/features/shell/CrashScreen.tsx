import { useAdapters } from '@adapters/AdaptersContext';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';

/** Replaces the screens after a rendering error. The services run outside React and continue. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useAdapters();
  const openDay = useStore(useServices().recording.store, (state) => state.openDay);
  const reassurance =
    openDay?.state === 'recording'
      ? `Day ${openDay.dayNumber} is still recording.`
      : 'Your trips are still on this phone.';
  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message={`${reassurance} If this keeps happening, close Daymark and open it again.`}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
