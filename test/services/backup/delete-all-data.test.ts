import { sql } from 'drizzle-orm';
import { stageCurrentRecords } from '../../../src/database/backup/staging';
import { BACKED_UP_TABLES, DEVICE_LOCAL_TABLES } from '../../../src/database/backup/tables';
import { runBatch } from '../../../src/database/database';
import { startServices } from '../../../src/services/create-services';
import { createBackupFile, createSampleApp, readUserData } from '../../support/backup';
import { buildTrip, METRIC_REGION } from '../../support/builders';
import { startPairedApp } from '../../support/recording-app';
import { createEmptyApp, createTestApp } from '../../support/test-app';
import { interruptEachStep } from './interrupt-each-step';

async function countAllRows({ database }) {
  const counts = await Promise.all(
    [...BACKED_UP_TABLES, ...DEVICE_LOCAL_TABLES].map((table) => database.$count(table)),
  );
  return counts.reduce((sum, count) => sum + count);
}

test('empties every table', async () => {
  const app = await createSampleApp();

  await app.services.backup.deleteAllData();

  expect(await countAllRows(app)).toBe(0);
});

test('deletes photos, exported reports and the last backup file', async () => {
  const app = await createSampleApp();
  const { cacheFiles, documentFiles } = app.ports;
  cacheFiles.writeFile('exports/trips.csv', 'Date');
  await createBackupFile(app);

  await app.services.backup.deleteAllData();

  expect([...cacheFiles.files.keys(), ...documentFiles.files.keys()]).toEqual([]);
});

test.each(['photoPicker', 'imageEditor', 'printer'])('clears the cache of the %s', async (portName) => {
  const { ports, services } = await createTestApp();
  const clearCache = jest.spyOn(ports[portName], 'clearCache');

  await services.backup.deleteAllData();

  expect(clearCache).toHaveBeenCalled();
});

test('clears the map tiles', async () => {
  const { ports, services } = await createTestApp();
  const clearMapCache = jest.spyOn(ports, 'clearMapCache');

  await services.backup.deleteAllData();

  expect(clearMapCache).toHaveBeenCalled();
});

test('leaves no free page that could hold deleted text', async () => {
  const { services, database } = await createTestApp({
    trips: [buildTrip({ notes: 'private '.repeat(10_000) })],
  });

  await services.backup.deleteAllData();

  expect(await database.values(sql`pragma freelist_count`)).toEqual([[0]]);
});

test('deletes at a later start-up the photos that it could not, even after first run', async () => {
  const { ports, services } = await createSampleApp();
  jest.spyOn(ports.documentFiles, 'deleteDirectory').mockImplementationOnce(() => {
    throw new Error('I/O error');
  });
  await services.backup.deleteAllData();
  await services.settings.saveRegion(METRIC_REGION);

  await startServices(createEmptyApp(ports).services);

  expect([...ports.documentFiles.files.keys()]).toEqual([]);
});

test('drops staging tables that a failed backup left', async () => {
  const { services, database } = await createSampleApp();
  await runBatch(database, stageCurrentRecords(database));

  await services.backup.deleteAllData();

  expect(await database.values(sql`select name from temp.sqlite_schema`)).toEqual([]);
});

test('discards the live trip and records no more', async () => {
  const app = await startPairedApp();
  await app.driveCar(40);

  await app.services.backup.deleteAllData();
  await app.driveCar(40);

  expect(app.recorder.getSnapshot().liveTrip).toBeNull();
  expect(await countAllRows(app)).toBe(0);
});

test('a kill at any step leaves all of the data or, after the next start-up, none', async () => {
  const allData = await readUserData(await createSampleApp());
  const noData = await readUserData(createEmptyApp());

  const runs = interruptEachStep('kill', createSampleApp, (app) => app.services.backup.deleteAllData());

  for await (const { restartedApp, hasResolved } of runs) {
    expect(await readUserData(restartedApp)).toEqual(hasResolved ? noData : allData);
  }
});
