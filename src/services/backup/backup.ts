import { selectPendingPhotoPaths } from '../../database/pending-photos';
import { openBackupArchive, type BackupArchive } from '../../domain/backup/backup-archive';
import { BackupError, toFailureResult, type BackupFailure } from '../../domain/backup/backup-error';
import type { Manifest } from '../../domain/backup/manifest';
import type { ProgressOptions } from '../../domain/backup/progress';
import { createSerialQueue } from '../../domain/serial-queue';
import type { FileReader } from '../../ports/file-store';
import { EXPORT_DIRECTORY } from '../export-directory';
import { getToday } from '../local-time';
import type { createRecorder } from '../recording/recorder';
import type { ServiceContext } from '../service-context';
import { deleteAllData, purgeDeletedData } from './delete-all-data';
import { activateArchive, deleteUnusedData, stageArchive } from './restore-archive';
import { writeBackup } from './write-backup';

interface RestoreOptions extends ProgressOptions {
  /** Shows what the file holds, and resolves to whether it may replace the current data. */
  confirmRestore: (manifest: Manifest) => Promise<boolean>;
}

type BackupResult =
  { kind: 'shared'; createdAt: number; missingPhotoCount: number } | { kind: BackupFailure };
type RestoreResult = { kind: 'restored' | BackupFailure };

/** A shared backup stays until the next one, because Android's receiving app reads it after the sheet closes. */
const OUTPUT_DIRECTORY = `${EXPORT_DIRECTORY}/backup`;
const PICKED_FILE_PATH = 'picked-backup.zip';

export function createBackupService(context: ServiceContext, recorder: ReturnType<typeof createRecorder>) {
  const { cacheFiles, clock, documentPicker, sharing } = context.ports;
  // The operations share the staging tables and the photo directory.
  const enqueueOperation = createSerialQueue();

  function assertNoLiveTrip(): void {
    if (recorder.getSnapshot().liveTrip) throw new BackupError('live-trip', 'liveTrip must be null');
  }

  /** Discards the live trip, if there is one. */
  async function runWithoutRecorder(operation: () => Promise<void>): Promise<void> {
    try {
      await recorder.deactivate();
      await operation();
    } finally {
      await recorder.activate();
    }
  }

  async function shareBackup(options: ProgressOptions): Promise<BackupResult> {
    const path = `${OUTPUT_DIRECTORY}/fuel-route-planner-backup-${getToday(clock)}.zip`;
    options.onProgress(0);
    try {
      const summary = await enqueueOperation(() => {
        cacheFiles.deleteDirectory(OUTPUT_DIRECTORY);
        return writeBackup(context, path, options);
      });
      await sharing.shareFile(cacheFiles.getUri(path), 'zip');
      return { kind: 'shared', ...summary };
    } catch (error) {
      cacheFiles.deleteFile(path);
      return toFailureResult(error);
    }
  }

  /** Never throws, so that a finished restore is never shown as failed. Start-up deletes the file again. */
  function releasePickedFile(file?: FileReader): void {
    try {
      file?.close();
      cacheFiles.deleteFile(PICKED_FILE_PATH);
    } catch (error) {
      context.reportError(error);
    }
  }

  /** All or nothing: the current data is untouched until one transaction activates the staged data. */
  async function restoreArchive(archive: BackupArchive, options: ProgressOptions): Promise<void> {
    const formPhotoPaths = await selectPendingPhotoPaths(context.database);
    try {
      await stageArchive(context, archive, options);
      // Staging can take minutes, so recording goes on during it.
      assertNoLiveTrip();
      await runWithoutRecorder(() => activateArchive(context, archive));
    } finally {
      await deleteUnusedData(context, formPhotoPaths).catch(context.reportError);
    }
  }

  async function restoreBackup(options: RestoreOptions): Promise<RestoreResult> {
    let file: FileReader | undefined;
    try {
      assertNoLiveTrip();
      if ((await documentPicker.pickFile(PICKED_FILE_PATH)) === 'cancelled') return { kind: 'cancelled' };
      file = cacheFiles.openReader(PICKED_FILE_PATH);
      const archive = openBackupArchive(file);
      if (!(await options.confirmRestore(archive.manifest))) return { kind: 'cancelled' };
      // A trip may have started while the picker or the confirmation was open.
      assertNoLiveTrip();
      options.onProgress(0);
      await enqueueOperation(() => restoreArchive(archive, options));
      return { kind: 'restored' };
    } catch (error) {
      return toFailureResult(error);
    } finally {
      releasePickedFile(file);
    }
  }

  return {
    shareBackup,
    restoreBackup,
    deleteAllData: () => enqueueOperation(() => runWithoutRecorder(() => deleteAllData(context))),
    /** For start-up: removes what a killed restore or deletion left on disk. */
    finishInterruptedCleanup: () => {
      releasePickedFile();
      return enqueueOperation(() => purgeDeletedData(context));
    },
  };
}
