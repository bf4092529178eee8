import { screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../test/renderApp';
import {
  createPickedPhotos,
  importPhotos,
  listImagePaths,
} from '../../../test/support/photoFixtures';
import { createRecordingPhone } from '../../../test/support/testPhone';

async function importThreePhotos() {
  const { phone, server, tripId } = await createRecordingPhone();
  await importPhotos(phone, tripId, createPickedPhotos(3));
  const photoIds = [...server.photos.keys()];
  return { phone, server, photoIds, path: `/trips/${tripId}/photos/${photoIds[0]}` };
}

test('deleting a photo shows the next one', async () => {
  const { phone, server, photoIds, path } = await importThreePhotos();
  await renderApp(phone, path);

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
  expect([...server.photos.keys()]).toEqual(photoIds.slice(1));
});

test('sharing passes the stored image to the share sheet', async () => {
  const { phone, photoIds, path } = await importThreePhotos();
  await renderApp(phone, path);

  await pressButton('Share photo');

  const imagePath = listImagePaths(phone).find((item) => item.includes(photoIds[0]));
  expect(phone.adapters.sharing.shareFile).toHaveBeenCalledWith(imagePath, 'jpeg');
});

test('sharing a photo that cannot be downloaded says so', async () => {
  const { phone, path } = await importThreePhotos();
  for (const imagePath of listImagePaths(phone)) await phone.adapters.files.deletePath(imagePath);
  phone.adapters.mediaFiles.downloadFile.mockRejectedValue(new Error('Network error'));
  await renderApp(phone, path);

  await pressButton('Share photo');

  expect(screen.getByText(/^This photo isn’t on this phone yet/)).toBeOnTheScreen();
});
