import { PresenceConsentSheet } from '@features/alerts/PresenceConsentSheet';
import { SafetyLayer } from '@features/alerts/SafetyLayer';
import { useRouteImportNavigation } from '@features/gpx/useRouteImport';
import { useNotificationLinks } from '@features/inbox/useNotificationLinks';
import { useRefusalSnackbar } from '@features/sync/useRefusalSnackbar';
import { useColors, useIsDark } from '@ui/theme';
import { UiProvider } from '@ui/UiProvider';
import { DefaultTheme, router, Stack, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useIsAppReady } from './useIsAppReady';
import { useSessionStatus } from './useSession';

export function RootLayout(): ReactElement | null {
  const navigationTheme = useNavigationTheme();
  if (!useIsAppReady()) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <SafetyLayer>
        <UiProvider>
          <RootStack />
          <PresenceConsentSheet />
        </UiProvider>
      </SafetyLayer>
    </ThemeProvider>
  );
}

function RootStack(): ReactElement {
  const status = useSessionStatus();
  useRouteImportNavigation();
  useRefusalSnackbar();
  useNotificationLinks();

  // Sign-in opens above the app instead of replacing it: signing in needs signal, and the
  // traveller must be able to record without it.
  useEffect(() => {
    if (status === 'expired') router.navigate('/sign-in');
  }, [status]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedIn' || status === 'expired'}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="trips/new" />
        <Stack.Screen name="trips/[tripId]/index" />
        <Stack.Screen name="trips/[tripId]/share" />
        <Stack.Screen name="trips/[tripId]/public-page" />
        <Stack.Screen name="trips/[tripId]/photos/index" />
        <Stack.Screen name="trips/[tripId]/photos/[photoId]" options={{ animation: 'fade' }} />
        <Stack.Screen name="trips/[tripId]/place-photo" />
        <Stack.Screen name="trips/[tripId]/guardian" />
        <Stack.Screen name="trips/[tripId]/check-in" />
        <Stack.Screen name="nearby-alerts/[alertId]" />
        <Stack.Screen name="days/[dayId]" />
        <Stack.Screen name="trips/[tripId]/past-day" />
        <Stack.Screen name="trips/[tripId]/reel" />
        <Stack.Screen name="trips/[tripId]/stats" />
        <Stack.Screen name="trips/[tripId]/trip-mode" />
        <Stack.Screen name="routes/[routeId]/index" />
        <Stack.Screen name="routes/[routeId]/report" />
        <Stack.Screen name="import-route" />
        <Stack.Screen name="recording-checklist" />
        <Stack.Screen name="pals/inbox" />
        <Stack.Screen name="pals/blocked" />
        <Stack.Screen name="meet/[requestId]" />
        <Stack.Screen name="settings" />
        <Stack.Screen name="pro" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
      </Stack.Protected>
    </Stack>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
