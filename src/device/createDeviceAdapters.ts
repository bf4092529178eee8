import type { Adapters } from '@adapters/adapters';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { nativeApplicationVersion } from 'expo-application';

import { NativeDateTimePicker } from './components/NativeDateTimePicker';
import { NativeVideoPlayer } from './components/NativeVideoPlayer';
import { documentService } from './files/documentService';
import { fileStorage } from './files/fileStorage';
import { mediaFileService } from './files/mediaFileService';
import { sharingService } from './files/sharingService';
import { createLocationService } from './location/locationService';
import { createLockScreenDisplay } from './lockScreen/lockScreenDisplay';
import { NativeMapView } from './map/NativeMapView';
import { createNotificationService } from './notifications/notificationService';
import { parseEnvironment } from './parseEnvironment';
import { photoService } from './photos/photoService';
import { createAuthorizationService } from './system/authorizationService';
import { createCrashReporter } from './system/crashReporter';
import { createNetworkMonitor } from './system/networkMonitor';
import { systemClock } from './system/systemClock';
import { systemService } from './system/systemService';
import { tokenStorage } from './system/tokenStorage';
import { unavailableBilling } from './system/unavailableBilling';

/**
 * Call it once, while the entry module is evaluated: it defines the location task, and the
 * operating system unregisters a task that fires before it is defined.
 */
export function createDeviceAdapters(): Adapters {
  // The bundler inlines a variable only where its full name is written out.
  const { apiUrl, tiles, bugsnagApiKey } = parseEnvironment({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_BUGSNAG_API_KEY: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_TILE_ATTRIBUTION: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION,
    EXPO_PUBLIC_TILE_URL_STANDARD: process.env.EXPO_PUBLIC_TILE_URL_STANDARD,
    EXPO_PUBLIC_TILE_URL_STANDARD_DARK: process.env.EXPO_PUBLIC_TILE_URL_STANDARD_DARK,
    EXPO_PUBLIC_TILE_URL_TOPO: process.env.EXPO_PUBLIC_TILE_URL_TOPO,
    EXPO_PUBLIC_TILE_URL_TOPO_DARK: process.env.EXPO_PUBLIC_TILE_URL_TOPO_DARK,
  });
  // Bugsnag subscribes to NetInfo, so the network monitor has to configure it first.
  const network = createNetworkMonitor();
  const crashReporter = createCrashReporter(bugsnagApiKey);

  return {
    authorization: createAuthorizationService(apiUrl),
    billing: unavailableBilling,
    clock: systemClock,
    configuration: { apiUrl, tiles, appVersion: nativeApplicationVersion ?? '' },
    crashReporter,
    DateTimePicker: NativeDateTimePicker,
    documents: documentService,
    files: fileStorage,
    // XMLHttpRequest streams a multipart part from a file URI, and times out natively while
    // Android suspends JavaScript timers.
    httpTransport: getAdapter('xhr'),
    keyValues: AsyncStorage,
    location: createLocationService(crashReporter),
    lockScreen: createLockScreenDisplay(crashReporter),
    MapView: NativeMapView,
    mediaFiles: mediaFileService,
    network,
    notifications: createNotificationService(),
    photos: photoService,
    sharing: sharingService,
    system: systemService,
    tokens: tokenStorage,
    VideoPlayer: NativeVideoPlayer,
  };
}
