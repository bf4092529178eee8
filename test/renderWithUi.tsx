import { render } from '@testing-library/react-native';
import { UiProvider } from '@ui/UiProvider';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 54, right: 0, bottom: 28, left: 0 },
};

export function UiTestProviders({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <UiProvider>{children}</UiProvider>
    </SafeAreaProvider>
  );
}

export function renderWithUi(element: ReactElement) {
  return render(element, { wrapper: UiTestProviders });
}
