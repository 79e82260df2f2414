import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createFakeFileStore } from '../../dev/fakes/file-store';
import { createPhotoPicker } from '../../src/platform/photo-picker';

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO_URI = 'file:///cache/ImagePicker/photo.jpg';
const cacheFiles = createFakeFileStore();
const photoPicker = createPhotoPicker(cacheFiles);

beforeEach(() => {
  jest.clearAllMocks();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PHOTO_URI }] });
});

test.each([true, false])('reads a camera permission of %s', async (granted) => {
  getCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoPicker.hasCameraPermission()).toBe(granted);
});

test('takes a photo without the system crop editor', async () => {
  expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'picked', uri: PHOTO_URI });
  expect(launchCameraAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: false,
    quality: 1,
  });
});

test('does not open the camera when its permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'camera-denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('maps the storage permission error of Android 9 to a denial', async () => {
  launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'camera-denied' });
});

test('rejects with any other camera error', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Failed to write a file'));

  await expect(photoPicker.pickPhoto('camera')).rejects.toThrow('Failed to write a file');
});

test('opens the gallery without asking for a permission', async () => {
  expect(await photoPicker.pickPhoto('gallery')).toEqual({ kind: 'picked', uri: PHOTO_URI });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a closed picker as cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('camera')).toEqual({ kind: 'cancelled' });
});

test('clears only the directory of the picker', () => {
  cacheFiles.writeFile('ImagePicker/photo.jpg', 'photo');
  cacheFiles.writeFile('exports/trips.csv', 'trips');

  photoPicker.clearCache();

  expect([...cacheFiles.files.keys()]).toEqual(['exports/trips.csv']);
});
