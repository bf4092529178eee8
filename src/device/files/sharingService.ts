import type { SharedFileType, SharingService } from '@adapters/sharing';
import { setStringAsync } from 'expo-clipboard';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';

import { requireStoredFile } from './storedFile';

const FILE_TYPES: Record<SharedFileType, SharingOptions> = {
  gpx: { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' },
  jpeg: { mimeType: 'image/jpeg', UTI: 'public.jpeg' },
  mp4: { mimeType: 'video/mp4', UTI: 'public.mpeg-4' },
};

export const sharingService: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile(path, type) {
    await shareAsync(requireStoredFile(path).uri, FILE_TYPES[type]);
  },
};
