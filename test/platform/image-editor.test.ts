import { ImageManipulator } from 'expo-image-manipulator';
import { createFakeFileStore } from '../../dev/fakes/file-store';
import { createImageEditor } from '../../src/platform/image-editor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///cache/ImagePicker/photo.heic';
const OUTPUT_URI = 'file:///cache/ImageManipulator/copy.jpg';
const OPTIONS = { maxPixelCount: 3_000_000, quality: 0.6 };
const cacheFiles = createFakeFileStore();
const imageEditor = createImageEditor(cacheFiles);

/** Like the native context, this one applies its operations cumulatively. */
function mockSourceImage(sourceSize) {
  let size = sourceSize;
  const saveAsync = jest.fn(async () => ({ uri: OUTPUT_URI, ...size }));
  const images = [];
  const context = {
    crop: jest.fn(({ width, height }) => (size = { width, height })),
    resize: ({ width }) => (size = { width, height: (size.height * width) / size.width }),
    async renderAsync() {
      images.push({ ...size, saveAsync, release: jest.fn() });
      return images.at(-1);
    },
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images, saveAsync };
}

test('scales a large photo down to maxPixelCount', async () => {
  mockSourceImage({ width: 3000, height: 4000 });

  expect(await imageEditor.saveJpeg(SOURCE_URI, OPTIONS)).toEqual({
    uri: OUTPUT_URI,
    width: 1500,
    height: 2000,
  });
});

test('keeps the size of a long, narrow image below maxPixelCount', async () => {
  mockSourceImage({ width: 500, height: 5000 });

  expect(await imageEditor.saveJpeg(SOURCE_URI, OPTIONS)).toMatchObject({ width: 500, height: 5000 });
});

test('crops before it applies maxPixelCount', async () => {
  const { context } = mockSourceImage({ width: 3000, height: 4000 });
  const cropArea = { left: 900, top: 500, width: 1000, height: 2500 };

  const image = await imageEditor.saveJpeg(SOURCE_URI, { ...OPTIONS, cropArea });

  expect(context.crop).toHaveBeenCalledWith({ originX: 900, originY: 500, width: 1000, height: 2500 });
  expect(image).toMatchObject({ width: 1000, height: 2500 });
});

test('encodes a JPEG with the given quality', async () => {
  const { saveAsync } = mockSourceImage({ width: 300, height: 400 });

  await imageEditor.saveJpeg(SOURCE_URI, OPTIONS);

  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.6 });
});

test('releases the context and every bitmap when saving fails', async () => {
  const { context, images, saveAsync } = mockSourceImage({ width: 3000, height: 4000 });
  saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageEditor.saveJpeg(SOURCE_URI, OPTIONS)).rejects.toThrow('ENOSPC');

  expect(images).not.toHaveLength(0);
  for (const sharedObject of [context, ...images]) expect(sharedObject.release).toHaveBeenCalledTimes(1);
});

test('clears the directory of the manipulator', () => {
  cacheFiles.writeFile('ImageManipulator/copy.jpg', 'copy');

  imageEditor.clearCache();

  expect(cacheFiles.files.size).toBe(0);
});
