import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { photoStore } from '../photoStore';

function createPickedPhoto() {
  const id = randomUUID();
  const file = new File(Paths.cache, `${id}.jpg`);
  file.write('pixels');
  return { id, uri: file.uri, width: 4, height: 3 };
}

test('a saved photo is readable outside the cache directory', async () => {
  const photo = createPickedPhoto();

  photoStore.savePhoto(photo);

  const uri = photoStore.getPhotoUri(photo);
  expect(uri).toContain(Paths.document.uri);
  expect(await new File(uri).text()).toBe('pixels');
});

test('a photo that was never saved keeps its picked URI', () => {
  const photo = createPickedPhoto();

  expect(photoStore.getPhotoUri(photo)).toBe(photo.uri);
});

test('deleting a photo removes its file', () => {
  const photo = createPickedPhoto();
  photoStore.savePhoto(photo);
  const uri = photoStore.getPhotoUri(photo);

  photoStore.deletePhoto(photo.id);

  expect(new File(uri).exists).toBe(false);
});
