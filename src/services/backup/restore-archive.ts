import { activateStagedRecords } from '../../database/backup/replace-records';
import {
  countStagedRows,
  createEmptyStagingTables,
  dropStagingTables,
  insertStagedPage,
  selectStagedPhotoPaths,
  updateStagedPhotoPath,
} from '../../database/backup/staging';
import { runBatch, type Database, type Statement } from '../../database/database';
import { insertPendingPhoto, selectPendingPhotoPaths } from '../../database/pending-photos';
import { settings } from '../../database/schema/settings';
import { selectSettings, updateSettings } from '../../database/settings';
import { selectVehicles, updateVehicle } from '../../database/vehicles';
import type { BackupArchive } from '../../domain/backup/backup-archive';
import { BackupError } from '../../domain/backup/backup-error';
import { createStepCounter, type ProgressOptions } from '../../domain/backup/progress';
import { createPhotoPath, releasePhotos } from '../expenses/receipt-photos';
import type { ServiceContext } from '../service-context';

async function stageRecords(database: Database, archive: BackupArchive, finishStep: () => void) {
  await runBatch(database, createEmptyStagingTables(database));
  for (const entryName of archive.manifest.pageEntryNames) {
    const statements = archive.readPages(entryName).map((page) => insertStagedPage(database, page));
    await runBatch(database, statements);
    finishStep();
  }
  const settingsRowCount = await countStagedRows(database, settings);
  if (settingsRowCount !== 1) {
    throw new BackupError('damaged-file', `settings must have 1 row, received ${settingsRowCount}`);
  }
}

/** Each photo gets a new path, so it overwrites no current photo and no name in the file becomes a path. */
async function stagePhotos(context: ServiceContext, archive: BackupArchive, finishStep: () => void) {
  const { database, ports } = context;
  for (const entryName of await selectStagedPhotoPaths(database)) {
    const photoPath = createPhotoPath(context);
    await runBatch(database, [
      insertPendingPhoto(database, photoPath),
      updateStagedPhotoPath(database, entryName, photoPath),
    ]);
    ports.documentFiles.writeFile(photoPath, archive.readEntry(entryName));
    finishStep();
  }
}

/** Keeps this phone's adapter pairings, and its refusal of crash reports. */
async function buildDeviceStateStatements(database: Database): Promise<Statement[]> {
  const statements = (await selectVehicles(database)).map(({ id, adapterId, adapterName }) =>
    updateVehicle(database, id, { adapterId, adapterName }),
  );
  if ((await selectSettings(database))?.isCrashReportingEnabled === false) {
    statements.push(updateSettings(database, { isCrashReportingEnabled: false }));
  }
  return statements;
}

async function activateRecords({ database, write }: ServiceContext, lastBackupAt: number) {
  const deviceStateStatements = await buildDeviceStateStatements(database);
  try {
    await write([
      ...activateStagedRecords(database),
      ...deviceStateStatements,
      updateSettings(database, { lastBackupAt }),
    ]);
  } catch (error) {
    if (error instanceof Error && error.message.includes('constraint failed')) {
      throw new BackupError('damaged-file', 'The staged records violate a unique or foreign key');
    }
    throw error;
  }
}

/** The pending photos are the staged ones before activation, and the replaced ones after it. */
async function deleteUnusedData(context: ServiceContext) {
  const { database } = context;
  await releasePhotos(context, await selectPendingPhotoPaths(database));
  await runBatch(database, dropStagingTables(database));
}

/** All or nothing: the current data is untouched until one transaction activates the staged data. */
export async function restoreArchive(
  context: ServiceContext,
  archive: BackupArchive,
  options: ProgressOptions,
): Promise<void> {
  const { createdAt, pageEntryNames, photoCount } = archive.manifest;
  const finishStep = createStepCounter(pageEntryNames.length + photoCount, options);
  try {
    await stageRecords(context.database, archive, finishStep);
    await stagePhotos(context, archive, finishStep);
    await activateRecords(context, createdAt);
  } finally {
    await deleteUnusedData(context).catch(context.reportError);
  }
}
