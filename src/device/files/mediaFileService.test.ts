import { File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';
import { mediaFileService } from './mediaFileService';

const REQUEST = {
  url: 'https://api.example/reel',
  headers: { Authorization: 'a' },
  path: 'media/a.mp4',
};

beforeEach(() => fileStorage.deletePath('media'));

it('resolves a path against the document directory', async () => {
  expect(await mediaFileService.getDisplayUri('media/a.jpg')).toBe(
    `${Paths.document.uri}media/a.jpg`,
  );
});

it('adds a stored file to a form by reference', async () => {
  await fileStorage.writeText('media/a.jpg', 'image');
  const form = { append: jest.fn() };
  await mediaFileService.appendFilePart(form, 'file', 'media/a.jpg', 'image/jpeg');
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: `${Paths.document.uri}media/a.jpg`,
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it('refuses to add a missing file to a form', async () => {
  await expect(
    mediaFileService.appendFilePart(new FormData(), 'file', 'media/a.jpg', 'image/jpeg'),
  ).rejects.toThrow('No stored file exists at path "media/a.jpg".');
});

it('downloads with the request’s headers', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file, { headers }) => file.write(headers.Authorization));
  await mediaFileService.downloadFile(REQUEST);
  expect(await fileStorage.readText(REQUEST.path)).toBe('a');
});

it('keeps the previous file when a download is interrupted', async () => {
  await fileStorage.writeText(REQUEST.path, 'previous');
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('partial');
    throw new Error('Connection reset');
  });
  await expect(mediaFileService.downloadFile(REQUEST)).rejects.toThrow('Connection reset');
  expect(await fileStorage.readText(REQUEST.path)).toBe('previous');
});
