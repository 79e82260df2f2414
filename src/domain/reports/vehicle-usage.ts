import type Big from 'big.js';
import type { CalendarDate } from '../calendar-date';
import { groupRows } from '../group-rows';
import type { Purpose } from '../trips/trip';
import type { DistanceUnit } from '../units';
import type { Vehicle } from '../vehicles/vehicle';
import { sumTenths } from './fixed-point';
import type { ReportExpense, ReportTrip } from './report-rows';

export interface OdometerReading {
  date: CalendarDate;
  tenths: number;
}

/** The IRS asks for a vehicle's distance of every purpose, and the CRA for its odometer at both ends. */
export interface VehicleUsage {
  vehicle: Vehicle;
  distances: Record<Purpose, Big>;
  firstOdometer: OdometerReading | null;
  lastOdometer: OdometerReading | null;
}

function compareReadings(first: OdometerReading, second: OdometerReading): number {
  if (first.date === second.date) return first.tenths - second.tenths;
  return first.date < second.date ? -1 : 1;
}

/** Selects by date, so that a mistyped mid-period reading is never printed as the start or the end. */
function findOdometerRange(trips: readonly ReportTrip[], expenses: readonly ReportExpense[]) {
  const readings = [
    ...trips.map(({ date, startOdometerTenths }) => ({ date, tenths: startOdometerTenths })),
    ...trips.map(({ date, endOdometerTenths }) => ({ date, tenths: endOdometerTenths })),
    ...expenses.map(({ date, odometerTenths }) => ({ date, tenths: odometerTenths })),
  ]
    .filter((reading): reading is OdometerReading => reading.tenths !== null)
    .sort(compareReadings);
  return { firstOdometer: readings[0] ?? null, lastOdometer: readings.at(-1) ?? null };
}

/** One entry for each of `vehicles` with a trip. `trips` and `expenses` must include both purposes. */
export function summarizeVehicleUsage(
  vehicles: readonly Vehicle[],
  trips: readonly ReportTrip[],
  expenses: readonly ReportExpense[],
  unit: DistanceUnit,
): VehicleUsage[] {
  const tripsByVehicle = groupRows(trips, (trip) => trip.vehicleId);
  const expensesByVehicle = groupRows(expenses, (expense) => expense.vehicleId);

  return vehicles.flatMap((vehicle) => {
    const vehicleTrips = tripsByVehicle.get(vehicle.id);
    if (!vehicleTrips) return [];
    const sumDistance = (purpose: Purpose) =>
      sumTenths(
        vehicleTrips.filter((trip) => trip.purpose === purpose).map((trip) => trip.distanceTenths[unit]),
      );
    const distances = { business: sumDistance('business'), personal: sumDistance('personal') };
    return [
      { vehicle, distances, ...findOdometerRange(vehicleTrips, expensesByVehicle.get(vehicle.id) ?? []) },
    ];
  });
}
