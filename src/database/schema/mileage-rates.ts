import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TIER_SCOPES } from '../../domain/mileage-rates/mileage-rate';
import { DISTANCE_UNITS } from '../../domain/units';
import { decimal } from '../decimal';

/** Holds only rates that the user typed or confirmed. */
export const mileageRates = sqliteTable('mileage_rates', {
  startDate: text().primaryKey(),
  taxYearStart: text().notNull(),
  amountPerUnit: decimal().notNull(),
  unit: text({ enum: DISTANCE_UNITS }).notNull(),
  currency: text().notNull(),

  // All three are null for a rate with no tier.
  tierThreshold: integer(),
  tierAmountPerUnit: decimal(),
  tierScope: text({ enum: TIER_SCOPES }),
});
