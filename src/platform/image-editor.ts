import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import type { FileStore } from '../ports/file-store';
import type { ImageEditor } from '../ports/image-editor';

/** Where expo-image-manipulator writes on both platforms, relative to the cache directory. */
const OUTPUT_DIRECTORY = 'ImageManipulator';

/** Limits the area, because a limit on the longer side would make a long receipt illegible. */
async function limitPixelCount(context: ImageManipulatorContext, maxPixelCount: number): Promise<void> {
  const image = await context.renderAsync();
  const { width, height } = image;
  image.release();
  const scale = Math.sqrt(maxPixelCount / (width * height));
  if (scale < 1) context.resize({ width: Math.floor(width * scale) });
}

async function encodeJpeg(context: ImageManipulatorContext, quality: number) {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image.release();
  }
}

export function createImageEditor(cacheFiles: FileStore): ImageEditor {
  return {
    async saveJpeg(sourceUri, { cropArea, maxPixelCount, quality }) {
      // Both platforms apply the EXIF orientation as they load the image.
      const context = ImageManipulator.manipulate(sourceUri);
      try {
        if (cropArea) {
          const { left, top, width, height } = cropArea;
          context.crop({ originX: left, originY: top, width, height });
        }
        await limitPixelCount(context, maxPixelCount);
        return await encodeJpeg(context, quality);
      } finally {
        context.release();
      }
    },
    clearCache: () => cacheFiles.deleteDirectory(OUTPUT_DIRECTORY),
  };
}
