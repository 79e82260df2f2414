import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The photos that may have no expense: those of an open form, and those whose expense was just changed or
 * deleted. A file operation cannot join a transaction, so start-up resolves the rows that a killed process left.
 */
export const pendingPhotos = sqliteTable('pending_photos', { photoPath: text().primaryKey() });
