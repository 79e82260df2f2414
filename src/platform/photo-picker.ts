import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { FileStore } from '../ports/file-store';
import type { PhotoPicker, PickPhotoResult } from '../ports/photo-picker';

/** Where expo-image-picker writes on both platforms, relative to the cache directory. */
const OUTPUT_DIRECTORY = 'ImagePicker';

// The iOS editor crops only to a square, which would cut a receipt. Quality 1 copies the file without re-encoding it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], allowsEditing: false, quality: 1 };

function toPickPhotoResult({ assets }: ImagePickerResult): PickPhotoResult {
  const asset = assets?.[0];
  return asset ? { kind: 'picked', uri: asset.uri } : { kind: 'cancelled' };
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

async function takePhoto(): Promise<PickPhotoResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { kind: 'camera-denied' };
  try {
    return toPickPhotoResult(await launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Before Android 10, the library also asks for the storage permission and rejects if it is denied.
    if (isPermissionError(error)) return { kind: 'camera-denied' };
    throw error;
  }
}

export function createPhotoPicker(cacheFiles: FileStore): PhotoPicker {
  return {
    hasCameraPermission: async () => (await getCameraPermissionsAsync()).granted,
    pickPhoto: async (source) =>
      source === 'camera' ? takePhoto() : toPickPhotoResult(await launchImageLibraryAsync(PICKER_OPTIONS)),
    clearCache: () => cacheFiles.deleteDirectory(OUTPUT_DIRECTORY),
  };
}
