/** Every stored photo is referenced by an expense or by `pending_photos`, so none is orphaned. */
import { runBatch, type Statement } from '../../database/database';
import { isPhotoReferenced } from '../../database/expenses';
import { deletePendingPhoto, insertPendingPhoto } from '../../database/pending-photos';
import type { ServiceContext } from '../service-context';

/** Relative to the documents directory. */
export const PHOTO_DIRECTORY = 'photos';

export function createPhotoPath({ ports }: ServiceContext): string {
  return `${PHOTO_DIRECTORY}/${ports.createId()}.jpg`;
}

/** Moves a JPEG into the documents directory and returns its path, which the caller must release. */
export async function importPhoto(context: ServiceContext, sourceUri: string): Promise<string> {
  const { database, ports } = context;
  const photoPath = createPhotoPath(context);
  await runBatch(database, [insertPendingPhoto(database, photoPath)]);
  await ports.documentFiles.importFile(sourceUri, photoPath);
  return photoPath;
}

/** Deletes each photo that no expense references. Never rejects: the next start-up retries a failure. */
export async function releasePhotos(
  { database, ports, reportError }: ServiceContext,
  photoPaths: readonly string[],
): Promise<void> {
  for (const photoPath of photoPaths) {
    try {
      if (!(await isPhotoReferenced(database, photoPath))) ports.documentFiles.deleteFile(photoPath);
      await runBatch(database, [deletePendingPhoto(database, photoPath)]);
    } catch (error) {
      reportError(error);
    }
  }
}

/** Writes `statements`, then deletes those of `photoPaths` that they left with no expense. */
export async function writeAndReleasePhotos(
  context: ServiceContext,
  statements: readonly Statement[],
  photoPaths: readonly string[],
): Promise<void> {
  const { database, write } = context;
  await write([...statements, ...photoPaths.map((photoPath) => insertPendingPhoto(database, photoPath))]);
  await releasePhotos(context, photoPaths);
}
