import { dateRangeSchema, getPresetRanges } from '../../../src/domain/reports/report-filter';

test.each([
  ['this-month', '2028-02-10', '01-01', '2028-02-01', '2028-02-29'],
  ['last-month', '2026-03-31', '01-01', '2026-02-01', '2026-02-28'],
  ['last-month', '2027-01-01', '01-01', '2026-12-01', '2026-12-31'],
  ['this-tax-year', '2026-12-31', '01-01', '2026-01-01', '2026-12-31'],
  ['this-tax-year', '2026-04-05', '04-06', '2025-04-06', '2026-04-05'],
  ['this-tax-year', '2026-04-06', '04-06', '2026-04-06', '2027-04-05'],
  ['last-tax-year', '2026-04-06', '04-06', '2025-04-06', '2026-04-05'],
  ['last-tax-year', '2028-03-01', '03-01', '2027-03-01', '2028-02-29'],
])('%s on %s, with a tax year from %s, is %s to %s', (preset, today, taxYearStart, startDate, endDate) => {
  expect(getPresetRanges(today, taxYearStart)[preset]).toEqual({ startDate, endDate });
});

test.each([
  ['2026-03-02', true],
  ['2026-03-01', false],
])('a range from 2026-03-02 to %s is valid: %s', (endDate, isValid) => {
  expect(dateRangeSchema.safeParse({ startDate: '2026-03-02', endDate }).success).toBe(isValid);
});
