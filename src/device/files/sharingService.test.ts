import { setStringAsync } from 'expo-clipboard';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileStorage } from './fileStorage';
import { sharingService } from './sharingService';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('copies text', async () => {
  await sharingService.copyText('link');
  expect(setStringAsync).toHaveBeenCalledWith('link');
});

it('shares text as a message, which both platforms support', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await sharingService.shareText('link');
  expect(Share.share).toHaveBeenCalledWith({ message: 'link' });
});

it('shares a stored file with its MIME type and UTI', async () => {
  await fileStorage.writeText('exports/Day 1.gpx', '<gpx/>');
  await sharingService.shareFile('exports/Day 1.gpx', 'gpx');
  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}exports/Day%201.gpx`, {
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});
