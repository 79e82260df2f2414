import { getTableName } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import {
  countStagedRows,
  dropStagingTables,
  selectStagedPage,
  selectStagedPhotoPaths,
  stageCurrentRecords,
  updateStagedPhotoPath,
} from '../../database/backup/staging';
import { BACKED_UP_TABLES } from '../../database/backup/tables';
import { runBatch, type Database } from '../../database/database';
import { expenses } from '../../database/schema/expenses';
import { trips } from '../../database/schema/trips';
import { vehicles } from '../../database/schema/vehicles';
import { createManifest, MANIFEST_ENTRY_NAME } from '../../domain/backup/manifest';
import { createStepCounter, type ProgressOptions } from '../../domain/backup/progress';
import { getPageEntryName, ROWS_PER_PAGE } from '../../domain/backup/record-page';
import { createZipWriter, type ZipWriter } from '../../domain/backup/zip-writer';
import type { ServiceContext } from '../service-context';

interface BackupSummary {
  /** Epoch ms. */
  createdAt: number;
  /** Photos that an expense refers to and whose file does not exist. */
  missingPhotoCount: number;
}

async function listStagedPages(database: Database) {
  const pages = [];
  for (const table of BACKED_UP_TABLES) {
    const pageCount = Math.ceil((await countStagedRows(database, table)) / ROWS_PER_PAGE);
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      pages.push({ table, pageIndex, entryName: getPageEntryName(getTableName(table), pageIndex) });
    }
  }
  return pages;
}

/** Each step awaits a native call, which lets the UI run between entries. */
async function writeEntries(
  { database, ports }: ServiceContext,
  zip: ZipWriter,
  options: ProgressOptions,
): Promise<BackupSummary> {
  const createdAt = ports.clock.getNow();
  const photoPaths = await selectStagedPhotoPaths(database);
  const pages = await listStagedPages(database);
  const finishStep = createStepCounter(photoPaths.length + pages.length, options);

  let photoCount = 0;
  for (const photoPath of photoPaths) {
    if (ports.documentFiles.hasFile(photoPath)) {
      zip.addEntry(photoPath, await ports.documentFiles.readFile(photoPath));
      photoCount += 1;
    } else {
      // A restore rejects a record whose photo is not in the file.
      await runBatch(database, [updateStagedPhotoPath(database, photoPath, null)]);
    }
    finishStep();
  }

  for (const { table, pageIndex, entryName } of pages) {
    zip.addEntry(entryName, strToU8(JSON.stringify(await selectStagedPage(database, table, pageIndex))));
    finishStep();
  }

  const manifest = createManifest({
    createdAt,
    vehicleCount: await countStagedRows(database, vehicles),
    tripCount: await countStagedRows(database, trips),
    expenseCount: await countStagedRows(database, expenses),
    photoCount,
    pageEntryNames: pages.map(({ entryName }) => entryName),
  });
  zip.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)));
  zip.writeDirectory();
  return { createdAt, missingPhotoCount: photoPaths.length - photoCount };
}

/** Writes the records as they are at this call, and their photos, to `cachePath`. */
export async function writeBackup(
  context: ServiceContext,
  cachePath: string,
  options: ProgressOptions,
): Promise<BackupSummary> {
  const { database, ports, reportError } = context;
  const writer = ports.cacheFiles.openWriter(cachePath);
  try {
    await runBatch(database, stageCurrentRecords(database));
    return await writeEntries(context, createZipWriter(writer), options);
  } finally {
    await runBatch(database, dropStagingTables(database)).catch(reportError);
    writer.close();
  }
}
