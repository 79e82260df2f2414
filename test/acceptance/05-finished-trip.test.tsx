import { act, screen } from '@testing-library/react-native';
import { createDriver, PAIRED_VEHICLE } from '../support/recording-app';
import { renderScreen } from '../support/render-app';
import { openTab } from '../support/user-actions';

test('5 minutes at 0 rpm finish the trip, which appears in Trips with its savings', async () => {
  const { ports } = await renderScreen('/', { vehicles: [PAIRED_VEHICLE], prices: { regular: '2.00' } });
  const { driveCar } = createDriver(ports);
  await act(() => driveCar(200));

  await act(() => driveCar(302, { rpm: 0, speedKmh: 0 }));

  expect(screen.queryByRole('button', { name: 'Stop trip' })).not.toBeOnTheScreen();
  await openTab('Trips');
  // 5 km at 5 L/100 km, against a rating of 8.
  expect(await screen.findByRole('button', { name: /5\.0 km/ })).toHaveTextContent(/€0\.30/);
});
