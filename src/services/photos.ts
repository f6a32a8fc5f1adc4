import type { Photo } from '@/types/api';

import { apiClient } from './client';

const UPLOAD_TIMEOUT_MS = 60_000;

/** React Native streams a `file:` URI from disk. A `blob:` or `data:` URI is read into a Blob. */
async function createFilePart(uri: string): Promise<Blob> {
  if (!uri.startsWith('file:')) return (await fetch(uri)).blob();
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

/** Repeating an upload with the same `photoId` stores one photo. `onProgress` receives 0 to 1. */
export async function uploadPhoto(
  photoId: string,
  uri: string,
  onProgress?: (progress: number) => void,
): Promise<Photo> {
  const body = new FormData();
  body.append('file', await createFilePart(uri));
  const response = await apiClient.putForm<Photo>(`/photos/${photoId}`, body, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
  return response.data;
}
