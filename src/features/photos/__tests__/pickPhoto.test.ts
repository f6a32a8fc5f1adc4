import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickPhoto } from '../pickPhoto';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function stubLibraryPhoto(width: number, height: number) {
  const resize = jest.fn();
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/photo.jpg', width, height });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///library/photo.heic', width, height }],
  });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  });
  return { resize, saveAsync };
}

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [400, 300, []],
])(
  'limits the longer edge of a %d×%d photo to 1600 pixels',
  async (width, height, expectedCalls) => {
    const { resize } = stubLibraryPhoto(width, height);

    await pickPhoto('library', false);

    expect(resize.mock.calls).toEqual(expectedCalls);
  },
);

test('converts a HEIC photo to JPEG', async () => {
  const { saveAsync } = stubLibraryPhoto(400, 300);

  await pickPhoto('library', false);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('reports a dismissed picker as cancelled', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library', false)).toBe('cancelled');
});

test('does not open the camera without permission', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera', false)).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
