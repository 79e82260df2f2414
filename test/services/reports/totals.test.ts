import Big from 'big.js';
import { buildVehicle, US_REGION } from '../../support/builders';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  CAR_AND_VAN,
  listAmounts,
  loadReport,
  VAN_ID,
} from '../../support/reports';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };

function buildToll(amount, overrides = {}) {
  return buildBusinessExpense({ category: 'toll', amount: new Big(amount), ...overrides });
}

describe('the filter', () => {
  test('includes both end dates and no others', async () => {
    const dates = ['2026-04-01', '2026-03-31', '2026-03-01', '2026-02-28'];

    const report = await loadReport(
      {
        trips: dates.map((date) => buildBusinessTrip({ date })),
        expenses: dates.map((date) => buildBusinessExpense({ date })),
      },
      MARCH,
    );

    expect(report.trips.map((trip) => trip.date)).toEqual(['2026-03-01', '2026-03-31']);
    expect(report.expenses.map((expense) => expense.date)).toEqual(['2026-03-01', '2026-03-31']);
  });

  test.each([
    ['vehicle', { vehicleId: VAN_ID }, { vehicleIds: [VAN_ID] }],
    ['purpose', { purpose: 'personal' }, { purpose: 'personal' }],
  ])('selects trips and expenses by %s', async (_, overrides, filter) => {
    const trips = [buildBusinessTrip(), buildBusinessTrip({ id: 'selected-trip', ...overrides })];
    const expenses = [buildBusinessExpense(), buildBusinessExpense({ id: 'selected-expense', ...overrides })];

    const report = await loadReport({ vehicles: CAR_AND_VAN, trips, expenses }, filter);

    expect([...report.trips, ...report.expenses].map((row) => row.id)).toEqual([
      'selected-trip',
      'selected-expense',
    ]);
  });

  test('includes an archived vehicle', async () => {
    const report = await loadReport({
      vehicles: [buildVehicle({ isArchived: true })],
      trips: [buildBusinessTrip()],
    });

    expect(report.businessDistance.toString()).toBe('100');
  });

  test('leaves an unconfirmed trip out of everything', async () => {
    const report = await loadReport({ trips: [buildBusinessTrip({ reviewState: 'unconfirmed' })] });

    expect(report).toEqual(await loadReport({}));
  });
});

test('counts the business trips that are unreviewed or lack a destination or a reason', async () => {
  const trips = [
    buildBusinessTrip({ reviewState: 'unreviewed' }),
    buildBusinessTrip({ endLabel: null }),
    buildBusinessTrip({ reason: null }),
    buildBusinessTrip(),
    buildBusinessTrip({ reason: null, purpose: 'personal' }),
    buildBusinessTrip({ reason: null, date: '2026-04-01' }),
    buildBusinessTrip({ reason: null, vehicleId: VAN_ID }),
  ];

  const report = await loadReport(
    { vehicles: CAR_AND_VAN, trips },
    { ...MARCH, vehicleIds: ['vehicle-1'], purpose: null },
  );

  expect(report.incompleteTripCount).toBe(3);
});

test('counts no incomplete business trip in a personal report', async () => {
  const report = await loadReport({ trips: [buildBusinessTrip({ reason: null })] }, { purpose: 'personal' });

  expect(report.incompleteTripCount).toBe(0);
});

test.each([
  ['10.049999', '10'],
  ['10.05', '10.1'],
])('rounds a distance of %s km half up to %s', async (distanceKm, expectedDistance) => {
  const report = await loadReport({ trips: [buildBusinessTrip({ distanceKm: new Big(distanceKm) })] });

  expect(report.distance.toString()).toBe(expectedDistance);
});

test('totals the trips that have a fuel price and counts the others', async () => {
  const trips = [buildBusinessTrip(), buildBusinessTrip({ fuelGrade: 'diesel' })];

  const report = await loadReport({ prices: { regular: '1.5' }, trips });

  expect(listAmounts(report.fuelCostTotals)).toEqual(['12.00 EUR']);
  expect(report.unpricedTripCount).toBe(1);
});

