import { act, screen } from '@testing-library/react-native';
import Big from 'big.js';
import { router } from 'expo-router';
import { buildExpense, buildTrip, buildVehicle, US_REGION } from '../support/builders';
import { buildFillUp } from '../support/expenses';
import { renderScreen } from '../support/render-app';
import { chooseOption, fillField, pressButton, toggleSwitch } from '../support/user-actions';

const TRIP = buildTrip({
  id: 'trip-1',
  date: '2026-03-18',
  purpose: 'business',
  startLabel: 'Home',
  endLabel: 'Airport',
});
const BUSINESS_VAN = buildVehicle({
  id: 'van',
  nickname: 'Van',
  fuelGrade: 'diesel',
  tankL: new Big(80),
  defaultPurpose: 'business',
});
const PLANNED_TOLL = buildExpense({
  tripId: TRIP.id,
  date: TRIP.date,
  category: 'toll',
  amount: new Big(3),
  source: 'plan',
});

async function startExpense(category, amount, data = {}) {
  const app = await renderScreen('/expenses', data);
  await pressButton('Add expense');
  await chooseOption(category);
  await fillField('Amount', amount);
  return app;
}

async function chooseVehicle(nickname) {
  await pressButton(/^Vehicle,/);
  await chooseOption(nickname);
}

const listExpenses = ({ services }) => services.expenses.listExpenses(null);

test('lists a typed expense', async () => {
  await startExpense('Parking', '4,50');
  await chooseOption('Business');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Parking, 18 Mar, €4.50, Business' })).toBeOnTheScreen();
});

test('has one heading for each month', async () => {
  const expenses = ['2026-03-17', '2026-03-01', '2026-02-28'].map((date) => buildExpense({ date }));

  await renderScreen('/expenses', { expenses });

  const headings = await screen.findAllByRole('heading', { name: /2026/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['March 2026', 'February 2026']);
});

test('a new expense takes the default purpose of the chosen vehicle', async () => {
  await renderScreen('/expense/new', { vehicles: [buildVehicle(), BUSINESS_VAN] });

  await chooseVehicle('Van');

  expect(screen.getByRole('radio', { name: 'Business' })).toBeChecked();
});

test('a saved expense keeps its purpose when its vehicle changes', async () => {
  await renderScreen('/expense/saved', {
    vehicles: [buildVehicle(), BUSINESS_VAN],
    expenses: [buildExpense({ id: 'saved' })],
  });

  await chooseVehicle('Van');

  expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();
});

test('clears the volume error when a vehicle with a larger tank is chosen', async () => {
  await startExpense('Fuel', '120', { vehicles: [buildVehicle(), BUSINESS_VAN] });
  await fillField('Volume', '70');
  await pressButton('Save');
  await screen.findByRole('alert');

  await chooseVehicle('Van');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('checks the volume against the tank of the chosen vehicle', async () => {
  const scooter = buildVehicle({ id: 'scooter', nickname: 'Scooter', tankL: new Big(10) });
  await startExpense('Fuel', '30', { vehicles: [buildVehicle(), scooter] });
  await fillField('Volume', '20');
  await chooseVehicle('Scooter');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This vehicle’s tank takes at most 11 L');
});

test('saves the odometer reading and the flags of a fill-up', async () => {
  const app = await startExpense('Fuel', '30');
  await pressButton('More details');
  await fillField('Odometer', '54 837');
  await toggleSwitch('Full tank');
  await toggleSwitch('Missed a fill');

  await pressButton('Save');

  expect(await listExpenses(app)).toMatchObject([
    { odometerKm: new Big(54_837), isFullTank: false, hasMissedFill: true },
  ]);
});

test('saves a receipt from abroad in its own currency', async () => {
  await startExpense('Other', '12');
  await pressButton('More details');
  await pressButton(/^Currency,/);
  await fillField('Search', 'GBP');
  await chooseOption(/^GBP/);

  await pressButton('Save');

  expect(await screen.findByText('£12.00')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Save anyway', 2],
])('after %s on a duplicate, holds %d expenses', async (buttonLabel, expectedCount) => {
  const app = await startExpense('Fuel', '60', { expenses: [buildExpense({ date: '2026-03-18' })] });
  await pressButton('Save');

  await pressButton(buttonLabel);

  expect(await listExpenses(app)).toHaveLength(expectedCount);
});

test('links parking to a trip', async () => {
  const app = await startExpense('Parking', '5', { trips: [TRIP] });
  await pressButton('Trip, No trip');
  await chooseOption(/Home → Airport/);

  await pressButton('Save');

  expect(await listExpenses(app)).toMatchObject([{ tripId: TRIP.id, purpose: 'business' }]);
});

test('says that a linked expense takes the purpose of its trip', async () => {
  await renderScreen('/expense/new?tripId=trip-1&category=parking', { trips: [TRIP] });

  expect(await screen.findByText('Counts as business, like the trip.')).toBeOnTheScreen();
});

test('opens with the trip, its date and the category from the URL', async () => {
  const app = await renderScreen('/expenses', { trips: [buildTrip({ id: 'trip-2', date: '2026-02-01' })] });
  act(() => router.push('/expense/new?tripId=trip-2&category=toll'));
  await fillField('Amount', '3');

  await pressButton('Save');

  expect(await listExpenses(app)).toMatchObject([{ tripId: 'trip-2', category: 'toll', date: '2026-02-01' }]);
});

test.each([
  ['Replace it', [{ source: 'manual', tripId: TRIP.id }]],
  ['Keep both', [{ source: 'manual', tripId: null }, { source: 'plan' }]],
])('applies %s to an unlinked toll on the date of a planned toll', async (buttonLabel, expectedExpenses) => {
  const app = await startExpense('Toll', '3.20', { trips: [TRIP], expenses: [PLANNED_TOLL] });
  await pressButton('Save');

  await pressButton(buttonLabel);

  expect(await listExpenses(app)).toMatchObject(expectedExpenses);
});

test('changes only the edited field of an expense that is shown in other units', async () => {
  const expense = buildFillUp('2026-03-10', 54_837, 36.13, { pricePerLitre: new Big('1.5') });
  const app = await renderScreen('/expenses', { region: US_REGION, expenses: [expense] });
  await pressButton(/^Fuel,/);
  await fillField('Station', 'Shell');

  await pressButton('Save');

  expect(await listExpenses(app)).toEqual([{ ...expense, station: 'Shell' }]);
});

test('gives a fill-up the grade of the vehicle that it is moved to', async () => {
  const vehicles = [buildVehicle(), BUSINESS_VAN];
  const app = await renderScreen('/expenses', { vehicles, expenses: [buildFillUp('2026-03-10', null, 40)] });
  await pressButton(/^Fuel,/);
  await chooseVehicle('Van');

  await pressButton('Save');

  expect(await listExpenses(app)).toMatchObject([{ vehicleId: 'van', grade: 'diesel' }]);
});

test('deletes an expense after confirmation', async () => {
  await renderScreen('/expenses', { expenses: [buildExpense()] });
  await pressButton(/^Fuel,/);

  await pressButton('Delete expense');
  await pressButton('Delete');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test.each(['/expense/new', '/receipt-scan'])('asks for a vehicle first at %s', async (url) => {
  await renderScreen(url, { vehicles: [] });

  expect(await screen.findByRole('button', { name: 'Add vehicle' })).toBeOnTheScreen();
});
