import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { Platform } from 'react-native';

import { fileStorage } from '../files/fileStorage';
import { photoService } from './photoService';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-media-library', () => ({ Asset: jest.fn(), requestPermissionsAsync: jest.fn() }));

function createCacheFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

async function pickAssets(assets, maxCount = null) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  return photoService.pickPhotos(maxCount);
}

describe('takePhoto', () => {
  it('reports a denied permission without opening the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });
    expect(await photoService.takePhoto()).toEqual({ status: 'denied', canAskAgain: false });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('returns the photo', async () => {
    const uri = createCacheFile('camera.jpg', 'image');
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri }] });
    expect(await photoService.takePhoto()).toMatchObject({ status: 'selected', photos: [{ uri }] });
  });
});

describe('pickPhotos', () => {
  it('reports a cancellation', async () => {
    expect(await pickAssets(null)).toEqual({ status: 'cancelled' });
  });

  it('asks for no library access when the file has a position', async () => {
    const exif = { GPSLatitude: 28.2, GPSLongitude: 85.5 };
    const { photos } = await pickAssets([{ uri: 'file:///a', assetId: 'A', exif }]);
    expect(photos).toMatchObject([{ sourceId: 'A', position: { lat: 28.2, lon: 85.5 } }]);
    expect(MediaLibrary.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('identifies a photo without an asset id by its content', async () => {
    const uri = createCacheFile('picked.jpg', 'image');
    jest.spyOn(File.prototype, 'md5', 'get').mockReturnValue('content-hash');
    expect((await pickAssets([{ uri, assetId: null }])).photos[0].sourceId).toBe('content-hash');
  });

  it('reads a missing position from the library', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
    MediaLibrary.Asset.mockReturnValue({
      getLocation: async () => ({ latitude: 1, longitude: 2 }),
    });
    const { photos } = await pickAssets([{ uri: 'file:///a', assetId: '7' }]);
    expect(photos[0].position).toEqual({ lat: 1, lon: 2 });
    expect(MediaLibrary.Asset).toHaveBeenCalledWith(
      Platform.OS === 'ios' ? 'ph://7' : 'content://media/external/images/media/7',
    );
  });

  it('asks for library access once, and returns the photos when it is refused', async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
    const { photos } = await pickAssets([{ assetId: '1' }, { assetId: '2' }]);
    expect(photos).toMatchObject([{ position: null }, { position: null }]);
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('storePhoto', () => {
  const release = jest.fn();

  function mockImage(width, height) {
    let scale = 1;
    const context = {
      release,
      resize(size) {
        scale = size.width ? size.width / width : size.height / height;
        return context;
      },
      async renderAsync() {
        const size = { width: width * scale, height: height * scale };
        const saveAsync = async ({ format }) => ({
          ...size,
          uri: createCacheFile('saved', format),
        });
        return { ...size, saveAsync, release };
      },
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it.each([
    [4096, 3072, 2048, 1536],
    [3072, 4096, 1536, 2048],
    [800, 600, 800, 600],
  ])('stores a %d x %d image at %d x %d', async (width, height, widthPx, heightPx) => {
    mockImage(width, height);
    const storedPhoto = await photoService.storePhoto({ uri: 'file:///a.heic' }, 'photos/a.jpg');
    expect(storedPhoto).toEqual({ widthPx, heightPx, byteCount: 'jpeg'.length });
    expect(await fileStorage.readText('photos/a.jpg')).toBe('jpeg');
  });

  it('releases the native context when decoding fails', async () => {
    mockImage(1, 1).renderAsync = () => Promise.reject(new Error('Cannot decode'));
    await expect(photoService.storePhoto({ uri: 'file:///a' }, 'b.jpg')).rejects.toThrow('decode');
    expect(release).toHaveBeenCalledTimes(1);
  });
});
