import { fireEvent, screen } from '@testing-library/react-native';
import Big from 'big.js';
import { buildExpense, buildTrip } from '../support/builders';
import { renderApp, renderScreen } from '../support/render-app';
import { CAR_AND_VAN, VAN_ID } from '../support/reports';
import { createTestApp } from '../support/test-app';
import { editTrip, HOME, OFFICE, readExpenses, recordTrip, storePlannedRoute } from '../support/trip-log';
import { advanceUiTime, chooseOption, fillField, pressButton } from '../support/user-actions';

const prices = { regular: '1.5' };
const MEASURED_TRIP = buildTrip({
  id: 'trip',
  source: 'obd',
  fuelMethod: 'measured',
  fuelL: new Big(6),
  engineOnSeconds: 4000,
  greenBandSeconds: 3000,
});

function findRow(name) {
  return screen.findByRole('button', { name });
}

async function fireRowEvent(eventName, payload) {
  fireEvent(await findRow(/100\.0 km/), eventName, payload);
  await advanceUiTime();
}

describe('Trips', () => {
  test('shows the date, distance, purpose, cost and savings of a trip', async () => {
    await renderScreen('/trips', { prices, trips: [MEASURED_TRIP] });

    expect(
      await findRow(/^17 Mar 2026, 0?8:00, Recorded trip, 100.0 km, Personal, €9.00, Savings €3.00$/),
    ).toBeOnTheScreen();
  });

  test('has one heading for each day', async () => {
    const dates = ['2026-03-18', '2026-03-17', '2026-03-17', '2026-03-16', '2025-12-31'];

    await renderScreen('/trips', { trips: dates.map((date) => buildTrip({ date })) });

    const headings = await screen.findAllByRole('heading', { name: /day|\d/ });
    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      expect.stringMatching(/^Mon,? 16 Mar$/),
      '31 Dec 2025',
    ]);
  });

  test('shows negative savings with their sign', async () => {
    await renderScreen('/trips', { prices, trips: [buildTrip({ fuelL: new Big(10) })] });

    expect(await findRow(/Savings -€3.00$/)).toBeOnTheScreen();
  });

  test('names the vehicle of a trip when there are several', async () => {
    await renderScreen('/trips', { vehicles: CAR_AND_VAN, trips: [buildTrip({ vehicleId: VAN_ID })] });

    expect(await findRow(/, Van$/)).toBeOnTheScreen();
  });

  test.each([
    ['right', 'personal', /Business/],
    ['left', 'business', /Personal/],
  ])('a swipe to the %s reclassifies a %s trip', async (direction, purpose, expectedName) => {
    await renderScreen('/trips', { trips: [buildTrip({ purpose })] });

    await fireRowEvent('swipeableWillOpen', direction);

    expect(await findRow(expectedName)).toBeOnTheScreen();
  });

  test('a screen reader action classifies a trip', async () => {
    await renderScreen('/trips', { trips: [buildTrip()] });

    await fireRowEvent('accessibilityAction', { nativeEvent: { actionName: 'business' } });

    expect(await findRow(/Business/)).toBeOnTheScreen();
  });

  describe('after a trip in the review list is classified', () => {
    beforeEach(async () => {
      await renderScreen('/trips', { trips: [buildTrip({ reviewState: 'unreviewed' })] });
      await chooseOption('To review (1)');
      await pressButton('Mark as business');
    });

    test('the list no longer shows it', async () => {
      expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
    });

    test('Undo restores it with its suggested purpose', async () => {
      await pressButton('Undo');

      expect(await findRow(/100\.0 km, Personal\?/)).toBeOnTheScreen();
    });
  });

  test('one tap confirms an unconfirmed trip', async () => {
    await renderScreen('/trips', { trips: [buildTrip({ reviewState: 'unconfirmed' })] });

    await pressButton('I drove this');

    expect(await findRow(/100\.0 km, Personal/)).toBeOnTheScreen();
  });

  test('Not my drive removes an unconfirmed trip', async () => {
    await renderScreen('/trips', { trips: [buildTrip({ reviewState: 'unconfirmed' })] });

    await pressButton('Not my drive');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('a week of known journeys is ready to report after one tap a trip', async () => {
    const app = await createTestApp();
    const firstTrip = await recordTrip(app, { startAt: Date.parse('2026-03-02T08:00Z') });
    await editTrip(app, firstTrip.id, { purpose: 'business', endLabel: 'Depot', reason: 'Delivery' });
    const days = [10, 11, 12, 13, 16];
    for (const day of days) await recordTrip(app, { startAt: Date.parse(`2026-03-${day}T08:00Z`) });
    await renderApp(app, '/incomplete-trips');

    for (let tapCount = 0; tapCount < days.length; tapCount++) {
      fireEvent.press((await screen.findAllByRole('button', { name: 'Mark as business' }))[0]);
      await advanceUiTime();
    }

    expect(await screen.findByText('All complete')).toBeOnTheScreen();
  });

  test('the incomplete list applies the dates and vehicles of its link', async () => {
    const trips = ['2026-02-28', '2026-03-01'].map((date) =>
      buildTrip({ date, purpose: 'business', endLabel: 'Depot' }),
    );

    await renderScreen('/incomplete-trips?startDate=2026-03-01&endDate=2026-03-31&vehicleIds=van,vehicle-1', {
      trips,
    });

    expect(await screen.findAllByText('Needs a reason')).toHaveLength(1);
  });
});

