import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { generateNativeProjects } from './generateNativeProjects';
import { RELEASE_VARIABLES, runExpo } from './runExpo';

type Attributes = Record<string, string>;

interface AndroidManifest {
  'uses-permission': Attributes[];
  application: Attributes & {
    activity: { 'intent-filter': { 'android:autoVerify'?: string; data?: Attributes[] }[] };
    'meta-data': Attributes[];
  };
}

const APP_GROUPS = ['group.app.daymark.mobile'];
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'daymark-native-'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPlist(relativePath: string): ReturnType<typeof plist.parse> {
  return plist.parse(readProjectFile(`ios/${relativePath}`));
}

function readManifest(): AndroidManifest {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (tagName) => tagName === 'data',
  });
  return parser.parse(readProjectFile('android/app/src/main/AndroidManifest.xml')).manifest;
}

function listAndroidPermissions(state: 'declared' | 'removed'): (string | undefined)[] {
  return readManifest()
    ['uses-permission'].filter(
      (entry) => (entry['tools:node'] === 'remove') === (state === 'removed'),
    )
    .map((entry) => entry['android:name']?.replace('android.permission.', ''));
}

function listIntentData(attributeName: string): (string | undefined)[] {
  const filters = readManifest().application.activity['intent-filter'];
  return filters.flatMap((filter) => filter.data ?? []).map((data) => data[attributeName]);
}

before(() => generateNativeProjects(projectDirectory));
after(() => rmSync(projectDirectory, { recursive: true }));

void describe('iOS project', () => {
  void it('explains each permission in the app’s own words', () => {
    const info = readPlist('Daymark/Info.plist');
    // expo-dev-client removes the local network text from release builds.
    const keys = Object.keys(info).filter((key) =>
      /^NS(?!LocalNetwork).*UsageDescription$/.test(key),
    );
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationAlwaysUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of keys) assert.match(info[key], /^Daymark /);
  });

  void it('receives location in the background', () => {
    assert.ok(readPlist('Daymark/Info.plist').UIBackgroundModes.includes('location'));
  });

  void it('has the domain, time-sensitive and app group entitlements, and no push entitlement', () => {
    assert.deepEqual(
      { ...readPlist('Daymark/Daymark.entitlements') },
      {
        'com.apple.developer.associated-domains': ['webcredentials:api.daymark.example'],
        'com.apple.developer.usernotifications.time-sensitive': true,
        'com.apple.security.application-groups': APP_GROUPS,
      },
    );
  });

  void it('uses the scene lifecycle', () => {
    assert.ok(readPlist('Daymark/Info.plist').UIApplicationSceneManifest.UISceneConfigurations);
  });

  void it('opens daymark: links', () => {
    const [urlType] = readPlist('Daymark/Info.plist').CFBundleURLTypes;
    assert.ok(urlType.CFBundleURLSchemes.includes('daymark'));
  });

  void it('opens copies of GPX files', () => {
    const info = readPlist('Daymark/Info.plist');
    assert.deepEqual(info.CFBundleDocumentTypes[0].LSItemContentTypes, ['com.topografix.gpx']);
    assert.equal(info.UTImportedTypeDeclarations[0].UTTypeIdentifier, 'com.topografix.gpx');
    assert.equal(info.LSSupportsOpeningDocumentsInPlace, false);
  });

  void it('keeps async-storage out of backups', () => {
    assert.equal(readPlist('Daymark/Info.plist').RCTAsyncStorageExcludeFromBackup, true);
  });

  void it('has a widget target that hosts the Live Activity', () => {
    assert.equal(readPlist('Daymark/Info.plist').NSSupportsLiveActivities, true);
    assert.match(readProjectFile('ios/ExpoWidgetsTarget/index.swift'), /WidgetLiveActivity\(\)/);
    assert.match(
      readProjectFile('ios/Daymark.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.daymark\.mobile\.widgets/,
    );
  });

  void it('shares the app group with the widget target', () => {
    const entitlements = readPlist('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements');
    assert.deepEqual(entitlements['com.apple.security.application-groups'], APP_GROUPS);
  });
});

void describe('Android project', () => {
  void it('declares only the expected permissions', () => {
    assert.deepEqual(listAndroidPermissions('declared'), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  void it('removes the unused permissions that libraries declare', () => {
    assert.deepEqual(listAndroidPermissions('removed'), [
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  void it('keeps files and databases out of backups and phone-to-phone transfers', () => {
    const { application } = readManifest();
    assert.equal(application['android:allowBackup'], 'false');
    assert.equal(
      application['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
    const rules = readProjectFile(
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
    );
    const includedDomains = [...rules.matchAll(/<include domain="(\w+)"/g)].map(
      (match) => match[1],
    );
    assert.deepEqual(includedDomains, ['sharedpref', 'sharedpref']);
  });

  void it('opens daymark: links', () => {
    assert.ok(listIntentData('android:scheme').includes('daymark'));
  });

  void it('claims only the sign-in link of its server, with verification', () => {
    const filters = readManifest().application.activity['intent-filter'];
    const verifiedFilters = filters.filter((filter) => filter['android:autoVerify'] === 'true');
    assert.deepEqual(
      verifiedFilters.flatMap((filter) => filter.data),
      [
        {
          'android:scheme': 'https',
          'android:host': 'api.daymark.example',
          'android:path': '/auth/apple/return',
        },
      ],
    );
  });

  void it('opens GPX files', () => {
    assert.ok(listIntentData('android:mimeType').includes('application/gpx+xml'));
  });

  void it('has the themed launcher icon and both status bar icons', () => {
    const resourceDirectory = path.join(projectDirectory, 'android/app/src/main/res');
    for (const resource of [
      'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
      'drawable-xxxhdpi/notification_icon.png',
      'drawable-xxxhdpi/location_foreground_service_icon.png',
    ]) {
      assert.ok(existsSync(path.join(resourceDirectory, resource)), `${resource} is missing`);
    }
  });
});

void describe('release bundle', () => {
  function exportWithApiUrl(apiUrl: string): void {
    const variables = { ...RELEASE_VARIABLES, EXPO_PUBLIC_API_URL: apiUrl };
    runExpo(['export', '--platform', 'android'], projectDirectory, variables);
  }

  void it('is refused without an API address', () => {
    assert.throws(() => exportWithApiUrl(''), /EXPO_PUBLIC_API_URL must be set/);
  });

  void it('is refused with an unencrypted API address', () => {
    assert.throws(() => exportWithApiUrl('http://api.daymark.example'), /must use https/);
  });
});
