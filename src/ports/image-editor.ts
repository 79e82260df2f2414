import type { ImageSize } from '../domain/expenses/receipt-scan';
import type { Frame } from '../domain/receipts/layout/text-box';

export interface JpegOptions {
  /** In whole pixels of the upright image, and inside it. */
  cropArea?: Frame | null;
  /** An image that is larger after the crop is scaled down. */
  maxPixelCount: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageEditor {
  /** Writes an upright copy with no EXIF position to the cache. */
  saveJpeg(sourceUri: string, options: JpegOptions): Promise<ImageSize & { uri: string }>;
  /** Deletes every file that `saveJpeg` wrote, in this process or an earlier one. */
  clearCache(): void;
}
