import { eq } from 'drizzle-orm';
import type { Database, Statement } from './database';
import { pendingPhotos } from './schema/pending-photos';

export async function selectPendingPhotoPaths(database: Database): Promise<string[]> {
  const rows = await database.select().from(pendingPhotos);
  return rows.map((row) => row.photoPath);
}

export function insertPendingPhoto(database: Database, photoPath: string): Statement {
  return database.insert(pendingPhotos).values({ photoPath }).onConflictDoNothing();
}

export function deletePendingPhoto(database: Database, photoPath: string): Statement {
  return database.delete(pendingPhotos).where(eq(pendingPhotos.photoPath, photoPath));
}