describe('expenses', () => {
  test('have one total per category and currency', async () => {
    const expenses = [
      buildToll(4),
      buildToll(2),
      buildToll(40, { currency: 'CHF', createdAt: 1 }),
      buildToll(3, { category: 'parking' }),
    ];

    const { expenseTotals } = await loadReport({ expenses });

    expect(listAmounts(expenseTotals.toll)).toEqual(['6.00 EUR', '40.00 CHF']);
    expect(listAmounts(expenseTotals.parking)).toEqual(['3.00 EUR']);
  });

  test('have their business part in a report of both purposes', async () => {
    const report = await loadReport(
      { expenses: [buildToll(4), buildToll(2, { purpose: 'personal' })] },
      { purpose: null },
    );

    expect(listAmounts(report.businessExpenseTotals.toll)).toEqual(['4.00 EUR']);
  });

  test.each([
    ['no trip', {}, '3.00 EUR'],
    ['a trip outside the report', { tripId: 'february-trip' }, '3.00 EUR'],
    ['a second currency', { tripId: 'march-trip', currency: 'CHF' }, '3.00 CHF'],
  ])('keep a toll with %s off the trip rows', async (_, overrides, expectedAmount) => {
    const trips = [
      buildBusinessTrip({ id: 'march-trip' }),
      buildBusinessTrip({ id: 'february-trip', date: '2026-02-28' }),
    ];
    const expenses = [
      buildToll('4.5', { tripId: 'march-trip' }),
      buildToll(3, { createdAt: 1, ...overrides }),
    ];

    const { tolls } = await loadReport({ trips, expenses }, MARCH);

    expect([...tolls.byTripId]).toEqual([['march-trip', { hundredths: 450, currency: 'EUR' }]]);
    expect(listAmounts(tolls.unassignedTotals)).toEqual([expectedAmount]);
  });
});

describe('emissions', () => {
  function listEmissions({ vehicleEmissions }) {
    return vehicleEmissions.map(
      ({ vehicle, fuelType, burned, bought }) =>
        `${vehicle.nickname}, ${fuelType}: ${burned.co2Kg} burned, ${bought.co2Kg} bought`,
    );
  }

  test('are given per vehicle from fuel burned and from fuel bought', async () => {
    const report = await loadReport({
      vehicles: CAR_AND_VAN,
      trips: [buildBusinessTrip(), buildBusinessTrip({ vehicleId: VAN_ID, fuelGrade: 'diesel' })],
      expenses: [buildBusinessExpense({ vehicleId: VAN_ID, volumeL: new Big(40) })],
    });

    expect(listEmissions(report)).toEqual([
      'Test car, petrol: 18.48 burned, 0 bought',
      'Van, diesel: 21.44 burned, 107.2 bought',
    ]);
  });

  test('use the factor of the grade that was bought', async () => {
    const report = await loadReport({
      expenses: [buildBusinessExpense({ grade: 'diesel', volumeL: new Big(10) })],
    });

    expect(listEmissions(report)).toEqual(['Test car, diesel: 0 burned, 26.8 bought']);
  });

  test('come from the litres, not from the rounded gallons', async () => {
    const report = await loadReport({
      region: US_REGION,
      expenses: [buildBusinessExpense({ volumeL: new Big(10) })],
    });

    expect(report.emissions.bought).toEqual({ volume: new Big('2.64'), co2Kg: new Big('23.1') });
  });

  test('count the fuel expenses that have no volume', async () => {
    const report = await loadReport({ expenses: [buildBusinessExpense(), buildToll(4)] });

    expect(report.missingVolumeCount).toBe(1);
  });
});

describe('vehicle usage', () => {
  test('includes personal distance in a business report', async () => {
    const report = await loadReport({
      trips: [buildBusinessTrip(), buildBusinessTrip({ purpose: 'personal', distanceKm: new Big(30) })],
    });

    expect(report.vehicleUsage[0].distances).toEqual({ business: new Big(100), personal: new Big(30) });
  });

  test('ignores a mistyped odometer reading in the middle of the period', async () => {
    const report = await loadReport({
      trips: [
        buildBusinessTrip({ date: '2026-01-02', startOdometerKm: new Big(40_000) }),
        buildBusinessTrip({ date: '2026-12-30', endOdometerKm: new Big(50_000) }),
      ],
      expenses: [buildBusinessExpense({ date: '2026-06-01', odometerKm: new Big(4500) })],
    });

    expect(report.vehicleUsage[0].firstOdometer).toEqual({ date: '2026-01-02', tenths: 400_000 });
  });

  test('takes the odometer range from trips and fill-ups', async () => {
    const report = await loadReport({
      trips: [buildBusinessTrip({ startOdometerKm: new Big(900), endOdometerKm: new Big(1000) })],
      expenses: [buildBusinessExpense({ date: '2026-03-18', odometerKm: new Big(1020) })],
    });

    expect(report.vehicleUsage[0]).toMatchObject({
      firstOdometer: { date: '2026-03-17', tenths: 9000 },
      lastOdometer: { date: '2026-03-18', tenths: 10_200 },
    });
  });
});
