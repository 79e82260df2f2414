import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { UNIT_SYSTEMS } from '../../domain/units';
import { vehicles } from './vehicles';

/** Empty until first run is finished, then one row. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  units: text({ enum: UNIT_SYSTEMS }).notNull(),
  currency: text().notNull(),
  country: text().notNull(),
  activeVehicleId: text().references(() => vehicles.id, { onDelete: 'set null' }),
  autoConnect: integer({ mode: 'boolean' }).notNull().default(true),
  isCrashReportingEnabled: integer({ mode: 'boolean' }).notNull().default(true),
  lastBackupAt: integer(),
});
