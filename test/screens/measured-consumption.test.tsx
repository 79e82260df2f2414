import { screen } from '@testing-library/react-native';
import Big from 'big.js';
import { buildTrip } from '../support/builders';
import { buildFillUp } from '../support/expenses';
import { renderScreen } from '../support/render-app';
import { pressButton } from '../support/user-actions';

/** The vehicle is rated 8 L/100 km, which is 40 L for this interval. */
async function renderInterval(volumeL, trips = []) {
  const expenses = [buildFillUp('2026-03-10', 1000, 30), buildFillUp('2026-03-17', 1500, volumeL)];
  const { services } = await renderScreen('/vehicle-overview', { expenses, trips });
  return services.vehicles;
}

test('opens the expense form while there is no measurement', async () => {
  const { getPathname } = await renderScreen('/vehicle-overview');

  await pressButton(/^Add a fill-up/);

  expect(getPathname()).toBe('/expense/new');
});

test('takes the measured figure as the rating with one tap', async () => {
  const { listVehicles } = await renderInterval(47);

  await pressButton('Use 9.4 L/100 km as rating');

  expect(await listVehicles()).toMatchObject([
    { ratedLPer100: new Big('9.4'), fuelCorrectionFactor: new Big(1) },
  ]);
});

test('restores the rating on Undo', async () => {
  const { listVehicles } = await renderInterval(47);
  await pressButton(/as rating$/);

  await pressButton('Undo');

  expect(await listVehicles()).toMatchObject([{ ratedLPer100: new Big(8) }]);
});

test('offers nothing when the rating equals the measured figure', async () => {
  await renderInterval(40);

  expect(await screen.findByText('1 tank · 500.0 km')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /as rating$|^Calibrate/ })).toBeNull();
});

test('calibrates the airflow factor when trips cover the interval', async () => {
  const fuelL = new Big(50);
  const trip = buildTrip({
    distanceKm: new Big(500),
    fuelL,
    airflowFuelL: fuelL,
    uncorrectedAirflowFuelL: fuelL,
  });
  const { listVehicles } = await renderInterval(40, [trip]);

  await pressButton('Calibrate adapter');

  expect(await listVehicles()).toMatchObject([{ fuelCorrectionFactor: new Big('0.8') }]);
});
