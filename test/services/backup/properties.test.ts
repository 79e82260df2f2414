import Big from 'big.js';
import fc from 'fast-check';
import { addCalendarDays } from '../../../src/domain/calendar-date';
import { createAppWithPhotos, createBackupFile, readUserData, restoreFile } from '../../support/backup';
import { buildExpense, buildTrip, METRIC_REGION, UK_REGION, US_REGION } from '../../support/builders';
import { buildFilter, buildRate, CAR_AND_VAN } from '../../support/reports';
import { createEmptyApp } from '../../support/test-app';
import { interruptEachStep } from './interrupt-each-step';

const SEED = 20260318;
/** The signatures of a data descriptor, a local header and an end record. */
const ZIP_SIGNATURES = Uint8Array.of(80, 75, 7, 8, 80, 75, 3, 4, 80, 75, 5, 6);

const arbitraryDecimal = fc
  .integer({ min: 1, max: 2 ** 31 - 1 })
  .map((value) => new Big(value).times('0.000007'));
const arbitraryText = fc.option(
  fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('007', '1e3', 'null', '[1]', '"\\\n\'')),
);
const arbitraryDegrees = fc.option(fc.integer().map((value) => (value / 2 ** 31) * Math.PI * 28));
const sharedFields = {
  id: fc.uuid(),
  vehicleId: fc.constantFrom(...CAR_AND_VAN.map(({ id }) => id)),
  date: fc.nat(364).map((dayCount) => addCalendarDays('2026-01-01', dayCount)),
  purpose: fc.constantFrom('business', 'personal'),
};
const arbitraryTrip = fc.record({
  ...sharedFields,
  reviewState: fc.constantFrom('unconfirmed', 'unreviewed', 'reviewed'),
  distanceKm: arbitraryDecimal,
  fuelL: arbitraryDecimal,
  startLat: arbitraryDegrees,
  startLng: arbitraryDegrees,
  endLabel: arbitraryText,
  reason: arbitraryText,
});
const arbitraryExpense = fc.record({
  ...sharedFields,
  category: fc.constantFrom('fuel', 'toll'),
  amount: arbitraryDecimal,
  currency: fc.constantFrom('EUR', 'GBP'),
  station: arbitraryText,
  isFullTank: fc.boolean(),
  photo: fc.option(fc.oneof(fc.uint8Array({ maxLength: 100, size: 'max' }), fc.constant(ZIP_SIGNATURES))),
});

function createArbitraryData(constraints) {
  const listConstraints = { ...constraints, size: 'max', selector: ({ id }) => id };
  return fc
    .record({
      region: fc.constantFrom(METRIC_REGION, US_REGION, UK_REGION),
      trips: fc.uniqueArray(arbitraryTrip, listConstraints),
      expenses: fc.uniqueArray(arbitraryExpense, listConstraints),
    })
    .map(({ region, trips, expenses }) => ({
      region,
      vehicles: CAR_AND_VAN,
      prices: { regular: '1.759' },
      trips: trips.map(buildTrip),
      expenses: expenses.map(({ photo, ...fields }, index) =>
        buildExpense({ ...fields, photoPath: photo && `photos/${index}.jpg` }),
      ),
      photos: Object.fromEntries(
        expenses.flatMap(({ photo }, index) => (photo ? [[`photos/${index}.jpg`, photo]] : [])),
      ),
    }));
}

test('a backup restores to identical records, reports and photos', async () => {
  const property = fc.asyncProperty(createArbitraryData({ maxLength: 15 }), async (data) => {
    const sourceApp = await createAppWithPhotos(data);
    await sourceApp.services.mileageRates.addRates([buildRate()]);
    await sourceApp.services.settings.updateSettings({ lastBackupAt: sourceApp.ports.clock.getNow() });
    const targetApp = createEmptyApp();
    const readReport = async ({ services }) =>
      JSON.stringify(await services.reports.getReport(buildFilter())).replace(/photos\/[\w-]+/g, 'photo');

    await restoreFile(targetApp, await createBackupFile(sourceApp));

    expect(await readUserData(targetApp)).toEqual(await readUserData(sourceApp));
    expect(await readReport(targetApp)).toEqual(await readReport(sourceApp));
  });

  await fc.assert(property, { seed: SEED, numRuns: 20 });
}, 60_000);

test.each(['error', 'kill'])(
  'a restore that is interrupted at any step (%s) leaves the old data whole, unless it had committed',
  async (interruption) => {
    const arbitraryData = createArbitraryData({ minLength: 2, maxLength: 3 });
    const property = fc.asyncProperty(arbitraryData, arbitraryData, async (oldData, newData) => {
      const file = await createBackupFile(await createAppWithPhotos(newData));
      const referenceApp = await createAppWithPhotos(oldData);
      const dataBefore = await readUserData(referenceApp);
      expect(await restoreFile(referenceApp, file)).toBe('restored');
      const dataAfter = await readUserData(referenceApp);

      const runs = interruptEachStep(
        interruption,
        () => createAppWithPhotos(oldData),
        (app) => restoreFile(app, file),
      );

      for await (const { restartedApp, hasResolved } of runs) {
        expect(await readUserData(restartedApp)).toEqual(hasResolved ? dataAfter : dataBefore);
        expect(restartedApp.ports.cacheFiles.files.size).toBe(0);
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: 1, endOnFailure: true });
  },
  120_000,
);
