import { sql } from 'drizzle-orm';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { isDiskFullError } from '../../../src/domain/storage-errors';
import {
  createBackupFile,
  createOtherApp,
  createSampleApp,
  editEntry,
  readUserData,
  restoreFile,
  SAMPLE_PHOTO,
} from '../../support/backup';
import { buildTrip, buildVehicle } from '../../support/builders';
import { PAIRED_VEHICLE, selectStoredTrips, startPairedApp } from '../../support/recording-app';
import { createEmptyApp, createTestApp } from '../../support/test-app';

let backupFile;
beforeAll(async () => {
  backupFile = await createBackupFile(await createSampleApp());
});

function renameEntries(file, getName) {
  return Object.fromEntries(Object.entries(unzipSync(file)).map(([name, bytes]) => [getName(name), bytes]));
}

test.each(
  Object.entries({
    'with deflate': () => zipSync(unzipSync(backupFile)),
    'by macOS': () =>
      zipSync({
        '__MACOSX/Backup 2/._manifest.json': strToU8('metadata'),
        'Backup 2': unzipSync(backupFile),
      }),
    'by PowerShell': () =>
      zipSync(renameEntries(backupFile, (name) => `backup/${name}`.replaceAll('/', '\\'))),
  }),
)('restores a backup that was zipped again %s', async (_, createFile) => {
  const app = createEmptyApp();

  await restoreFile(app, createFile());

  expect(await readUserData(app)).toMatchObject({
    trips: [{ id: 'trip-1' }],
    expenses: [{ photo: SAMPLE_PHOTO }],
  });
});

test.each(['../SQLite/app.db', 'photos/../../secret', '/etc/hosts', 'file:///secret'])(
  'stores the photo named %s inside the photo directory',
  async (photoPath) => {
    const app = createEmptyApp();
    const editedFile = editEntry(backupFile, 'records/expenses-1.json', 'photos/receipt.jpg', photoPath);

    await restoreFile(
      app,
      zipSync(renameEntries(editedFile, (name) => name.replace('photos/receipt.jpg', photoPath))),
    );

    expect([...app.ports.documentFiles.files.keys()]).toEqual([
      expect.stringMatching(/^photos\/[\da-f-]+\.jpg$/),
    ]);
    expect(await readUserData(app)).toMatchObject({ expenses: [{ photo: SAMPLE_PHOTO }] });
  },
);

test('deletes the replaced photos', async () => {
  const app = await createOtherApp();

  await restoreFile(app, backupFile);

  expect([...app.ports.documentFiles.files.values()]).toEqual([SAMPLE_PHOTO]);
});

test('changes nothing when it is cancelled halfway', async () => {
  const app = await createOtherApp();
  const oldData = await readUserData(app);
  const controller = new AbortController();

  const result = await restoreFile(app, backupFile, {
    signal: controller.signal,
    onProgress: (percent) => percent > 50 && controller.abort(),
  });

  expect(result).toBe('cancelled');
  expect(await readUserData(app)).toEqual(oldData);
});

test('keeps the old data when the disk fills during activation', async () => {
  const largeFile = await createBackupFile(
    await createTestApp({ trips: [buildTrip({ notes: 'x'.repeat(100_000) })] }),
  );
  const app = await createOtherApp();
  const oldData = await readUserData(app);
  // SQLite raises this to the current page count.
  await app.database.run(sql`pragma max_page_count = 1`);

  expect(await restoreFile(app, largeFile).catch(isDiskFullError)).toBe(true);
  expect(await readUserData(app)).toEqual(oldData);
});

test('does not carry an adapter pairing to another phone', async () => {
  const app = createEmptyApp();

  await restoreFile(app, await createBackupFile(await createTestApp({ vehicles: [PAIRED_VEHICLE] })));

  expect(await app.services.vehicles.listVehicles()).toMatchObject([{ adapterId: null }]);
});

test('keeps the pairing that this phone has for a restored vehicle', async () => {
  const pairing = { adapterId: 'adapter-1', adapterName: 'OBDII' };
  const app = await createTestApp({ vehicles: [buildVehicle(pairing)] });

  await restoreFile(app, backupFile);

  expect(await readUserData(app)).toMatchObject({ vehicles: [pairing], trips: [{ id: 'trip-1' }] });
});

test('does not switch crash reports back on', async () => {
  const app = await createTestApp();
  await app.services.crashReports.setEnabled(false);

  await restoreFile(app, backupFile);

  expect(await readUserData(app)).toMatchObject({
    settings: [{ isCrashReportingEnabled: false }],
    trips: [{ id: 'trip-1' }],
  });
});

test('refuses to open the picker during a trip', async () => {
  const app = await startPairedApp();
  const pickFile = jest.spyOn(app.ports.documentPicker, 'pickFile');
  await app.driveCar(40);

  expect(await restoreFile(app, backupFile)).toBe('live-trip');
  expect(pickFile).not.toHaveBeenCalled();
});

test('keeps a trip that starts while the confirmation is open', async () => {
  const app = await startPairedApp();

  await restoreFile(app, backupFile, { confirmRestore: () => app.driveCar(40).then(() => true) });
  await app.parkCar(300);

  expect(await selectStoredTrips(app)).toMatchObject([{ source: 'obd' }]);
});

test('keeps a trip that starts while the file is being staged', async () => {
  const app = await startPairedApp();

  const result = await restoreFile(app, backupFile, {
    onProgress: (percent) => percent === 9 && app.recorder.startTrip(),
  });

  expect(result).toBe('live-trip');
  expect(app.recorder.getSnapshot().liveTrip).not.toBeNull();
});

test('keeps the photo of an open expense form', async () => {
  const app = await createTestApp();
  const { photoPath } = await app.services.receiptScans.scanReceipt('camera');

  await restoreFile(app, backupFile);

  expect(app.ports.documentFiles.hasFile(photoPath)).toBe(true);
});

test.each([
  ['finished', () => backupFile],
  ['failed', () => editEntry(backupFile, 'records/trips-1.json', '{', '')],
])('records the next drive after a %s restore', async (_, createFile) => {
  const app = await startPairedApp();

  await restoreFile(app, createFile());
  await app.driveCar(40);
  await app.parkCar(300);

  expect((await selectStoredTrips(app)).at(-1)).toMatchObject({ source: 'obd' });
});
