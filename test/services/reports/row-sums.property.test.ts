import Big from 'big.js';
import * as fc from 'fast-check';
import { addCalendarDays } from '../../../src/domain/calendar-date';
import { EXPENSE_CATEGORIES } from '../../../src/domain/expenses/expense';
import { sumByCurrency, sumDecimals } from '../../../src/domain/money';
import { formatExpensesCsv, formatTripsCsv } from '../../../src/domain/reports/csv';
import { convertFromKm, convertFromLitres, DISTANCE_UNITS, UNIT_SYSTEMS } from '../../../src/domain/units';
import { METRIC_REGION, VEHICLE_ID } from '../../support/builders';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildRate,
  CAR_AND_VAN,
  listAmounts,
  loadReport,
  parseCsv,
  sumColumn,
  VAN_ID,
} from '../../support/reports';

const RUN_OPTIONS = { seed: 20260101, numRuns: 10 };

function createArbitraryDecimal(maximum, decimalPlaces) {
  return fc
    .noBias(fc.integer({ min: 1, max: maximum * 10 ** decimalPlaces }))
    .map((digits) => new Big(`${digits}e-${decimalPlaces}`));
}

const rowFields = {
  date: fc.nat(364).map((dayIndex) => addCalendarDays('2026-01-01', dayIndex)),
  vehicleId: fc.constantFrom(VEHICLE_ID, VAN_ID),
};

const arbitraryTrip = fc.record({
  ...rowFields,
  distanceKm: createArbitraryDecimal(300, 6),
  fuelL: createArbitraryDecimal(30, 6),
  fuelGrade: fc.constantFrom('regular', 'diesel'),
});

const arbitraryExpense = fc.record({
  ...rowFields,
  category: fc.constantFrom(...EXPENSE_CATEGORIES),
  amount: createArbitraryDecimal(100, 2),
  currency: fc.constantFrom('EUR', 'CHF'),
  volumeL: createArbitraryDecimal(50, 6),
  tripIndex: fc.nat(12),
});

const arbitraryRate = fc.record({
  amountPerUnit: createArbitraryDecimal(1, 4),
  unit: fc.constantFrom(...DISTANCE_UNITS),
  tier: fc.option(
    fc.record({
      threshold: fc.integer({ min: 1, max: 1000 }),
      amountPerUnit: createArbitraryDecimal(1, 4),
      scope: fc.constantFrom('all-vehicles', 'per-vehicle'),
    }),
  ),
});

const arbitraryData = fc
  .tuple(
    fc.array(arbitraryTrip, { minLength: 5 }),
    fc.array(arbitraryExpense, { minLength: 5 }),
    arbitraryRate,
  )
  .map(([tripFields, expenseFields, rateFields]) => {
    const trips = tripFields.map((fields, index) => buildBusinessTrip({ ...fields, id: `trip-${index}` }));
    const expenses = expenseFields.map(({ tripIndex, volumeL, ...fields }, index) =>
      buildBusinessExpense({
        ...fields,
        id: `expense-${index}`,
        tripId: trips[tripIndex]?.id ?? null,
        volumeL: fields.category === 'fuel' ? volumeL : null,
      }),
    );
    return {
      vehicles: CAR_AND_VAN,
      prices: { regular: '1.759' },
      trips,
      expenses,
      rates: [buildRate(rateFields)],
    };
  });

function readMoney(rows, amountHeading, currencyHeading) {
  return rows
    .filter((row) => row[amountHeading] !== '')
    .map((row) => ({ amount: new Big(row[amountHeading]), currency: row[currencyHeading] }));
}

function expectMoneySum(values, expectedTotals) {
  expect(listAmounts(sumByCurrency(values)).sort()).toEqual(listAmounts(expectedTotals).sort());
}

describe.each(UNIT_SYSTEMS)('in %s units', (units) => {
  function assertProperty(checkReport) {
    const region = { ...METRIC_REGION, units };
    return fc.assert(
      fc.asyncProperty(arbitraryData, async (data) =>
        checkReport(await loadReport({ ...data, region }), data),
      ),
      RUN_OPTIONS,
    );
  }

  test('the trip rows sum to the totals', () =>
    assertProperty((report) => {
      const rows = parseCsv(formatTripsCsv(report));

      expect(sumColumn(rows, 'Distance')).toEqual(report.businessDistance);
      expect(sumColumn(rows, 'Fuel used')).toEqual(report.emissions.burned.volume);
      expect(sumColumn(rows, 'CO2 (kg)')).toEqual(report.emissions.burned.co2Kg);
      expectMoneySum(readMoney(rows, 'Fuel cost', 'Fuel currency'), report.fuelCostTotals);
      expectMoneySum(readMoney(rows, 'Mileage amount', 'Mileage currency'), report.mileageTotals);
      expectMoneySum(
        [...readMoney(rows, 'Tolls', 'Toll currency'), ...report.tolls.unassignedTotals],
        report.expenseTotals.toll,
      );
    }));

  test('the expense rows sum to the totals', () =>
    assertProperty((report) => {
      const rows = parseCsv(formatExpensesCsv(report));

      expect(sumColumn(rows, 'Volume')).toEqual(report.emissions.bought.volume);
      expect(sumColumn(rows, 'CO2 (kg)')).toEqual(report.emissions.bought.co2Kg);
      for (const category of EXPENSE_CATEGORIES) {
        const categoryRows = rows.filter((row) => row.Category === category);
        expectMoneySum(readMoney(categoryRows, 'Amount', 'Currency'), report.expenseTotals[category]);
      }
    }));

  test('integer rounding agrees with big.js', () =>
    assertProperty((report, { trips }) => {
      const distances = trips.map((trip) => convertFromKm(trip.distanceKm, report.units.distance).round(1));
      const volumes = trips.map((trip) => convertFromLitres(trip.fuelL, report.units.volume).round(2));

      expect(report.distance).toEqual(sumDecimals(distances));
      expect(report.emissions.burned.volume).toEqual(sumDecimals(volumes));
      expect(report.rateBands).not.toHaveLength(0);
      for (const band of report.rateBands)
        expect(band.amount).toEqual(band.distance.times(band.amountPerUnit).round(2));
    }));
});
