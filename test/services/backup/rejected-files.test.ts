import { strToU8, unzipSync, zipSync } from 'fflate';
import {
  createBackupFile,
  createOtherApp,
  createSampleApp,
  editEntry,
  readUserData,
  restoreFile,
} from '../../support/backup';

const PHOTO = 'photos/receipt.jpg';
const TRIPS = 'records/trips-1.json';
const EXPENSES = 'records/expenses-1.json';
/** Byte offsets in a central directory header. */
const FIELD_OFFSETS = { flags: 8, compressionMethod: 10, byteCount: 24, name: 46 };

let backupFile;
beforeAll(async () => {
  backupFile = await createBackupFile(await createSampleApp());
});

function flipBitAt(text) {
  const bytes = backupFile.slice();
  bytes[Buffer.from(bytes).indexOf(text)] ^= 1;
  return bytes;
}

function setPhotoField(file, field, value) {
  const buffer = Buffer.from(file);
  buffer.writeUInt32LE(value, buffer.lastIndexOf(PHOTO) - FIELD_OFFSETS.name + FIELD_OFFSETS[field]);
  return new Uint8Array(buffer);
}

const removeEntry = (removedName) =>
  zipSync(unzipSync(backupFile, { filter: ({ name }) => name !== removedName }));
const replacePhoto = (bytes) => zipSync({ ...unzipSync(backupFile), [PHOTO]: bytes });

describe.each([
  [
    'foreign-file',
    {
      'a spreadsheet': () => strToU8('Date,Distance\n2026-03-17,100\n'),
      'a zip with no manifest': () => zipSync({ 'notes.txt': strToU8('notes') }),
      'a zip with another manifest': () => zipSync({ 'manifest.json': strToU8('{"version":1}') }),
    },
  ],
  [
    'newer-version',
    {
      'a later version': () => editEntry(backupFile, 'manifest.json', /"version".*/, '"version":99}'),
    },
  ],
  [
    'unsupported-zip',
    {
      'an encrypted entry': () => setPhotoField(backupFile, 'flags', 1),
      'a bzip2 entry': () => setPhotoField(backupFile, 'compressionMethod', 12),
      'a Zip64 entry': () => setPhotoField(backupFile, 'byteCount', 0xffffffff),
    },
  ],
  [
    'too-large',
    {
      'an entry over 16 MB': () => setPhotoField(backupFile, 'byteCount', 16_000_001),
    },
  ],
  [
    'damaged-file',
    {
      'an empty file': () => new Uint8Array(),
      'half a file': () => backupFile.slice(0, backupFile.length / 2),
      'a file without its last byte': () => backupFile.slice(0, -1),
      'a flipped bit in a record': () => flipBitAt('Site visit'),
      'a flipped bit in a photo': () => flipBitAt('receipt photo'),
      'an entry that inflates past its stated size': () =>
        setPhotoField(replacePhoto(new Uint8Array(100_000)), 'byteCount', 10),
      'a missing page': () => removeEntry(EXPENSES),
      'a missing photo': () => removeEntry(PHOTO),
      'a page that is not JSON': () => editEntry(backupFile, TRIPS, '{', ''),
      'an unknown table': () => editEntry(backupFile, TRIPS, '"trips"', '"pending_photos"'),
      'a missing column': () => editEntry(backupFile, TRIPS, '"notes"', '"remarks"'),
      'an unknown purpose': () => editEntry(backupFile, TRIPS, '"business"', '"holiday"'),
      'an impossible date': () => editEntry(backupFile, TRIPS, '2026-03-17', '2026-02-30'),
      'a currency symbol': () => editEntry(backupFile, EXPENSES, 'EUR', '€'),
      'text as an amount': () => editEntry(backupFile, EXPENSES, '60000000', '"60,00"'),
      'null as an amount': () => editEntry(backupFile, EXPENSES, '60000000', 'null'),
      'a trip of an unknown vehicle': () => editEntry(backupFile, TRIPS, 'vehicle-1', 'vehicle-9'),
      'a repeated trip': () => editEntry(backupFile, 'manifest.json', `"${TRIPS}"`, '$&,$&'),
      'no settings': () => editEntry(backupFile, 'manifest.json', '"records/settings-1.json",', ''),
    },
  ],
])('%s', (expectedKind, cases) => {
  test.each(Object.entries(cases))('%s is rejected and changes nothing', async (_, createFile) => {
    const app = await createOtherApp();
    const oldData = await readUserData(app);

    expect(await restoreFile(app, createFile())).toBe(expectedKind);
    expect(await readUserData(app)).toEqual(oldData);
  });
});

test('a file that inflates to over 4 GB is rejected before the confirmation', async () => {
  const file = setPhotoField(backupFile, 'byteCount', 4_000_000_000);

  expect(await restoreFile(await createOtherApp(), file, { confirmRestore: async () => false })).toBe(
    'too-large',
  );
});

test('a file over 4 GB is rejected unread', async () => {
  const app = await createOtherApp();
  app.ports.cacheFiles.openReader = () => ({ byteCount: 4_000_000_001, close: () => undefined });

  expect(await restoreFile(app, backupFile)).toBe('too-large');
});
