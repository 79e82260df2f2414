import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createFakeFileStore } from '../../dev/fakes/file-store';
import { createPrinter } from '../../src/platform/printer';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/1.pdf' })) }));

const PAGE_FORMAT = { widthPt: 842, heightPt: 595, marginPt: 36 };

const cacheFiles = createFakeFileStore();
const printer = createPrinter(cacheFiles);

function mockPhoto() {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///copy.jpg', base64: 'SlBFRw==' })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  const deletedUris = [];
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
  return { image, context, deletedUris };
}

test('prints at the page size, with margins and without the system font scale', async () => {
  const uri = await printer.printToPdf('<p>Report</p>', PAGE_FORMAT);

  expect(uri).toBe('file:///Print/1.pdf');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 842,
    height: 595,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('cancels the CSS page margins only on iOS', async () => {
  await printer.printToPdf('<p>Report</p>', PAGE_FORMAT);

  const expectedHtml = { ios: '<p>Report</p><style>@page { margin: 0; }</style>', android: '<p>Report</p>' };
  expect(printToFileAsync.mock.lastCall[0].html).toBe(expectedHtml[Platform.OS]);
});

test('encodes a photo at print width', async () => {
  const { context } = mockPhoto();

  expect(await printer.encodePhoto('file:///receipt.jpg')).toBe('SlBFRw==');
  expect(context.resize).toHaveBeenCalledWith({ width: 680 });
});

test('deletes the reduced copy and keeps the original', async () => {
  const { deletedUris } = mockPhoto();

  await printer.encodePhoto('file:///receipt.jpg');

  expect(deletedUris).toEqual(['file:///copy.jpg']);
});

test('releases the bitmaps even if encoding fails', async () => {
  const { image, context } = mockPhoto();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(printer.encodePhoto('file:///receipt.jpg')).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('clears only the library’s own cache directory', () => {
  cacheFiles.writeFile('Print/1.pdf', 'PDF');
  cacheFiles.writeFile('exports/report.pdf', 'PDF');

  printer.clearCache();

  expect([...cacheFiles.files.keys()]).toEqual(['exports/report.pdf']);
});
