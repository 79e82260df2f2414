import {
  getRatePeriods,
  getTaxYearStart,
  suggestStartDate,
} from '../../../src/domain/mileage-rates/mileage-rate';
import { buildRate } from '../../support/reports';

test('a rate ends with its tax year, even if the next rate starts later', () => {
  const rates = [
    buildRate({ startDate: '2026-02-01', taxYearStart: '04-06' }),
    buildRate({ startDate: '2026-09-01' }),
  ];

  expect(getRatePeriods(rates)[0].endDate).toBe('2026-04-05');
});

test('a rate ends on the day before the next rate of its tax year', () => {
  expect(getRatePeriods([buildRate(), buildRate({ startDate: '2026-07-01' })])[0].endDate).toBe('2026-06-30');
});

test.each([
  ['GB', '04-06'],
  ['AU', '07-01'],
  ['FR', '01-01'],
])('with no rate, the tax year of %s starts on %s', (country, expectedStart) => {
  expect(getTaxYearStart([], country)).toBe(expectedStart);
});

test('the tax year of the latest rate overrides the country’s', () => {
  expect(
    getTaxYearStart([buildRate(), buildRate({ startDate: '2026-10-01', taxYearStart: '10-01' })], 'GB'),
  ).toBe('10-01');
});

test.each([
  ['the start of the tax year if no rate exists', [], '2026-01-01'],
  [
    'the start of the tax year after last year’s rate',
    [buildRate({ startDate: '2025-01-01' })],
    '2026-01-01',
  ],
  ['the date itself if a rate covers it', [buildRate()], '2026-08-15'],
  ['the day after a rate that ended this year', [buildRate({ taxYearStart: '04-06' })], '2026-04-06'],
])('a new rate starts on %s', (_, rates, expectedDate) => {
  expect(suggestStartDate(rates, '2026-08-15', '01-01')).toBe(expectedDate);
});
