import { buildVehicle } from '../../support/builders';
import { createTestApp } from '../../support/test-app';
import { editTrip, HOME, OFFICE, readTrip, recordTrip } from '../../support/trip-log';

let app;

beforeEach(async () => {
  app = await createTestApp({ prices: { regular: '1.5' } });
});

function recordTripOn(date, overrides = {}) {
  return recordTrip(app, { startAt: Date.parse(`${date}T08:00Z`), ...overrides });
}

async function recordAuditTrip(overrides = {}) {
  const { id } = await recordTripOn('2026-03-10', overrides);
  await editTrip(app, id, { purpose: 'business', reason: 'Audit' });
  return id;
}

describe('a recorded trip', () => {
  test('takes the default purpose of its vehicle on a new journey', async () => {
    app = await createTestApp({ vehicles: [buildVehicle({ defaultPurpose: 'business' })] });

    expect(await recordTrip(app)).toMatchObject({
      purpose: 'business',
      reason: null,
      reviewState: 'unreviewed',
    });
  });

  test('takes the purpose and reason of the same journey, and is still to review', async () => {
    await recordAuditTrip();

    expect(await recordTrip(app)).toMatchObject({
      purpose: 'business',
      reason: 'Audit',
      reviewState: 'unreviewed',
    });
  });

  test('follows the latest reviewed trip of the journey', async () => {
    await recordAuditTrip();
    const laterTrip = await recordTripOn('2026-03-11');
    await app.services.tripReview.classifyTrip(laterTrip.id, 'personal');

    expect(await recordTrip(app)).toMatchObject({ purpose: 'personal', reason: null });
  });

  test('takes nothing from a later trip that was never reviewed', async () => {
    await recordTripOn('2026-03-11');
    await recordAuditTrip();

    expect((await recordTrip(app)).purpose).toBe('business');
  });

  test('takes nothing from the opposite direction', async () => {
    await recordAuditTrip();

    expect((await recordTrip(app, { start: OFFICE, end: HOME })).purpose).toBe('personal');
  });

  test('takes nothing from an earlier round trip', async () => {
    await recordAuditTrip({ end: HOME });

    expect((await recordTrip(app, { end: HOME })).purpose).toBe('personal');
  });

  test('is dated by the local time at its start', async () => {
    app.ports.clock.setTimeZone(() => -600);

    expect((await recordTripOn('2026-03-17')).date).toBe('2026-03-16');
  });
});

describe('classifyTrip', () => {
  test('fills in the reason of the journey on a trip that was recorded before it had one', async () => {
    const { id } = await recordTripOn('2026-03-09');
    await recordAuditTrip();

    await app.services.tripReview.classifyTrip(id, 'business');

    expect(await readTrip(app, id)).toMatchObject({
      purpose: 'business',
      reason: 'Audit',
      reviewState: 'reviewed',
    });
  });

  test('drops the reason of the journey when a swipe is corrected by another', async () => {
    await recordAuditTrip();
    const { id } = await recordTrip(app);
    await app.services.tripReview.classifyTrip(id, 'business');

    await app.services.tripReview.classifyTrip(id, 'personal');

    expect((await readTrip(app, id)).reason).toBeNull();
  });

  test('keeps a reason that the driver typed', async () => {
    const id = await recordAuditTrip();

    await app.services.tripReview.classifyTrip(id, 'personal');

    expect((await readTrip(app, id)).reason).toBe('Audit');
  });

  test('is undone exactly by restoreReview', async () => {
    await recordAuditTrip();
    const trip = await recordTrip(app, { isConfirmed: false });
    await app.services.tripReview.classifyTrip(trip.id, 'personal');

    await app.services.tripReview.restoreReview(trip);

    expect(await readTrip(app, trip.id)).toEqual(trip);
  });
});

test('restoreTrip reinserts a removed unconfirmed trip exactly', async () => {
  const trip = await recordTrip(app, { isConfirmed: false });
  await app.services.tripEditing.deleteTrip(trip.id);

  await app.services.tripEditing.restoreTrip(trip);

  expect(await readTrip(app, trip.id)).toEqual(trip);
});
