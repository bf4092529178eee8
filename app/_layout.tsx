import { RouteCrashScreen } from '@features/shell/CrashScreen';

export { CrashScreen as ErrorBoundary } from '@features/shell/CrashScreen';
export { RootLayout as default } from '@features/shell/RootLayout';

export const unstable_settings = {
  // A link that opens a detail screen gets the tabs beneath it, so Back has a destination.
  anchor: '(tabs)',
  screenErrorBoundary: RouteCrashScreen,
};
