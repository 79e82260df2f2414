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

/** Copies `archive` to the staging tables and to new photo files. It changes no current data. */
export async function stageArchive(
  context: ServiceContext,
  archive: BackupArchive,
  options: ProgressOptions,
) {
  const { pageEntryNames, photoCount } = archive.manifest;
  const finishStep = createStepCounter(pageEntryNames.length + photoCount, options);
  await stageRecords(context.database, archive, finishStep);
  await stagePhotos(context, archive, finishStep);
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

/** Replaces the current records with the staged ones in one transaction. */
export async function activateArchive({ database, write }: ServiceContext, { manifest }: BackupArchive) {
  const deviceStateStatements = await buildDeviceStateStatements(database);
  try {
    await write([
      ...activateStagedRecords(database),
      ...deviceStateStatements,
      updateSettings(database, { lastBackupAt: manifest.createdAt }),
    ]);
  } catch (error) {
    if (error instanceof Error && error.message.includes('constraint failed')) {
      throw new BackupError('damaged-file', 'The staged records violate a unique or foreign key');
    }
    throw error;
  }
}

/**
 * Deletes the pending photos, which are the staged ones before activation and the replaced ones after it.
 * `formPhotoPaths` are pending too, but belong to an open expense form.
 */
export async function deleteUnusedData(context: ServiceContext, formPhotoPaths: readonly string[]) {
  const { database } = context;
  const pendingPaths = await selectPendingPhotoPaths(database);
  const unusedPaths = pendingPaths.filter((path) => !formPhotoPaths.includes(path));
  await releasePhotos(context, unusedPaths);
  await runBatch(database, dropStagingTables(database));
}
