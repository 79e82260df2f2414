import { index, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const savedLocations = sqliteTable(
  'saved_locations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
  },
  (table) => [index('saved_locations_by_position').on(table.lat, table.lng)],
);
