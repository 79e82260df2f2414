import { screen } from '@testing-library/react-native';
import Big from 'big.js';
import { renderApp } from '../support/render-app';
import {
  buildBusinessExpense,
  buildBusinessTrip,
  buildRate,
  createReportApp,
  parseCsv,
  sumColumn,
} from '../support/reports';
import { chooseOption, pressButton } from '../support/user-actions';

test('a March CSV with the business filter has 3 rows whose totals match the preview', async () => {
  const app = await createReportApp({
    prices: { regular: '1.50' },
    rates: [buildRate({ amountPerUnit: new Big('0.415') })],
    trips: [
      buildBusinessTrip({ date: '2026-03-01', distanceKm: new Big('12.34'), id: 'toll-trip' }),
      buildBusinessTrip({ date: '2026-03-15', distanceKm: new Big('56.74') }),
      buildBusinessTrip({ date: '2026-03-31', distanceKm: new Big('100.14') }),
      buildBusinessTrip({ date: '2026-03-20', purpose: 'personal' }),
    ],
    expenses: [
      buildBusinessExpense({
        date: '2026-03-01',
        category: 'toll',
        amount: new Big('4.50'),
        tripId: 'toll-trip',
      }),
    ],
  });
  app.ports.clock.setTime('2026-04-02T12:00:00Z');
  await renderApp(app, '/reports');

  await pressButton(/^Period/);
  await chooseOption('Last month, 1 Mar – 31 Mar 2026');
  await pressButton(/^Purpose/);
  await chooseOption('Business');
  await pressButton('Export CSV');
  await pressButton('Trips, 3 rows');

  const rows = parseCsv(app.ports.sharing.sharedFiles[0].bytes);
  const totals = ['Distance', 'Mileage amount', 'Fuel cost', 'Tolls', 'CO2 (kg)'].map((heading) =>
    sumColumn(rows, heading).toString(),
  );
  expect(rows).toHaveLength(3);
  expect(totals).toEqual(['169.1', '70.18', '20.31', '4.5', '31.28']);
  expect(screen.getByLabelText('Business distance, 3 trips, 169.1 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Mileage deduction: €70.18/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fuel used on trips, .* €20.31$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tolls, €4.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('CO₂ from trips, Scope 1, 31.28 kg')).toBeOnTheScreen();
});
