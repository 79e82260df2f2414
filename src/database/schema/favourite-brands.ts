import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const favouriteBrands = sqliteTable('favourite_brands', { brand: text().primaryKey() });