describe('Trip Detail', () => {
  test('says that the fuel was measured', async () => {
    await renderScreen('/trip/trip', { trips: [MEASURED_TRIP] });

    expect(await screen.findByLabelText('Fuel used, Measured by the car, 6.00 L')).toBeOnTheScreen();
  });

  test('shows the share of time in the green band', async () => {
    await renderScreen('/trip/trip', { trips: [MEASURED_TRIP] });

    expect(await screen.findByLabelText('Time in the green band, 75%')).toBeOnTheScreen();
  });

  test('fills in a recent reason with one tap', async () => {
    await renderScreen('/trip/trip', { trips: [MEASURED_TRIP, buildTrip({ reason: 'School run' })] });

    await pressButton('Use the reason School run');

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('School run');
  });

  test('marks a toll that came from the plan', async () => {
    const app = await createTestApp();
    await storePlannedRoute(app);

    await renderApp(app, `/trip/${(await recordTrip(app)).id}`);

    expect(await screen.findByLabelText('Toll')).toHaveDisplayValue('4.50');
    expect(screen.getByText(/^From your planned route/)).toBeOnTheScreen();
  });

  test('shows a toll receipt in place of the toll field', async () => {
    const receipt = buildExpense({ tripId: 'trip', category: 'toll', source: 'scan' });

    await renderScreen('/trip/trip', { trips: [MEASURED_TRIP], expenses: [receipt] });

    expect(await findRow('Toll, €60.00')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Toll')).toBeNull();
  });

  test('does not restore a planned toll after its receipt is deleted', async () => {
    const app = await createTestApp();
    await storePlannedRoute(app);
    await renderApp(app, `/trip/${(await recordTrip(app)).id}`);
    await pressButton('Add a toll or parking receipt');
    await fillField(/^Amount/, '5.20');
    await pressButton('Save');

    await pressButton('Toll, €5.20');
    await pressButton('Delete expense');
    await pressButton('Delete');

    expect(await screen.findByLabelText('Toll')).toHaveDisplayValue('');
  });

  test('saves a typed toll as a linked expense', async () => {
    const app = await renderScreen('/trip/trip', { trips: [MEASURED_TRIP] });

    await fillField('Toll', '3,10');
    await pressButton('Save');

    expect(await readExpenses(app)).toMatchObject([{ tripId: 'trip', amount: new Big('3.1') }]);
  });

  test('deletes a trip with unsaved changes after one confirmation', async () => {
    await renderScreen('/trips', { trips: [MEASURED_TRIP] });
    await pressButton(/100\.0 km/);
    await fillField('Notes', 'Unsaved');

    await pressButton('Delete trip');
    await pressButton('Delete');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  });

  test('a typed destination names the other trips there', async () => {
    const app = await createTestApp();
    await recordTrip(app);
    await recordTrip(app, { start: OFFICE, end: HOME, distanceKm: 99 });
    await renderApp(app, '/trips');

    await pressButton(/100\.0 km/);
    await fillField('To', 'Depot');
    await pressButton('Save');

    expect(await screen.findByText('From Depot')).toBeOnTheScreen();
  });
});

describe('Saved locations', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    await editTrip(app, (await recordTrip(app)).id, { endLabel: 'Depot' });
    await renderApp(app, '/locations');
    await pressButton('Depot');
  });

  test('renames a location', async () => {
    await fillField('Name', 'Warehouse');
    await pressButton('Save');

    expect(await findRow('Warehouse')).toBeOnTheScreen();
  });

  test('deletes a location after confirmation', async () => {
    await pressButton('Delete location');
    await pressButton('Delete');

    expect(await screen.findByText('No saved locations')).toBeOnTheScreen();
  });
});
