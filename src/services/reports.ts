import type { Database } from '../database/database';
import { selectMileageRates } from '../database/mileage-rates';
import { selectBusinessDistances, selectReportExpenses, selectReportTrips } from '../database/report-rows';
import { requireSettings } from '../database/settings';
import { countIncompleteTrips } from '../database/trips';
import { selectVehicles } from '../database/vehicles';
import { addCalendarDays } from '../domain/calendar-date';
import type { DateRange } from '../domain/date-range';
import { getRatePeriods } from '../domain/mileage-rates/mileage-rate';
import type { ReportRatePeriod } from '../domain/reports/mileage';
import { buildReport, type Report } from '../domain/reports/report';
import { includesPurpose, type ReportFilter } from '../domain/reports/report-filter';
import { UNITS } from '../domain/units';
import { createReportExports } from './report-exports';
import type { ServiceContext } from './service-context';

async function loadRatePeriods(database: Database, range: DateRange): Promise<ReportRatePeriod[]> {
  const periods = getRatePeriods(await selectMileageRates(database)).filter(
    (period) => period.startDate <= range.endDate && period.endDate >= range.startDate,
  );
  return Promise.all(
    periods.map(async (period) => {
      const { rate, taxYear } = period;
      const priorRange = { startDate: taxYear.startDate, endDate: addCalendarDays(range.startDate, -1) };
      return {
        ...period,
        priorDistances: rate.tier ? await selectBusinessDistances(database, priorRange, rate.unit) : [],
      };
    }),
  );
}

async function loadReport(database: Database, filter: ReportFilter): Promise<Report> {
  const { units, currency, country } = await requireSettings(database);
  return buildReport({
    filter,
    region: { units, currency, country },
    vehicles: await selectVehicles(database),
    trips: await selectReportTrips(database, filter, UNITS[units]),
    expenses: await selectReportExpenses(database, filter, UNITS[units]),
    ratePeriods: await loadRatePeriods(database, filter),
    incompleteTripCount: includesPurpose(filter, 'business')
      ? await countIncompleteTrips(database, filter)
      : 0,
  });
}

export function createReportService(context: ServiceContext) {
  return {
    getReport: (filter: ReportFilter) => loadReport(context.database, filter),
    ...createReportExports(context),
  };
}
