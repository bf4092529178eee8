import type { PhotoSelection, PhotoService, PickedPhoto } from '@adapters/photos';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { parseExif } from './parseExif';
import { readLibraryPosition, requestLibraryAccess } from './readLibraryPosition';
import { storePhoto } from './storePhoto';

/** With these options the picker copies the original file, tags included, and decodes nothing. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  exif: true,
  quality: 1,
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
};

function toPickedPhoto({ uri, assetId, exif }: ImagePicker.ImagePickerAsset): PickedPhoto {
  // Android's photo picker returns no asset id, so the content identifies the image.
  return { uri, sourceId: assetId ?? new File(uri).md5 ?? uri, ...parseExif(exif ?? {}) };
}

async function takePhoto(): Promise<PhotoSelection> {
  const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied', canAskAgain };

  const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
  return assets
    ? { status: 'selected', photos: assets.map(toPickedPhoto) }
    : { status: 'cancelled' };
}

async function pickPhotos(maxCount: number | null): Promise<PhotoSelection> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount !== 1,
    selectionLimit: maxCount ?? 0,
  });
  if (!assets) return { status: 'cancelled' };

  let hasLibraryAccess: boolean | null = null;
  const photos: PickedPhoto[] = [];
  // Some Android pickers ignore `selectionLimit`.
  for (const asset of assets.slice(0, maxCount ?? undefined)) {
    const photo = toPickedPhoto(asset);
    if (photo.position === null && asset.assetId) {
      hasLibraryAccess ??= await requestLibraryAccess();
      if (hasLibraryAccess) photo.position = await readLibraryPosition(asset.assetId);
    }
    photos.push(photo);
  }
  return { status: 'selected', photos };
}

export const photoService: PhotoService = { takePhoto, pickPhotos, storePhoto };
