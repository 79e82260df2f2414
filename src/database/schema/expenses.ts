import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { EXPENSE_CATEGORIES, EXPENSE_SOURCES } from '../../domain/expenses/expense';
import { FUEL_GRADES } from '../../domain/fuel/grades';
import { PURPOSES } from '../../domain/trips/trip';
import { decimal } from '../decimal';
import { trips } from './trips';
import { vehicles } from './vehicles';

export const expenses = sqliteTable(
  'expenses',
  {
    id: text().primaryKey(),
    tripId: text().references(() => trips.id, { onDelete: 'set null' }),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    purpose: text({ enum: PURPOSES }).notNull(),
    date: text().notNull(),
    category: text({ enum: EXPENSE_CATEGORIES }).notNull(),
    amount: decimal().notNull(),
    currency: text().notNull(),
    station: text(),
    photoPath: text(),
    source: text({ enum: EXPENSE_SOURCES }).notNull(),
    createdAt: integer().notNull(),

    volumeL: decimal(),
    pricePerLitre: decimal(),
    grade: text({ enum: FUEL_GRADES }),
    odometerKm: decimal(),
    isFullTank: integer({ mode: 'boolean' }).notNull().default(false),
    hasMissedFill: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    index('expenses_by_date').on(table.date, table.createdAt, table.id),
    index('expenses_by_vehicle').on(table.vehicleId, table.category, table.date, table.createdAt),
    index('expenses_by_trip').on(table.tripId),
    index('expenses_by_photo').on(table.photoPath),
  ],
);
