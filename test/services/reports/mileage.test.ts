import Big from 'big.js';
import { US_REGION } from '../../support/builders';
import {
  buildBusinessTrip,
  buildFilter,
  buildRate,
  CAR_AND_VAN,
  createReportApp,
  listAmounts,
  loadReport,
  VAN_ID,
} from '../../support/reports';

const MARCH = { startDate: '2026-03-01', endDate: '2026-03-31' };
const TIER = { threshold: 150, amountPerUnit: new Big('0.1'), scope: 'all-vehicles' };

function listBands({ rateBands }) {
  return rateBands.map(
    ({ distance, rate, amountPerUnit, amount }) => `${distance} ${rate.unit} × ${amountPerUnit} = ${amount}`,
  );
}

describe('a flat rate', () => {
  test('is rounded once per band, not per trip', async () => {
    const trips = Array.from({ length: 3 }, () => buildBusinessTrip({ distanceKm: new Big(1) }));

    const report = await loadReport({ trips, rates: [buildRate({ amountPerUnit: new Big('0.725') })] });

    expect(listBands(report)).toEqual(['3 km × 0.725 = 2.18']);
  });

  test('multiplies the printed distance', async () => {
    const trips = Array.from({ length: 3 }, () => buildBusinessTrip({ distanceKm: new Big('10.04') }));

    const report = await loadReport({ trips, rates: [buildRate()] });

    expect(listBands(report)).toEqual(['30 km × 0.5 = 15']);
  });

  test('keeps its own unit and currency when the settings have others', async () => {
    const report = await loadReport({
      region: US_REGION,
      trips: [buildBusinessTrip()],
      rates: [buildRate()],
    });

    expect(listBands(report)).toEqual(['100 km × 0.5 = 50']);
    expect(listAmounts(report.mileageTotals)).toEqual(['50.00 EUR']);
  });

  test('is not added to a rate in another currency', async () => {
    const report = await loadReport({
      trips: [buildBusinessTrip(), buildBusinessTrip({ date: '2026-08-01' })],
      rates: [buildRate(), buildRate({ startDate: '2026-07-01', currency: 'GBP' })],
    });

    expect(listAmounts(report.mileageTotals)).toEqual(['50.00 EUR', '50.00 GBP']);
  });

  test('does not price a personal trip in a report of both purposes', async () => {
    const trips = [buildBusinessTrip(), buildBusinessTrip({ purpose: 'personal' })];

    const report = await loadReport({ trips, rates: [buildRate()] }, { purpose: null });

    expect(listBands(report)).toEqual(['100 km × 0.5 = 50']);
  });

  test('reprices past trips after a backdated change', async () => {
    const { services } = await createReportApp({ trips: [buildBusinessTrip()], rates: [buildRate()] });

    await services.mileageRates.replaceRate(buildRate(), buildRate({ amountPerUnit: new Big('0.55') }));

    expect(listBands(await services.reports.getReport(buildFilter()))).toEqual(['100 km × 0.55 = 55']);
  });
});

describe('a trip with no rate', () => {
  test.each([
    ['before the start date', '2026-02-28', '2026-03-01'],
    ['after the tax year', '2027-01-01', '2026-12-31'],
  ])('is left out and reported when it is %s', async (_, uncoveredDate, coveredDate) => {
    const trips = [
      buildBusinessTrip({ date: uncoveredDate, distanceKm: new Big(7) }),
      buildBusinessTrip({ date: coveredDate }),
    ];

    const report = await loadReport(
      { trips, rates: [buildRate({ startDate: '2026-03-01' })] },
      { endDate: '2027-12-31' },
    );

    expect(listBands(report)).toEqual(['100 km × 0.5 = 50']);
    expect(report.uncovered).toEqual({
      startDate: uncoveredDate,
      endDate: uncoveredDate,
      distance: new Big(7),
    });
  });

  test('needs none if it is personal', async () => {
    const report = await loadReport(
      { trips: [buildBusinessTrip({ purpose: 'personal' })] },
      { purpose: null },
    );

    expect(report.uncovered).toBeNull();
  });
});

