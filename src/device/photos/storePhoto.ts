import type { PickedPhoto, StoredPhoto } from '@adapters/photos';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';

import { replaceStoredFile, requireStoredFile } from '../files/storedFile';

const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function encodeJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded photo holds about 48 MB of native memory, which the garbage collector does not see.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_SIDE_PX) {
      const size = image.width >= image.height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export async function storePhoto(photo: PickedPhoto, path: string): Promise<StoredPhoto> {
  const { uri, width, height } = await encodeJpeg(photo.uri);
  replaceStoredFile(path, new File(uri));
  return { byteCount: requireStoredFile(path).size, widthPx: width, heightPx: height };
}
