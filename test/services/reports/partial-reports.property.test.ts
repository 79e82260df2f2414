import Big from 'big.js';
import * as fc from 'fast-check';
import { addCalendarMonths, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/calendar-date';
import { createMonthRange } from '../../../src/domain/date-range';
import { sumDecimals } from '../../../src/domain/money';
import { UK_REGION, VEHICLE_ID } from '../../support/builders';
import { buildFilter, CAR_AND_VAN, createReportApp, getPublishedRates, VAN_ID } from '../../support/reports';
import { recordTrip } from '../../support/trip-log';

const RUN_OPTIONS = { seed: 20260406, numRuns: 10 };

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  createMonthRange(addCalendarMonths('2026-01-01', index), 1),
);
const DAYLIGHT_SAVING_DATES = [
  '2026-03-08',
  '2026-03-29',
  '2026-04-05',
  '2026-09-27',
  '2026-10-25',
  '2026-11-01',
];
const BOUNDARY_DATES = [
  ...MONTHS.map((month) => month.startDate),
  '2027-01-01',
  '2026-04-06',
  ...DAYLIGHT_SAVING_DATES,
];

/** Swedish formats a time as `YYYY-MM-DD HH:mm:ss`. */
const LOCAL_TIME_FORMATS = ['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Pacific/Auckland'].map(
  (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }),
);

/** The phone is in another time zone for each drive, and each drive starts within 14 hours of a boundary. */
const arbitraryDrives = fc.array(
  fc.record({
    localTimeFormat: fc.constantFrom(...LOCAL_TIME_FORMATS),
    startAt: fc
      .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -840, max: 840 }))
      .map(([date, minutes]) => Date.parse(date) + minutes * MS_PER_MINUTE),
    distanceKm: fc.noBias(fc.integer({ min: 1000, max: 4_000_000 })).map((metres) => metres / 1000),
    vehicleId: fc.constantFrom(VEHICLE_ID, VAN_ID),
  }),
  { minLength: 15, maxLength: 25 },
);

/** The calendar year spans two tax years with a tier, and the second has a mid-year change. */
async function recordDrives(drives) {
  const [currentRate] = getPublishedRates('GB', '2026-04-06');
  const rates = [
    ...getPublishedRates('GB', '2026-01-01'),
    currentRate,
    { ...currentRate, startDate: '2026-10-15', amountPerUnit: new Big('0.5725') },
  ];
  const vehicles = CAR_AND_VAN.map((vehicle) => ({ ...vehicle, defaultPurpose: 'business' }));
  const app = await createReportApp({ region: UK_REGION, vehicles, rates });

  for (const { localTimeFormat, ...drive } of drives) {
    app.ports.clock.setTimeZone(
      (epochMs) => (Date.parse(`${localTimeFormat.format(epochMs)}Z`) - epochMs) / MS_PER_MINUTE,
    );
    await recordTrip(app, { ...drive, endAt: drive.startAt + MS_PER_HOUR });
  }
  return (filter) => app.services.reports.getReport(buildFilter(filter));
}

function sumReports(reports) {
  const bands = reports.flatMap((report) => report.rateBands);
  return {
    tripIds: reports.flatMap((report) => report.trips.map((trip) => trip.id)).sort(),
    distance: sumDecimals(reports.map((report) => report.businessDistance)),
    co2Kg: sumDecimals(reports.map((report) => report.emissions.burned.co2Kg)),
    unroundedAmount: sumDecimals(bands.map((band) => band.distance.times(band.amountPerUnit))),
  };
}

test.each([
  ['twelve monthly reports', MONTHS],
  ['the reports of each vehicle', [{ vehicleIds: [VEHICLE_ID] }, { vehicleIds: [VAN_ID] }]],
])('%s sum to the year before rounding', (_, filters) =>
  fc.assert(
    fc.asyncProperty(arbitraryDrives, async (drives) => {
      const getReport = await recordDrives(drives);

      const partialReports = await Promise.all(filters.map(getReport));

      expect(sumReports(partialReports)).toEqual(sumReports([await getReport({})]));
    }),
    RUN_OPTIONS,
  ),
);

test('a trip is reported on the local date of its start, wherever the phone is later', () =>
  fc.assert(
    fc.asyncProperty(arbitraryDrives, async (drives) => {
      const getReport = await recordDrives(drives);
      const localDates = drives.map(({ localTimeFormat, startAt }) =>
        localTimeFormat.format(startAt).slice(0, 10),
      );

      const { trips } = await getReport({});

      expect(trips.map((trip) => trip.date)).toEqual(
        localDates.filter((date) => date.startsWith('2026')).sort(),
      );
    }),
    RUN_OPTIONS,
  ));
