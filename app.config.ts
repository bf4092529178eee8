// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { parseEnvironment } from './src/device/parseEnvironment';
import { SIGN_IN_RETURN_PATH } from './src/device/system/appLink';
import { darkColors, lightColors } from './src/ui/tokens';

const GPX_UTI = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

const BACKGROUND_LOCATION_TEXT =
  'Daymark keeps recording your day, draws your line in trip mode and checks that you are OK while your phone is locked.';
const PHOTO_LIBRARY_TEXT =
  'Daymark reads where the photos you choose were taken, to put them on your trip’s map.';

/** The host that vouches for the app. A development server on plain HTTP cannot. */
function listVerifiedHosts(): string[] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
}

function createIosConfig(applicationId: string): ExpoConfig['ios'] {
  return {
    bundleIdentifier: applicationId,
    associatedDomains: listVerifiedHosts().map((host) => `webcredentials:${host}`),
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      // The installation id is in async-storage, and must not be restored onto another phone.
      RCTAsyncStorageExcludeFromBackup: true,
      // iOS then hands over a copy of an opened file, which needs no security scope to read.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        { CFBundleTypeName: 'GPX file', LSHandlerRank: 'Alternate', LSItemContentTypes: [GPX_UTI] },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_UTI,
          UTTypeDescription: 'GPX file',
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': [GPX_MIME_TYPE],
          },
        },
      ],
    },
  };
}

function createAndroidConfig(applicationId: string, assetDirectory: string): ExpoConfig['android'] {
  // Mail and file apps often label a GPX file as plain XML or as binary data.
  const gpxMimeTypes = [
    GPX_MIME_TYPE,
    'application/gpx',
    'application/xml',
    'text/xml',
    'application/octet-stream',
  ];
  return {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/monochrome-icon.png`,
      backgroundColor: lightColors.primary,
    },
    // Keeps the installation id out of cloud backups. expo-secure-store's extraction rules keep it
    // out of phone-to-phone transfers, which ignore this flag.
    allowBackup: false,
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager schedules persisted jobs, and crashes without this permission.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // Makes scheduled notifications punctual where the system grants it.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: gpxMimeTypes.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
      ...listVerifiedHosts().map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['DEFAULT', 'BROWSABLE'],
        data: [{ scheme: 'https', host, path: SIGN_IN_RETURN_PATH }],
      })),
    ],
  };
}

function createPlugins(applicationId: string, assetDirectory: string): ExpoConfig['plugins'] {
  return [
    'expo-router',
    // An app built with Xcode 27 crashes at launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 128,
        backgroundColor: lightColors.background,
        dark: {
          image: `${assetDirectory}/splash-icon.png`,
          backgroundColor: darkColors.background,
        },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Daymark uses your location to show you on the map, record your day and tell the people you choose where you are.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        // Never shown. expo-location links Core Motion, so an App Store upload needs the text.
        motionUsagePermission: 'Daymark does not need your motion activity to record a trip.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: `${assetDirectory}/notification-icon.png`,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Daymark uses the camera for photos of your trip and of trail closures.',
        photosPermission: PHOTO_LIBRARY_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_LIBRARY_TEXT,
        // The share sheet's Save Video action crashes without this text.
        savePhotosPermission: 'Daymark saves the reels you export to your photo library.',
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: [],
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/notification-icon.png`,
        color: lightColors.accent,
        defaultChannel: 'normal',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-widgets',
      { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: `group.${applicationId}` },
    ],
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
  ];
}

/** `rootPath` is the path of this directory from the Expo project that uses the configuration. */
export function createAppConfig(rootPath: string): ExpoConfig {
  const applicationId = process.env.DAYMARK_APPLICATION_ID || 'app.daymark.mobile';
  const assetDirectory = `${rootPath}/assets`;
  return withoutPushEntitlement({
    name: 'Daymark',
    slug: 'daymark',
    scheme: 'daymark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: createIosConfig(applicationId),
    android: createAndroidConfig(applicationId, assetDirectory),
    plugins: createPlugins(applicationId, assetDirectory),
  });
}

export default function createReleaseConfig(): ExpoConfig {
  // Expo sets NODE_ENV when it makes a release bundle. An invalid variable then fails the build
  // instead of the app's first launch.
  if (process.env.NODE_ENV === 'production') {
    const { apiUrl } = parseEnvironment(process.env);
    if (!apiUrl.startsWith('https://')) {
      throw new Error(`EXPO_PUBLIC_API_URL must use https in a release build, got "${apiUrl}".`);
    }
  }
  return createAppConfig('.');
}
