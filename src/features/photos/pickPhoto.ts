import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { createId } from '@/lib/createId';
import type { LocalPhoto } from '@/lib/device/types';

export type PhotoSource = 'camera' | 'library';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Converts to JPEG, since the server cannot decode HEIC, and limits the longer edge. */
async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { id: createId(), uri: file.uri, width: file.width, height: file.height };
}

/** The system's library picker needs no permission, so only the camera can be denied. */
export async function pickPhoto(
  source: PhotoSource,
  isSquare: boolean,
): Promise<LocalPhoto | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    allowsEditing: isSquare,
    aspect: [1, 1],
  });
  return assets?.[0] ? resizePhoto(assets[0]) : 'cancelled';
}
