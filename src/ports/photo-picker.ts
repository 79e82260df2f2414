import type { PhotoSource } from '../domain/expenses/receipt-scan';

export type PickPhotoFailure = { kind: 'cancelled' } | { kind: 'camera-denied' };
export type PickPhotoResult = { kind: 'picked'; uri: string } | PickPhotoFailure;

export interface PhotoPicker {
  /** Never shows a permission prompt. */
  hasCameraPermission(): Promise<boolean>;
  /** Copies the photo to the cache. The camera asks for its permission first, and the gallery needs none. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** Deletes every file that `pickPhoto` wrote, in this process or an earlier one. */
  clearCache(): void;
}
