/** The columns are a public format, described in docs/reports.md. Add new ones at the end. */
import { unparse } from 'papaparse';
import { getFuelType } from '../fuel/grades';
import { formatRateAmount } from '../mileage-rates/mileage-rate';
import { calculateExpenseCo2KgHundredths } from './emissions';
import { formatFixedPoint } from './fixed-point';
import type { MileageClaim } from './mileage';
import type { Report } from './report';
import type { ReportExpense, ReportTrip } from './report-rows';

/** The function that gives a row's cell, by column heading. */
type Columns<Row> = Record<string, (row: Row) => string | null | undefined>;

const VOLUME_UNIT_NAMES = { L: 'L', gal: 'US gal' };

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Where the list separator is a semicolon, Excel also starts a cell after a semicolon or a line break. */
const FORMULA_START = /(^|[;\t\r\n])(?=[ "]*[=+\-@])/g;

function escapeFormulas(text: string | null): string | undefined {
  return text?.replace(FORMULA_START, "$1'");
}

function formatCsv<Row>(rows: readonly Row[], columns: Columns<Row>): string {
  const cellGetters = Object.values(columns);
  const records = rows.map((row) => cellGetters.map((getCell) => getCell(row)));
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...records]);
}

export function formatTripsCsv({ trips, units, claimsByTripId, tolls }: Report): string {
  const createClaimColumn = (getCell: (claim: MileageClaim) => string | null) => (trip: ReportTrip) => {
    const claim = claimsByTripId.get(trip.id);
    return claim && getCell(claim);
  };

  return formatCsv(trips, {
    Date: (trip) => trip.date,
    Vehicle: (trip) => escapeFormulas(trip.vehicleName),
    Purpose: (trip) => trip.purpose,
    From: (trip) => escapeFormulas(trip.startLabel),
    To: (trip) => escapeFormulas(trip.endLabel),
    Reason: (trip) => escapeFormulas(trip.reason),
    Distance: (trip) => formatFixedPoint(trip.distanceTenths[units.distance], 1),
    'Start odometer': (trip) => formatFixedPoint(trip.startOdometerTenths, 1),
    'End odometer': (trip) => formatFixedPoint(trip.endOdometerTenths, 1),
    'Distance unit': () => units.distance,
    'Mileage amount': createClaimColumn((claim) => formatFixedPoint(claim.amountHundredths, 2)),
    'Mileage currency': createClaimColumn(({ rate }) => rate.currency),
    'Rate unit': createClaimColumn(({ rate }) => rate.unit),
    'Distance at rate': createClaimColumn((claim) => formatFixedPoint(claim.belowThresholdTenths, 1)),
    Rate: createClaimColumn(({ rate }) => formatRateAmount(rate.amountPerUnit)),
    'Distance at second rate': createClaimColumn(
      (claim) => claim.rate.tier && formatFixedPoint(claim.aboveThresholdTenths, 1),
    ),
    'Second rate': createClaimColumn(({ rate }) => rate.tier && formatRateAmount(rate.tier.amountPerUnit)),
    Tolls: (trip) => formatFixedPoint(tolls.byTripId.get(trip.id)?.hundredths, 2),
    'Toll currency': (trip) => tolls.byTripId.get(trip.id)?.currency,
    'Fuel cost': (trip) => formatFixedPoint(trip.cost?.hundredths, 2),
    'Fuel currency': (trip) => trip.cost?.currency,
    'Fuel used': (trip) => formatFixedPoint(trip.fuelHundredths, 2),
    'Fuel unit': () => VOLUME_UNIT_NAMES[units.volume],
    'Fuel type': (trip) => getFuelType(trip.fuelGrade),
    'Fuel method': (trip) => trip.fuelMethod,
    'CO2 (kg)': (trip) => formatFixedPoint(trip.co2KgHundredths, 2),
    Source: (trip) => trip.source,
    Notes: (trip) => escapeFormulas(trip.notes),
    'Trip ID': (trip) => escapeFormulas(trip.id),
  });
}

export function formatExpensesCsv({ expenses, units }: Report): string {
  return formatCsv<ReportExpense>(expenses, {
    Date: (expense) => expense.date,
    Vehicle: (expense) => escapeFormulas(expense.vehicleName),
    Purpose: (expense) => expense.purpose,
    Category: (expense) => expense.category,
    'Paid to': (expense) => escapeFormulas(expense.station),
    Amount: (expense) => formatFixedPoint(expense.amount.hundredths, 2),
    Currency: (expense) => expense.amount.currency,
    Volume: (expense) => formatFixedPoint(expense.volumeHundredths, 2),
    'Unit price': (expense) => formatFixedPoint(expense.unitPriceThousandths, 3),
    'Volume unit': (expense) => (expense.category === 'fuel' ? VOLUME_UNIT_NAMES[units.volume] : null),
    'Fuel type': (expense) => (expense.category === 'fuel' ? getFuelType(expense.fuelGrade) : null),
    'CO2 (kg)': (expense) => formatFixedPoint(calculateExpenseCo2KgHundredths(expense), 2),
    Odometer: (expense) => formatFixedPoint(expense.odometerTenths, 1),
    'Distance unit': (expense) => (expense.odometerTenths === null ? null : units.distance),
    Source: (expense) => expense.source,
    'Receipt photo': (expense) => (expense.photoPath === null ? 'no' : 'yes'),
    'Trip ID': (expense) => escapeFormulas(expense.tripId),
    'Expense ID': (expense) => escapeFormulas(expense.id),
  });
}
