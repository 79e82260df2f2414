import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { FUEL_GRADES } from '../../domain/fuel/grades';
import { PURPOSES } from '../../domain/trips/trip';
import { decimal } from '../decimal';

export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  nickname: text().notNull(),
  year: integer().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  trim: text(),
  isCustom: integer({ mode: 'boolean' }).notNull(),
  fuelGrade: text({ enum: FUEL_GRADES }).notNull(),
  ratedLPer100: decimal().notNull(),
  tankL: decimal().notNull(),
  displacementL: decimal(),
  defaultPurpose: text({ enum: PURPOSES }).notNull(),
  adapterId: text().unique('vehicles_by_adapter'),
  adapterName: text(),
  greenMinRpm: integer().notNull(),
  greenMaxRpm: integer().notNull(),
  fuelCorrectionFactor: decimal().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
});
