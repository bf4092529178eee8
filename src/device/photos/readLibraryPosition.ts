import type { Position } from '@core/position';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { toPhotoPosition } from './parseExif';

/** Asks for library access, which the picker itself does not need. */
export async function requestLibraryAccess(): Promise<boolean> {
  // READ_MEDIA_IMAGES is not declared: from Android 13 the picker returns no asset ids.
  const permission = await requestPermissionsAsync(false, []).catch(() => null);
  return permission?.granted ?? false;
}

/** The position that the photo library holds for a picked asset whose file has none. */
export async function readLibraryPosition(assetId: string): Promise<Position | null> {
  const assetUri =
    Platform.OS === 'ios' ? `ph://${assetId}` : `content://media/external/images/media/${assetId}`;
  // The call rejects for an asset outside a limited selection; the photo is then placed by time.
  const location = await new Asset(assetUri).getLocation().catch(() => null);
  return location && toPhotoPosition(location.latitude, location.longitude);
}
