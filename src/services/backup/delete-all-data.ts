import {
  compactDatabase,
  deleteAllPendingPhotos,
  deleteAllRecords,
} from '../../database/backup/replace-records';
import { dropStagingTables } from '../../database/backup/staging';
import { runBatch } from '../../database/database';
import { selectSettings } from '../../database/settings';
import { PHOTO_DIRECTORY } from '../expenses/receipt-photos';
import { EXPORT_DIRECTORY } from '../export-directory';
import type { ServiceContext } from '../service-context';

/** Removes what deleted records leave on disk. It does nothing once first run is finished. */
export async function purgeDeletedData({ database, ports }: ServiceContext): Promise<void> {
  if (await selectSettings(database)) return;
  ports.documentFiles.deleteDirectory(PHOTO_DIRECTORY);
  await runBatch(database, [deleteAllPendingPhotos(database)]);
  await compactDatabase(database);
}

export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, dataChanges, ports, reportError } = context;
  // The copies are deleted first, which on a full disk also frees space for the transaction.
  ports.cacheFiles.deleteDirectory(EXPORT_DIRECTORY);
  ports.photoPicker.clearCache();
  ports.imageEditor.clearCache();
  ports.printer.clearCache();
  // A fault in the map library must not keep the records from being deleted.
  await ports.clearMapCache().catch(reportError);
  await runBatch(database, [...dropStagingTables(database), ...deleteAllRecords(database)]);
  // The next start-up repeats a purge that failed or was killed.
  await purgeDeletedData(context).catch(reportError);
  dataChanges.emit();
}
