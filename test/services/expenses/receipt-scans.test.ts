import Big from 'big.js';
import { createTestApp } from '../../support/test-app';

let ports;
let receiptScans;

beforeEach(async () => {
  const app = await createTestApp();
  ports = app.ports;
  receiptScans = app.services.receiptScans;
});

async function scanReceipt() {
  return receiptScans.getScan((await receiptScans.scanReceipt('camera')).photoPath);
}

const countCachedFiles = () => ports.photoPicker.cachedFileCount + ports.imageEditor.cachedFileCount;

test('reads the fields from lines that separate each label from its value', async () => {
  expect((await scanReceipt()).fields).toEqual({
    amount: new Big('54.2'),
    volumeL: new Big('36.13'),
    unitPrice: new Big('1.5'),
    grade: null,
    foreignCurrency: null,
    station: 'MAIN ST FUEL',
    date: '2026-03-18',
    category: 'fuel',
  });
});

test('crops the stored photo of a receipt that was read', async () => {
  await scanReceipt();

  expect(ports.imageEditor.requestedOptions.at(-1).cropArea).toMatchObject({ left: 0, top: 0 });
});

test('stores the whole photo when no amount was read', async () => {
  ports.photoPicker.receiptText = 'FADED TEXT\n'.repeat(10);

  await scanReceipt();

  expect(ports.imageEditor.requestedOptions.at(-1).cropArea).toBeNull();
});

test('stores the photo with no fields when text recognition fails', async () => {
  jest.spyOn(ports.textRecognizer, 'recognizeLines').mockRejectedValue(new Error('Text recognition failed'));

  const { photoPath, fields } = await scanReceipt();

  expect(fields).toBeNull();
  expect(ports.documentFiles.files.has(photoPath)).toBe(true);
});

test('gives no fields for more text than a receipt has', async () => {
  jest
    .spyOn(ports.textRecognizer, 'recognizeLines')
    .mockResolvedValue([{ text: 'TOTAL 1.00 '.repeat(2000) }]);

  expect((await scanReceipt()).fields).toBeNull();
});

test('leaves no copy in the cache', async () => {
  await scanReceipt();

  expect(countCachedFiles()).toBe(0);
});

test('leaves no copy in the cache when storing the photo fails', async () => {
  jest.spyOn(ports.documentFiles, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await expect(scanReceipt()).rejects.toThrow('ENOSPC');

  expect(countCachedFiles()).toBe(0);
});

test('keeps the scan when clearing the cache fails', async () => {
  jest.spyOn(ports.photoPicker, 'clearCache').mockImplementation(() => {
    throw new Error('EBUSY');
  });

  expect((await receiptScans.scanReceipt('camera')).kind).toBe('scanned');
});

test('has no scan for a path that it did not create', () => {
  expect(receiptScans.getScan('SQLite/app.db')).toBeNull();
});

test('keeps the cache while another scan is running', async () => {
  jest.spyOn(ports.photoPicker, 'pickPhoto').mockReturnValueOnce(new Promise(() => undefined));
  void receiptScans.scanReceipt('camera');

  await scanReceipt();

  expect(ports.photoPicker.cachedFileCount).toBe(1);
});
