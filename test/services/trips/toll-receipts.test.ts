import Big from 'big.js';
import { createTestApp } from '../../support/test-app';
import { describeExpenses, saveTollReceipt } from '../../support/tolls';
import { readExpenses, recordTrip, storePlannedRoute } from '../../support/trip-log';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await storePlannedRoute(app);
});

function saveReceiptAt(time, overrides = {}) {
  app.ports.clock.setTime(time);
  return saveTollReceipt(app, overrides);
}

describe('a receipt', () => {
  test('for a toll replaces the planned toll', async () => {
    const { id } = await recordTrip(app);

    await saveTollReceipt(app, { tripId: id });

    expect(await describeExpenses(app)).toEqual(['manual 5']);
  });

  test('for a second toll keeps the first', async () => {
    const { id } = await recordTrip(app);
    await saveTollReceipt(app, { tripId: id, amount: new Big(2) });

    await saveTollReceipt(app, { tripId: id });

    expect(await describeExpenses(app)).toEqual(['manual 2', 'manual 5']);
  });

  test('for parking keeps the planned toll', async () => {
    const { id } = await recordTrip(app);

    await saveTollReceipt(app, { tripId: id, category: 'parking' });

    expect(await describeExpenses(app)).toEqual(['plan 4.5', 'manual 5']);
  });

  test('that was saved during the drive is linked in place of the planned toll', async () => {
    await saveReceiptAt('2026-03-17T08:30Z');

    await recordTrip(app);

    expect(await describeExpenses(app)).toEqual(['manual 5']);
  });

  test('from each booth of the route is linked', async () => {
    await saveReceiptAt('2026-03-17T08:20Z', { amount: new Big(2) });
    await saveReceiptAt('2026-03-17T08:40Z', { amount: new Big(3) });

    await recordTrip(app);

    expect(await describeExpenses(app)).toEqual(['manual 2', 'manual 3']);
  });

  test('from the way back stays unlinked when the outward trip is confirmed later', async () => {
    const { id } = await recordTrip(app, { isConfirmed: false });
    await saveReceiptAt('2026-03-17T09:10Z');
    await saveReceiptAt('2026-03-17T18:00Z');

    await app.services.tripReview.confirmTrip(id);

    expect(await describeExpenses(app)).toEqual(['manual 5', 'manual 5 unlinked']);
  });

  test('of another trip does not replace the planned toll', async () => {
    const plannedTrip = await recordTrip(app, { isConfirmed: false });
    const otherTrip = await recordTrip(app, { startAt: Date.parse('2026-03-17T17:00Z') });
    await saveTollReceipt(app, { tripId: otherTrip.id });

    await app.services.tripReview.confirmTrip(plannedTrip.id);

    expect(await describeExpenses(app)).toEqual(['manual 5', 'plan 4.5']);
  });

  test('gets its own purpose back when the confirmation that linked it is undone', async () => {
    const trip = await recordTrip(app, { isConfirmed: false });
    const receipt = await saveTollReceipt(app, { purpose: 'business' });
    await app.services.tripReview.classifyTrip(trip.id, 'personal');

    await app.services.tripReview.restoreReview(trip);

    expect(await readExpenses(app)).toEqual([receipt]);
  });

  test('that was prepaid is linked in place of the planned toll', async () => {
    await saveReceiptAt('2026-03-17T07:00Z');

    await recordTrip(app);

    expect(await describeExpenses(app)).toEqual(['manual 5']);
  });

  test('from an earlier drive of that date stays unlinked', async () => {
    await recordTrip(app, {
      startAt: Date.parse('2026-03-17T06:00Z'),
      endAt: Date.parse('2026-03-17T06:50Z'),
    });
    await saveReceiptAt('2026-03-17T07:00Z');

    await recordTrip(app);

    expect(await describeExpenses(app)).toEqual(['manual 5 unlinked', 'plan 4.5']);
  });

  test('is kept when its trip is deleted, unlike the planned toll', async () => {
    const { id } = await recordTrip(app);
    await saveTollReceipt(app, { tripId: id, category: 'parking' });

    await app.services.tripEditing.deleteTrip(id);

    expect(await describeExpenses(app)).toEqual(['manual 5 unlinked']);
  });
});
