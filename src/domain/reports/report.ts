import type Big from 'big.js';
import type { ExpenseCategory } from '../expenses/expense';
import type { DateRange } from '../date-range';
import { sumByCurrency, type Money } from '../money';
import type { RegionSettings } from '../settings';
import { UNITS, type Units } from '../units';
import type { Vehicle } from '../vehicles/vehicle';
import { calculateVehicleEmissions, sumEmissions, type Emissions, type VehicleEmissions } from './emissions';
import { sumRowMoney, sumTenths } from './fixed-point';
import { applyRatePeriod, type MileageClaim, type RateBand, type ReportRatePeriod } from './mileage';
import { includesRow, includesVehicle, type ReportFilter } from './report-filter';
import type { ReportExpense, ReportTrip } from './report-rows';
import { splitTolls, type TollSplit } from './tolls';
import { summarizeVehicleUsage, type VehicleUsage } from './vehicle-usage';

interface ReportInput {
  filter: ReportFilter;
  region: RegionSettings;
  vehicles: readonly Vehicle[];
  /** The confirmed trips and the expenses in the filter's dates, of every vehicle and purpose, oldest first. */
  trips: readonly ReportTrip[];
  expenses: readonly ReportExpense[];
  ratePeriods: readonly ReportRatePeriod[];
  incompleteTripCount: number;
}

/** The one value behind the preview, the CSV files and the PDF. Every total is a sum of rounded rows. */
export interface Report {
  filter: ReportFilter;
  region: RegionSettings;
  units: Units;
  vehicles: Vehicle[];
  trips: ReportTrip[];
  expenses: ReportExpense[];

  distance: Big;
  businessDistance: Big;
  businessTripCount: number;
  /** Business trips that are unreviewed, or lack a destination or a reason. */
  incompleteTripCount: number;
  vehicleUsage: VehicleUsage[];

  rateBands: RateBand[];
  mileageTotals: Money[];
  claimsByTripId: Map<string, MileageClaim>;
  /** The business distance that no rate covers, with the dates of its first and last trip. */
  uncovered: (DateRange & { distance: Big }) | null;

  expenseTotals: Record<ExpenseCategory, Money[]>;
  businessExpenseTotals: Record<ExpenseCategory, Money[]>;
  tolls: TollSplit;

  fuelCostTotals: Money[];
  unpricedTripCount: number;
  emissions: Emissions;
  vehicleEmissions: VehicleEmissions[];
  /** Fuel expenses that add nothing to `emissions.bought`. */
  missingVolumeCount: number;
}

function sumByCategory(expenses: readonly ReportExpense[]): Record<ExpenseCategory, Money[]> {
  const sumCategory = (category: ExpenseCategory) =>
    sumRowMoney(expenses.filter((expense) => expense.category === category).map((expense) => expense.amount));
  return {
    fuel: sumCategory('fuel'),
    toll: sumCategory('toll'),
    parking: sumCategory('parking'),
    other: sumCategory('other'),
  };
}

function sumDistance(trips: readonly ReportTrip[], units: Units): Big {
  return sumTenths(trips.map((trip) => trip.distanceTenths[units.distance]));
}

function summarizeUncoveredTrips(trips: readonly ReportTrip[], units: Units): Report['uncovered'] {
  const [firstTrip, lastTrip] = [trips[0], trips.at(-1)];
  if (!firstTrip || !lastTrip) return null;
  return { startDate: firstTrip.date, endDate: lastTrip.date, distance: sumDistance(trips, units) };
}

export function buildReport(input: ReportInput): Report {
  const { filter, region, incompleteTripCount } = input;
  const units = UNITS[region.units];
  const vehicles = input.vehicles.filter((vehicle) => includesVehicle(filter, vehicle.id));
  const trips = input.trips.filter((trip) => includesRow(filter, trip));
  const expenses = input.expenses.filter((expense) => includesRow(filter, expense));
  const businessTrips = trips.filter((trip) => trip.purpose === 'business');

  const pricedPeriods = input.ratePeriods.map((period) => applyRatePeriod(period, input.trips, filter));
  const rateBands = pricedPeriods.flatMap((period) => period.bands);
  const claims = pricedPeriods.flatMap((period) => period.claims);
  const claimsByTripId = new Map(claims.map((claim) => [claim.tripId, claim]));
  const uncoveredTrips = businessTrips.filter((trip) => !claimsByTripId.has(trip.id));
  const vehicleEmissions = calculateVehicleEmissions(vehicles, trips, expenses);

  return {
    filter,
    region,
    units,
    vehicles,
    trips,
    expenses,

    distance: sumDistance(trips, units),
    businessDistance: sumDistance(businessTrips, units),
    businessTripCount: businessTrips.length,
    incompleteTripCount,
    vehicleUsage: summarizeVehicleUsage(vehicles, input.trips, input.expenses, units.distance),

    rateBands,
    mileageTotals: sumByCurrency(rateBands.map(({ amount, rate }) => ({ amount, currency: rate.currency }))),
    claimsByTripId,
    uncovered: summarizeUncoveredTrips(uncoveredTrips, units),

    expenseTotals: sumByCategory(expenses),
    businessExpenseTotals: sumByCategory(expenses.filter((expense) => expense.purpose === 'business')),
    tolls: splitTolls(trips, expenses),

    fuelCostTotals: sumRowMoney(trips.map((trip) => trip.cost)),
    unpricedTripCount: trips.filter((trip) => trip.cost === null).length,
    emissions: sumEmissions(vehicleEmissions),
    vehicleEmissions,
    missingVolumeCount: expenses.filter(({ category, volumeL }) => category === 'fuel' && volumeL === null)
      .length,
  };
}

export function isEmptyReport({ trips, expenses }: Report): boolean {
  return trips.length === 0 && expenses.length === 0;
}
