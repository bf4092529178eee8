import { useAdapters } from '@adapters/AdaptersContext';
import { SosSlider } from '@features/alerts/SosSlider';
import { ErrorState } from '@ui/ErrorState';
import { Screen } from '@ui/Screen';
import { type ErrorBoundaryProps, router, SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { navigateBack } from './navigateBack';
import { useServices } from './ServicesContext';
import { useSessionStatus } from './useSession';

interface CrashScreenProps extends ErrorBoundaryProps {
  onBack?: () => void;
  footer?: ReactNode;
}

/** Replaces one screen after a rendering error. The tabs, the alert screens and SOS still work. */
export function RouteCrashScreen(props: ErrorBoundaryProps): ReactElement {
  const status = useSessionStatus();
  const hasAccount = status === 'signedIn' || status === 'expired';
  return (
    <CrashScreen
      {...props}
      onBack={router.canGoBack() ? navigateBack : undefined}
      footer={hasAccount && <SosSlider />}
    />
  );
}

/** Replaces the whole app when a layout fails. The services run outside React and continue. */
export function CrashScreen({ error, retry, ...screenProps }: CrashScreenProps): ReactElement {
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
    <Screen {...screenProps}>
      <ErrorState
        title="Something went wrong"
        message={`${reassurance} If this keeps happening, close Daymark and open it again.`}
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
