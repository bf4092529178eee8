export { CrashScreen as ErrorBoundary } from '@features/shell/CrashScreen';
export { RootLayout as default } from '@features/shell/RootLayout';

/** A link that opens a detail screen gets the tabs beneath it, so Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
