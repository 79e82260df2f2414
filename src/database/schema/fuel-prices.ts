import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { FUEL_PRICE_SOURCES } from '../../domain/fuel/fuel-price';
import { FUEL_GRADES } from '../../domain/fuel/grades';
import { decimal } from '../decimal';
import { expenses } from './expenses';

export const fuelPrices = sqliteTable(
  'fuel_prices',
  {
    id: integer().primaryKey(),
    grade: text({ enum: FUEL_GRADES }).notNull(),
    pricePerLitre: decimal().notNull(),
    currency: text().notNull(),
    effectiveAt: integer().notNull(),
    date: text().notNull(),
    source: text({ enum: FUEL_PRICE_SOURCES }).notNull(),
    // Deleting a vehicle keeps the prices that its expenses set, because other vehicles' trips use them.
    expenseId: text().references(() => expenses.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('fuel_prices_by_grade').on(table.grade, table.effectiveAt),
    index('fuel_prices_by_expense').on(table.expenseId),
  ],
);
