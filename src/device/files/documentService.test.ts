import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { flushPromises } from '../../../test/support/fakeClock';
import { documentService } from './documentService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('offers files of every type and returns the picked one', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a', name: 'Way.GPX', size: 3 }] });
  expect(await documentService.pickDocument()).toEqual({ uri: 'file:///a', name: 'Way.GPX' });
  expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
});

it('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentService.pickDocument()).toBeNull();
});

it('reads the size and bytes of a URI', async () => {
  const file = new File(Paths.cache, 'route');
  file.write(new Uint8Array([255, 254, 60]));
  expect(await documentService.getByteCount(file.uri)).toBe(3);
  expect([...(await documentService.readBytes(file.uri))]).toEqual([255, 254, 60]);
});

it('reports the launch file and later files, but no links', async () => {
  Linking.getInitialURL.mockResolvedValue('file:///Inbox/My%20Way.gpx');
  const listener = jest.fn();
  documentService.subscribeToIncomingDocuments(listener);
  await flushPromises();
  const emitUrl = Linking.addEventListener.mock.lastCall[1];
  emitUrl({ url: 'daymark://record' });
  emitUrl({ url: 'content://downloads/42' });
  expect(listener.mock.calls).toEqual([
    [{ uri: 'file:///Inbox/My%20Way.gpx', name: 'My Way.gpx' }],
    [{ uri: 'content://downloads/42', name: '42' }],
  ]);
});
