import { favouriteBrands } from '../../../src/database/schema/favourite-brands';
import { deleteVehicle } from '../../../src/database/vehicles';
import { isDiskFullError } from '../../../src/domain/storage-errors';
import {
  createBackupFile,
  createSampleApp,
  DEFAULT_OPTIONS,
  readUserData,
  restoreFile,
} from '../../support/backup';
import { createEmptyApp, createTestApp } from '../../support/test-app';
import { interruptEachStep } from './interrupt-each-step';

async function readBackedUpData(file) {
  const app = createEmptyApp();
  await restoreFile(app, file);
  return readUserData(app);
}

test.each([500, 501, 1001])('holds all %i rows of a table, across pages', async (length) => {
  const app = await createTestApp();
  const rows = Array.from({ length }, (_, index) => ({ brand: `Brand ${1000 + index}` }));
  await app.database.insert(favouriteBrands).values(rows);

  expect(await readBackedUpData(await createBackupFile(app))).toMatchObject({ favourite_brands: rows });
});

test('holds the records as they were at its start, whatever is written meanwhile', async () => {
  const app = await createSampleApp();
  const onProgress = (percent) =>
    percent > 0 && app.context.write([deleteVehicle(app.database, 'vehicle-1')]);

  const file = await createBackupFile(app, { onProgress });

  expect(await readUserData(app)).toMatchObject({ trips: [] });
  expect(await readBackedUpData(file)).toMatchObject({
    trips: [{ id: 'trip-1' }],
    expenses: [{ id: 'expense-1' }],
  });
});

test('keeps an expense whose photo file is missing', async () => {
  const app = await createSampleApp();
  app.ports.documentFiles.deleteDirectory('photos');

  expect(await readBackedUpData(await createBackupFile(app))).toMatchObject({
    expenses: [{ id: 'expense-1' }],
    fileCount: 0,
  });
});

test('reports how many photos it had to leave out', async () => {
  const { services, ports } = await createSampleApp();
  ports.documentFiles.deleteDirectory('photos');

  expect(await services.backup.shareBackup(DEFAULT_OPTIONS)).toMatchObject({ missingPhotoCount: 1 });
});

test('an error at any step shares a complete file or none', async () => {
  const expectedData = await readBackedUpData(await createBackupFile(await createSampleApp()));

  for await (const { restartedApp, hasResolved } of interruptEachStep(
    'error',
    createSampleApp,
    createBackupFile,
  )) {
    const { sharedFiles } = restartedApp.ports.sharing;
    const sharedData = await Promise.all(sharedFiles.map(({ bytes }) => readBackedUpData(bytes)));
    expect(sharedData).toEqual(hasResolved ? [expectedData] : []);
  }
}, 60_000);

test('reports progress for each of its 11 entries', async () => {
  const percents = [];

  await createBackupFile(await createSampleApp(), { onProgress: (percent) => percents.push(percent) });

  expect(percents).toEqual([0, 9, 18, 27, 36, 45, 54, 63, 72, 81, 90, 100]);
});

test('keeps only the latest backup in the cache', async () => {
  const app = await createSampleApp();
  await createBackupFile(app);
  app.ports.clock.setTime('2026-04-01T12:00:00Z');

  await createBackupFile(app);

  expect([...app.ports.cacheFiles.files.keys()]).toEqual([
    'exports/backup/fuel-route-planner-backup-2026-04-01.zip',
  ]);
});

test('shares no file that a restore would reject as too large', async () => {
  const { services, ports } = await createSampleApp();
  ports.documentFiles.writeFile('photos/receipt.jpg', new Uint8Array(16_000_001));

  expect(await services.backup.shareBackup(DEFAULT_OPTIONS)).toEqual({ kind: 'too-large' });
  expect(ports.sharing.sharedFiles).toEqual([]);
});

test('deletes the partial file when the disk fills', async () => {
  const { services, ports } = await createSampleApp();
  const { openWriter } = ports.cacheFiles;
  ports.cacheFiles.openWriter = (path) => ({
    ...openWriter(path),
    writeBytes() {
      throw new Error('write failed: ENOSPC (No space left on device)');
    },
  });

  expect(await services.backup.shareBackup(DEFAULT_OPTIONS).catch(isDiskFullError)).toBe(true);
  expect(ports.cacheFiles.files.size).toBe(0);
});
