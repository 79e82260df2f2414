import { act, fireEvent, screen } from '@testing-library/react-native';
import Big from 'big.js';
import { UK_REGION } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildRate,
  CAR_AND_VAN,
  createReportApp,
  VAN_ID,
} from '../support/reports';
import { chooseDate, chooseOption, pressButton } from '../support/user-actions';

const TWO_VEHICLE_DATA = {
  vehicles: CAR_AND_VAN,
  trips: [buildBusinessTrip(), buildBusinessTrip({ vehicleId: VAN_ID, distanceKm: new Big(30) })],
};

async function renderReports(data) {
  return renderApp(await createReportApp(data), '/reports');
}

async function selectVehicle(name) {
  await pressButton(/^Vehicles,/);
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Done');
}

test('an empty report says what to do', async () => {
  await renderReports({});

  expect(await screen.findByText(/Add a trip, or change the filters/)).toBeOnTheScreen();
});

test('an empty report offers no export', async () => {
  await renderReports({});
  await screen.findByText('Nothing to report');

  expect(screen.queryByRole('button', { name: /^Export/ })).toBeNull();
});

test('an empty business report switches to all trips with one tap', async () => {
  await renderReports({ trips: [buildBusinessTrip({ purpose: 'personal' })] });

  await pressButton('Show all trips');

  expect(await screen.findByLabelText(/^Personal distance: 100.0 km/)).toBeOnTheScreen();
});

test('shows the distance and the rate behind the deduction', async () => {
  await renderReports({
    trips: [buildBusinessTrip()],
    rates: [buildRate({ amountPerUnit: new Big('0.725'), unit: 'mi' })],
  });

  expect(await screen.findByText('62.1 mi × €0.725/mi')).toBeOnTheScreen();
});

test('shows the business distance in place of a deduction while there is no rate', async () => {
  await renderReports({ trips: [buildBusinessTrip()] });

  expect(await screen.findByLabelText(/^Business distance: 100.0 km/)).toBeOnTheScreen();
});

test('says which distance a deduction omits because no rate covers it', async () => {
  await renderReports({
    trips: [buildBusinessTrip(), buildBusinessTrip({ date: '2026-03-02', distanceKm: new Big(30) })],
    rates: [buildRate({ startDate: '2026-03-10' })],
  });

  expect(await screen.findByText(/^Not included: 30.0 km with no mileage rate, 2 Mar/)).toBeOnTheScreen();
});

test('shows a dash for a fuel cost with no price', async () => {
  await renderReports({ trips: [buildBusinessTrip()] });

  expect(
    await screen.findByLabelText('Fuel used on trips, 8.00 L · no price for 1 trip, –'),
  ).toBeOnTheScreen();
});

test('offers the home country’s tax year', async () => {
  await renderReports({ region: UK_REGION });

  await pressButton(/^Period/);

  expect(screen.getByRole('radio', { name: 'This tax year, 6 Apr 2025 – 5 Apr 2026' })).toBeOnTheScreen();
});

test('reports on custom dates', async () => {
  await renderReports({ trips: [buildBusinessTrip({ date: '2026-01-10' }), buildBusinessTrip()] });

  await pressButton(/^Period/);
  await chooseOption('Custom dates');
  await chooseDate('First day', '2026-01-10');
  await pressButton('Show report');

  expect(await screen.findByLabelText('Business distance, 2 trips, 200.0 km')).toBeOnTheScreen();
});

test('reports on the selected vehicles', async () => {
  await renderReports(TWO_VEHICLE_DATA);

  await selectVehicle('Van');

  expect(await screen.findByLabelText('Business distance, 1 trip, 30.0 km')).toBeOnTheScreen();
});

test('returns to all vehicles when the selected one is deleted', async () => {
  const { services } = await renderReports(TWO_VEHICLE_DATA);
  await selectVehicle('Van');

  await act(() => services.vehicles.deleteVehicle(VAN_ID));

  expect(await screen.findByLabelText('Business distance, 1 trip, 100.0 km')).toBeOnTheScreen();
});

test('a personal report shows the distance in place of a deduction', async () => {
  await renderReports({ trips: [buildBusinessTrip({ purpose: 'personal' })] });

  await pressButton(/^Purpose/);
  await chooseOption('Personal');

  expect(await screen.findByLabelText(/^Personal distance: 100.0 km/)).toBeOnTheScreen();
});

test('opens the incomplete trips of the period', async () => {
  await renderReports({
    trips: [
      buildBusinessTrip({ reason: null, endLabel: 'March site' }),
      buildBusinessTrip({ reason: null, endLabel: 'January site', date: '2026-01-10' }),
    ],
  });

  await pressButton('Review');

  expect(await screen.findByText(/March site/)).toBeOnTheScreen();
  expect(screen.queryByText(/January site/)).toBeNull();
});

test('lists emissions from fuel bought with their factor', async () => {
  await renderReports({ expenses: [buildBusinessExpense({ volumeL: new Big(10) })] });

  await pressButton(/^CO₂/);

  expect(screen.getByLabelText('From fuel bought, 10.00 L, 23.10 kg')).toBeOnTheScreen();
  expect(screen.getByText('Petrol: 2.31 kg per litre')).toBeOnTheScreen();
});

test('adds up the emissions of several vehicles', async () => {
  await renderReports(TWO_VEHICLE_DATA);

  await pressButton(/^CO₂/);

  expect(screen.getByLabelText('From fuel used, 10.40 L, 24.02 kg')).toBeOnTheScreen();
});

test.each([
  ['Export CSV', 'business-expenses-2026-03-01-to-2026-03-31.csv'],
  ['Export PDF', 'business-mileage-2026-03-01-to-2026-03-31.pdf'],
])('%s shares at once when there is nothing to choose', async (label, expectedName) => {
  const { ports } = await renderReports({ expenses: [buildBusinessExpense()] });

  await pressButton(label);

  expect(ports.sharing.sharedFiles.map((file) => file.name)).toEqual([expectedName]);
});

test('says what to do when the receipts are too large for one PDF', async () => {
  const { ports } = await renderReports({
    expenses: [buildBusinessExpense({ photoPath: 'photos/receipt.jpg' })],
  });
  jest.spyOn(ports.printer, 'encodePhoto').mockResolvedValue('A'.repeat(15_000_001));

  await pressButton('Export PDF');
  await pressButton('Report with receipts, 1 photo');

  expect(await screen.findByText(/Choose a shorter period/)).toBeOnTheScreen();
});
