import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Pid } from '../../domain/obd/pids';
import { vehicles } from './vehicles';

/** A cache: a missing row is rediscovered at the next connection. */
export const adapterProfiles = sqliteTable('adapter_profiles', {
  vehicleId: text()
    .primaryKey()
    .references(() => vehicles.id, { onDelete: 'cascade' }),
  protocol: text().notNull(),
  supportedPids: text({ mode: 'json' }).$type<Pid[]>().notNull(),
  supportsMultiPid: integer({ mode: 'boolean' }).notNull(),
});