describe('a tier', () => {
  const rates = [buildRate({ tier: TIER })];

  test.each([
    ['150', ['150 km × 0.5 = 75']],
    ['150.1', ['150 km × 0.5 = 75', '0.1 km × 0.1 = 0.01']],
  ])('of 150 km splits a trip of %s km at the threshold', async (distanceKm, expectedBands) => {
    const report = await loadReport({
      rates,
      trips: [buildBusinessTrip({ distanceKm: new Big(distanceKm) })],
    });

    expect(listBands(report)).toEqual(expectedBands);
  });

  test.each([
    ['before the report', '2026-01-01'],
    ['earlier in the report', '2026-03-16'],
  ])('counts the trip of an unselected vehicle %s', async (_, date) => {
    const trips = [buildBusinessTrip({ date }), buildBusinessTrip({ vehicleId: VAN_ID })];

    const report = await loadReport(
      { rates, trips, vehicles: CAR_AND_VAN },
      { ...MARCH, vehicleIds: [VAN_ID] },
    );

    expect(listBands(report)).toEqual(['50 km × 0.5 = 25', '50 km × 0.1 = 5']);
  });

  test.each([
    ['of the previous tax year', { date: '2025-12-31' }],
    ['that is personal', { date: '2026-02-01', purpose: 'personal' }],
    ['that is personal and in the report', { date: '2026-03-01', purpose: 'personal' }],
    ['that is unconfirmed', { date: '2026-02-01', reviewState: 'unconfirmed' }],
    ['later on the same day', { startAt: Date.parse('2026-03-17T18:00:00Z') }],
  ])('does not count a trip %s', async (_, overrides) => {
    const trips = [buildBusinessTrip(overrides), buildBusinessTrip({ vehicleId: VAN_ID })];

    const report = await loadReport(
      { rates, trips, vehicles: CAR_AND_VAN },
      { ...MARCH, vehicleIds: [VAN_ID] },
    );

    expect(listBands(report)).toEqual(['100 km × 0.5 = 50']);
  });

  test('per vehicle gives each vehicle its own threshold', async () => {
    const report = await loadReport(
      {
        vehicles: CAR_AND_VAN,
        rates: [buildRate({ tier: { ...TIER, scope: 'per-vehicle' } })],
        trips: [
          buildBusinessTrip({ date: '2026-02-01' }),
          buildBusinessTrip(),
          buildBusinessTrip({ vehicleId: VAN_ID }),
        ],
      },
      MARCH,
    );

    expect(listBands(report)).toEqual(['150 km × 0.5 = 75', '50 km × 0.1 = 5']);
  });

  test('does not restart when the rate changes mid-year', async () => {
    const report = await loadReport({
      rates: [...rates, buildRate({ startDate: '2026-07-01', amountPerUnit: new Big('0.6'), tier: TIER })],
      trips: [buildBusinessTrip(), buildBusinessTrip({ date: '2026-07-01' })],
    });

    expect(listBands(report)).toEqual(['100 km × 0.5 = 50', '50 km × 0.6 = 30', '50 km × 0.1 = 5']);
  });

  test('restarts with a tax year that begins within the report', async () => {
    const report = await loadReport(
      {
        rates: [...rates, buildRate({ startDate: '2027-01-01', tier: TIER })],
        trips: ['2026-06-01', '2026-12-31', '2027-01-01'].map((date) => buildBusinessTrip({ date })),
      },
      { startDate: '2026-12-01', endDate: '2027-01-31' },
    );

    expect(listBands(report)).toEqual(['50 km × 0.5 = 25', '50 km × 0.1 = 5', '100 km × 0.5 = 50']);
  });

  test('counts earlier trips in the unit of the rate', async () => {
    const trips = [buildBusinessTrip({ date: '2026-02-01' }), buildBusinessTrip()];

    const report = await loadReport({ region: US_REGION, rates, trips }, MARCH);

    expect(listBands(report)).toEqual(['50 km × 0.5 = 25', '50 km × 0.1 = 5']);
  });
});
