import Big from 'big.js';
import { strFromU8 } from 'fflate';
import { parse } from 'papaparse';
import type { CalendarDate } from '../../src/domain/calendar-date';
import type { Expense } from '../../src/domain/expenses/expense';
import type { MileageRate } from '../../src/domain/mileage-rates/mileage-rate';
import { suggestRates } from '../../src/domain/mileage-rates/published-rates';
import { sumDecimals, type Money } from '../../src/domain/money';
import type { ReportFilter } from '../../src/domain/reports/report-filter';
import { convertToKm } from '../../src/domain/units';
import { buildExpense, buildTrip, buildVehicle, type TripRow } from './builders';
import { createTestApp, type TestApp, type TestData } from './test-app';

interface ReportData extends TestData {
  rates?: MileageRate[];
}

export const VAN_ID = 'vehicle-2';
export const CAR_AND_VAN = [
  buildVehicle(),
  buildVehicle({ id: VAN_ID, nickname: 'Van', fuelGrade: 'diesel', createdAt: 1 }),
];

export function convertMilesToKm(miles: number): Big {
  return convertToKm(new Big(miles), 'mi');
}

/** A flat 0.50 EUR/km for the calendar year 2026. */
export function buildRate(overrides: Partial<MileageRate> = {}): MileageRate {
  return {
    startDate: '2026-01-01',
    taxYearStart: '01-01',
    amountPerUnit: new Big('0.5'),
    unit: 'km',
    currency: 'EUR',
    tier: null,
    ...overrides,
  };
}

export function getPublishedRates(country: string, date: CalendarDate): MileageRate[] {
  return suggestRates(country, date, [])?.periods.map((period) => period.rate) ?? [];
}

/** A trip with everything that a tax log needs. */
export function buildBusinessTrip(overrides: Partial<TripRow> = {}): TripRow {
  return buildTrip({
    purpose: 'business',
    startLabel: 'Office',
    endLabel: 'Acme Ltd',
    reason: 'Site visit',
    ...overrides,
  });
}

export function buildBusinessExpense(overrides: Partial<Expense> = {}): Expense {
  return buildExpense({ purpose: 'business', ...overrides });
}

/** Business trips of every vehicle in the calendar year 2026. */
export function buildFilter(overrides: Partial<ReportFilter> = {}): ReportFilter {
  return {
    startDate: '2026-01-01',
    endDate: '2026-12-31',
    vehicleIds: null,
    purpose: 'business',
    ...overrides,
  };
}

export async function createReportApp(data: ReportData): Promise<TestApp> {
  const app = await createTestApp(data);
  await app.services.mileageRates.addRates(data.rates ?? []);
  return app;
}

export async function loadReport(data: ReportData, filter: Partial<ReportFilter> = {}) {
  const { services } = await createReportApp(data);
  return services.reports.getReport(buildFilter(filter));
}

/** `['12.00 EUR']` */
export function listAmounts(totals: readonly Money[]): string[] {
  return totals.map(({ amount, currency }) => `${amount.toFixed(2)} ${currency}`);
}

export function parseCsv(csv: string | Uint8Array): Record<string, string>[] {
  return parse<Record<string, string>>(typeof csv === 'string' ? csv : strFromU8(csv), { header: true }).data;
}

export function sumColumn(rows: readonly Record<string, string>[], heading: string): Big {
  return sumDecimals(rows.map((row) => new Big(row[heading] === '' ? 0 : String(row[heading]))));
}
