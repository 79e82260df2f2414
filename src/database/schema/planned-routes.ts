import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { decimal } from '../decimal';

/** Holds at most one row. */
export const plannedRoutes = sqliteTable('planned_routes', {
  handedOffAt: integer().primaryKey(),
  destinationLabel: text().notNull(),
  destinationLat: real().notNull(),
  destinationLng: real().notNull(),
  distanceKm: decimal().notNull(),
  tollPrice: decimal(),
  currency: text().notNull(),
});
