import { eq } from 'drizzle-orm';
import type { Database, Statement } from './database';
import { favouriteBrands } from './schema/favourite-brands';

export async function selectFavouriteBrands(database: Database): Promise<string[]> {
  const rows = await database.select().from(favouriteBrands);
  return rows.map(({ brand }) => brand);
}

export function insertFavouriteBrand(database: Database, brand: string): Statement {
  return database.insert(favouriteBrands).values({ brand }).onConflictDoNothing();
}

export function deleteFavouriteBrand(database: Database, brand: string): Statement {
  return database.delete(favouriteBrands).where(eq(favouriteBrands.brand, brand));
}
