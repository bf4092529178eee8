import { useAdapters } from '@adapters/AdaptersContext';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { type ErrorBoundaryProps, SplashScreen } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

/** Replaces the screens after a rendering error. The services run outside React and continue. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useAdapters();
  useEffect(() => {
    SplashScreen.hide();
    crashReporter.reportError(error);
  }, [crashReporter, error]);
  return (
    <Screen>
      <ErrorState
        title="Something went wrong"
        message="Your trips are still on this phone. If this keeps happening, close Daymark and open it again."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
