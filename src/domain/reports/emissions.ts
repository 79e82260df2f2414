import Big from 'big.js';
import { calculateCo2Kg } from '../fuel/consumption';
import { getFuelType, type FuelType } from '../fuel/grades';
import { groupRows } from '../group-rows';
import { sumDecimals } from '../money';
import { convertToLitres, type VolumeUnit } from '../units';
import type { Vehicle } from '../vehicles/vehicle';
import { sumHundredths } from './fixed-point';
import type { ReportExpense, ReportTrip } from './report-rows';

/** Two measures of the same Scope 1 emissions, which are never added. Volumes are in the user's unit. */
export interface Emissions {
  burned: { volume: Big; co2Kg: Big };
  bought: { volume: Big; co2Kg: Big };
}

export interface VehicleEmissions extends Emissions {
  vehicle: Vehicle;
  fuelType: FuelType;
}

const FUEL_TYPES: FuelType[] = ['petrol', 'diesel'];

/** In kg per `unit`. */
export function getCo2Factor(fuelType: FuelType, unit: VolumeUnit): Big {
  return calculateCo2Kg(convertToLitres(new Big(1), unit), fuelType);
}

/** Null for an expense with no volume. */
export function calculateExpenseCo2KgHundredths({ volumeL, fuelGrade }: ReportExpense): number | null {
  if (volumeL === null) return null;
  return calculateCo2Kg(new Big(volumeL), getFuelType(fuelGrade)).times(100).round().toNumber();
}

function createGroupKey(vehicleId: string, fuelType: FuelType): string {
  return `${vehicleId} ${fuelType}`;
}

function groupByVehicleAndFuel<Row extends ReportTrip | ReportExpense>(rows: readonly Row[]) {
  return groupRows(rows, (row) => createGroupKey(row.vehicleId, getFuelType(row.fuelGrade)));
}

/** One entry for each vehicle and fuel type with a trip or a fill-up, so that each entry has one factor. */
export function calculateVehicleEmissions(
  vehicles: readonly Vehicle[],
  trips: readonly ReportTrip[],
  expenses: readonly ReportExpense[],
): VehicleEmissions[] {
  const tripGroups = groupByVehicleAndFuel(trips);
  const fillUpGroups = groupByVehicleAndFuel(expenses.filter((expense) => expense.volumeL !== null));

  return vehicles.flatMap((vehicle) =>
    FUEL_TYPES.flatMap((fuelType) => {
      const vehicleTrips = tripGroups.get(createGroupKey(vehicle.id, fuelType)) ?? [];
      const fillUps = fillUpGroups.get(createGroupKey(vehicle.id, fuelType)) ?? [];
      if (vehicleTrips.length === 0 && fillUps.length === 0) return [];
      const burned = {
        volume: sumHundredths(vehicleTrips.map((trip) => trip.fuelHundredths)),
        co2Kg: sumHundredths(vehicleTrips.map((trip) => trip.co2KgHundredths)),
      };
      const bought = {
        volume: sumHundredths(fillUps.map((fillUp) => fillUp.volumeHundredths)),
        co2Kg: sumHundredths(fillUps.map(calculateExpenseCo2KgHundredths)),
      };
      return [{ vehicle, fuelType, burned, bought }];
    }),
  );
}

export function sumEmissions(entries: readonly Emissions[]): Emissions {
  const sumMeasure = (measure: keyof Emissions) => ({
    volume: sumDecimals(entries.map((entry) => entry[measure].volume)),
    co2Kg: sumDecimals(entries.map((entry) => entry[measure].co2Kg)),
  });
  return { burned: sumMeasure('burned'), bought: sumMeasure('bought') };
}
