import { suggestRates } from '../../../src/domain/mileage-rates/published-rates';
import { buildRate } from '../../support/reports';

function listPeriods({ periods }) {
  return periods.map(
    ({ rate, startDate, endDate }) =>
      `${rate.amountPerUnit} ${rate.currency}/${rate.unit} ${startDate} to ${endDate}`,
  );
}

test('suggests both rates of a year with a mid-year change', () => {
  expect(listPeriods(suggestRates('US', '2026-02-01', []))).toEqual([
    '0.725 USD/mi 2026-01-01 to 2026-06-30',
    '0.76 USD/mi 2026-07-01 to 2026-12-31',
  ]);
});

test.each([
  ['2026-04-05', '0.45 GBP/mi 2025-04-06 to 2026-04-05'],
  ['2026-04-06', '0.55 GBP/mi 2026-04-06 to 2027-04-05'],
])('suggests the rate of the tax year that contains %s', (date, expectedPeriod) => {
  expect(listPeriods(suggestRates('GB', date, []))).toEqual([expectedPeriod]);
});

test.each([
  ['US', '2027-01-01'],
  ['US', '2022-12-31'],
  ['CA', '2027-01-01'],
  ['AU', '2027-07-01'],
  ['FR', '2026-01-01'],
])('suggests nothing for %s on %s, which has no published rate', (country, date) => {
  expect(suggestRates(country, date, [])).toBeNull();
});

test('suggests only the part of the year before a saved rate', () => {
  const suggestion = suggestRates('US', '2026-02-01', [buildRate({ startDate: '2026-03-01' })]);

  expect(listPeriods(suggestion)).toEqual(['0.725 USD/mi 2026-01-01 to 2026-02-28']);
});

test('suggests nothing for a year that a saved rate covers', () => {
  expect(suggestRates('US', '2026-08-01', [buildRate()])).toBeNull();
});
