import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const favouriteStations = sqliteTable('favourite_stations', {
  stationId: text().primaryKey(),
  name: text().notNull(),
  brand: text(),
});
