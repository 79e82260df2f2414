import { randomUUID } from 'node:crypto';
import Big from 'big.js';
import type { trips } from '../../src/database/schema/trips';
import type { Expense } from '../../src/domain/expenses/expense';
import { calculateCo2Kg, calculateRatedFuelL } from '../../src/domain/fuel/consumption';
import { getFuelType } from '../../src/domain/fuel/grades';
import type { RegionSettings } from '../../src/domain/settings';
import { ENGINE_DEFAULTS, type Vehicle } from '../../src/domain/vehicles/vehicle';

export const METRIC_REGION: RegionSettings = { country: 'IE', currency: 'EUR', units: 'metric' };
export const US_REGION: RegionSettings = { country: 'US', currency: 'USD', units: 'us' };
export const UK_REGION: RegionSettings = { country: 'GB', currency: 'GBP', units: 'uk' };

export const VEHICLE_ID = 'vehicle-1';

/** A petrol car rated 8 L/100 km with a 50 L tank. */
export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    nickname: 'Test car',
    year: 2020,
    make: 'Toyota',
    model: 'Camry',
    trim: null,
    isCustom: true,
    fuelGrade: 'regular',
    ratedLPer100: new Big(8),
    tankL: new Big(50),
    displacementL: null,
    defaultPurpose: 'personal',
    adapterId: null,
    adapterName: null,
    ...ENGINE_DEFAULTS[getFuelType(overrides.fuelGrade ?? 'regular')],
    isArchived: false,
    createdAt: 0,
    ...overrides,
  };
}

/** Ids are `vehicle-1`…, oldest first. */
export function buildFleet(vehicleCount: number): Vehicle[] {
  return Array.from({ length: vehicleCount }, (_, index) =>
    buildVehicle({ id: `vehicle-${index + 1}`, nickname: `Van ${index + 1}`, createdAt: index }),
  );
}

export type TripRow = typeof trips.$inferInsert;

/** A reviewed 100 km GPS trip from 08:00 to 09:00 UTC, whose fuel follows from its distance and rating. */
export function buildTrip(overrides: Partial<TripRow> = {}): TripRow {
  const {
    date = '2026-03-17',
    distanceKm = new Big(100),
    ratedLPer100 = new Big(8),
    fuelGrade = 'regular',
  } = overrides;
  const startAt = overrides.startAt ?? Date.parse(`${date}T08:00:00Z`);
  const baselineFuelL = calculateRatedFuelL(distanceKm, ratedLPer100);
  const fuelL = overrides.fuelL ?? baselineFuelL;
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    startAt,
    endAt: startAt + 3_600_000,
    date,
    source: 'gps',
    reviewState: 'reviewed',
    purpose: 'personal',
    distanceKm,
    fuelL,
    fuelMethod: 'rated',
    fuelSignalKm: overrides.fuelL ? distanceKm : new Big(0),
    uncorrectedAirflowFuelL: new Big(0),
    airflowFuelL: new Big(0),
    fuelGrade,
    ratedLPer100,
    baselineFuelL,
    co2Kg: calculateCo2Kg(fuelL, getFuelType(fuelGrade)),
    engineOnSeconds: 0,
    greenBandSeconds: 0,
    ...overrides,
  };
}

/** `buildTrip()` with a measured 6 L, which is 2 L under its rating. */
export function buildSavingTrip(overrides: Partial<TripRow> = {}): TripRow {
  return buildTrip({ fuelL: new Big(6), fuelMethod: 'measured', ...overrides });
}

/** A fuel expense of 60 EUR with no volume. */
export function buildExpense(overrides: Partial<Expense> = {}): Expense {
  return {
    id: randomUUID(),
    tripId: null,
    vehicleId: VEHICLE_ID,
    purpose: 'personal',
    date: '2026-03-17',
    category: 'fuel',
    amount: new Big(60),
    currency: 'EUR',
    station: null,
    photoPath: null,
    source: 'manual',
    createdAt: 0,
    volumeL: null,
    pricePerLitre: null,
    grade: null,
    odometerKm: null,
    isFullTank: false,
    hasMissedFill: false,
    ...overrides,
  };
}
