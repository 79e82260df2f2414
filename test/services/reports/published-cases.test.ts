import Big from 'big.js';
import { UK_REGION, US_REGION } from '../../support/builders';
import {
  buildBusinessTrip,
  CAR_AND_VAN,
  convertMilesToKm,
  getPublishedRates,
  listAmounts,
  loadReport,
  VAN_ID,
} from '../../support/reports';

const UK_TAX_YEAR = { startDate: '2026-04-06', endDate: '2027-04-05' };
const UK_DATA = { region: UK_REGION, vehicles: CAR_AND_VAN, rates: getPublishedRates('GB', '2026-04-06') };

function buildMilesTrip(date, miles, overrides = {}) {
  return buildBusinessTrip({ date, distanceKm: convertMilesToKm(miles), ...overrides });
}

test('US: 9,000 miles in each half of 2026', async () => {
  const report = await loadReport({
    region: US_REGION,
    rates: getPublishedRates('US', '2026-01-01'),
    trips: [buildMilesTrip('2026-06-30', 9000), buildMilesTrip('2026-07-01', 9000)],
  });

  expect(listAmounts(report.mileageTotals)).toEqual(['13365.00 USD']);
});

test('UK: 14,000 miles in 2026–27', async () => {
  const report = await loadReport({ ...UK_DATA, trips: [buildMilesTrip('2026-09-01', 14_000)] }, UK_TAX_YEAR);

  expect(listAmounts(report.mileageTotals)).toEqual(['6500.00 GBP']);
});

test('UK: March 2027 with 1,000 miles, after 9,500 earlier in the tax year', async () => {
  const trips = [buildMilesTrip('2027-02-28', 9500), buildMilesTrip('2027-03-01', 1000)];

  const report = await loadReport({ ...UK_DATA, trips }, { startDate: '2027-03-01', endDate: '2027-03-31' });

  expect(listAmounts(report.mileageTotals)).toEqual(['400.00 GBP']);
});

test('Australia: 6,000 km in one car in 2026–27', async () => {
  const report = await loadReport(
    {
      region: { country: 'AU', currency: 'AUD', units: 'metric' },
      rates: getPublishedRates('AU', '2026-07-01'),
      trips: [buildBusinessTrip({ date: '2026-09-01', distanceKm: new Big(6000) })],
    },
    { startDate: '2026-07-01', endDate: '2027-06-30' },
  );

  expect(listAmounts(report.mileageTotals)).toEqual(['4550.00 AUD']);
});

test('UK: 7,000 miles in each of two cars in 2026–27', async () => {
  const trips = [
    buildMilesTrip('2026-09-01', 7000),
    buildMilesTrip('2026-10-01', 7000, { vehicleId: VAN_ID }),
  ];

  const report = await loadReport({ ...UK_DATA, trips }, UK_TAX_YEAR);

  expect(listAmounts(report.mileageTotals)).toEqual(['6500.00 GBP']);
});

test('Canada: 6,000 km in 2026', async () => {
  const report = await loadReport({
    region: { country: 'CA', currency: 'CAD', units: 'metric' },
    rates: getPublishedRates('CA', '2026-01-01'),
    trips: [buildBusinessTrip({ distanceKm: new Big(6000) })],
  });

  expect(listAmounts(report.mileageTotals)).toEqual(['4320.00 CAD']);
});
