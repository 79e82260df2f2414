import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { FUEL_GRADES } from '../../domain/fuel/grades';
import { FUEL_METHODS, PURPOSES, REVIEW_STATES, TRIP_SOURCES } from '../../domain/trips/trip';
import { decimal, multiplyDecimalColumns } from '../decimal';
import { vehicles } from './vehicles';

// These conditions hold literals, because SQLite uses a partial index only for a query that repeats its condition.

/** Every total and report applies this condition. */
export const isConfirmedTrip = sql`trips.review_state <> 'unconfirmed'`;

export const isTripToReview = sql`trips.review_state <> 'reviewed'`;

/** A confirmed business trip that is unreviewed, or lacks the destination or reason that a tax log needs. */
export const isIncompleteBusinessTrip = sql`(trips.purpose = 'business' and ${isConfirmedTrip} and (${isTripToReview} or trips.end_label is null or trips.reason is null))`;

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    vehicleId: text()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    startAt: integer().notNull(),
    endAt: integer().notNull(),
    date: text().notNull(),
    source: text({ enum: TRIP_SOURCES }).notNull(),
    reviewState: text({ enum: REVIEW_STATES }).notNull(),
    purpose: text({ enum: PURPOSES }).notNull(),
    reason: text(),
    notes: text(),

    distanceKm: decimal().notNull(),
    startOdometerKm: decimal(),
    endOdometerKm: decimal(),
    startLat: real(),
    startLng: real(),
    endLat: real(),
    endLng: real(),
    startLabel: text(),
    endLabel: text(),

    fuelL: decimal().notNull(),
    fuelMethod: text({ enum: FUEL_METHODS }).notNull(),
    fuelSignalKm: decimal()
      .notNull()
      .default(sql`0`),
    uncorrectedAirflowFuelL: decimal().notNull(),
    airflowFuelL: decimal().notNull(),
    fuelGrade: text({ enum: FUEL_GRADES }).notNull(),
    ratedLPer100: decimal().notNull(),
    baselineFuelL: decimal().notNull(),
    co2Kg: decimal().notNull(),
    engineOnSeconds: integer().notNull(),
    greenBandSeconds: integer().notNull(),

    plannedTollPrice: decimal(),
    plannedTollCurrency: text(),

    pricePerLitre: decimal(),
    currency: text(),
    // Generated, so that repricing any number of trips is one UPDATE of the price.
    cost: decimal().generatedAlwaysAs(multiplyDecimalColumns('fuel_l', 'price_per_litre'), {
      mode: 'stored',
    }),
    baselineCost: decimal().generatedAlwaysAs(multiplyDecimalColumns('baseline_fuel_l', 'price_per_litre'), {
      mode: 'stored',
    }),
  },
  (table) => [
    index('trips_by_date').on(table.date, table.startAt, table.id),
    index('trips_by_vehicle').on(table.vehicleId, table.date),
    index('trips_by_grade').on(table.fuelGrade, table.startAt),
    index('trips_by_purpose').on(table.purpose, table.date, table.startAt, table.id),
    index('trips_to_review').on(table.date, table.startAt, table.id).where(isTripToReview),
    index('trips_incomplete')
      .on(table.purpose, table.date, table.startAt, table.id)
      .where(isIncompleteBusinessTrip),
    // Holds every column that the all-time sums of a vehicle read, so that they visit no table row.
    index('trips_sums').on(
      table.vehicleId,
      table.currency,
      table.reviewState,
      table.fuelMethod,
      table.distanceKm,
      table.fuelL,
      table.co2Kg,
      table.cost,
      table.baselineCost,
    ),
    index('trips_by_start').on(table.startLat, table.startLng),
    index('trips_by_end').on(table.endLat, table.endLng),
  ],
);
