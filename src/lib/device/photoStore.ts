import { File, Paths } from 'expo-file-system';

import type { PhotoStore } from './types';

/** The path is derived on each use, because iOS moves the app's directories in an update. */
function getPhotoFile(photoId: string): File {
  return new File(Paths.document, `photo-${photoId}.jpg`);
}

export const photoStore: PhotoStore = {
  savePhoto: ({ id, uri }) => new File(uri).moveSync(getPhotoFile(id)),

  getPhotoUri({ id, uri }) {
    const file = getPhotoFile(id);
    return file.exists ? file.uri : uri;
  },

  deletePhoto(photoId) {
    const file = getPhotoFile(photoId);
    if (file.exists) file.delete();
  },
};
