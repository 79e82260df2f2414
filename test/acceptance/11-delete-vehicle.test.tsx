import { act, screen } from '@testing-library/react-native';
import Big from 'big.js';
import { router } from 'expo-router';
import { renderScreen } from '../support/render-app';
import { buildBusinessExpense, buildBusinessTrip, CAR_AND_VAN, VAN_ID } from '../support/reports';
import { openTab, pressButton } from '../support/user-actions';

test('deleting a vehicle removes its trips and expenses from the lists and from reports', async () => {
  await renderScreen('/trips', {
    vehicles: CAR_AND_VAN,
    trips: [
      buildBusinessTrip({ endLabel: 'Acme Ltd' }),
      buildBusinessTrip({ endLabel: 'Depot', vehicleId: VAN_ID, distanceKm: new Big(30) }),
    ],
    expenses: [
      buildBusinessExpense({ station: 'Main St Fuel' }),
      buildBusinessExpense({ station: 'Truck Stop', vehicleId: VAN_ID, amount: new Big(25) }),
    ],
  });
  expect(await screen.findByText(/Depot/)).toBeOnTheScreen();
  await openTab('Expenses');
  expect(await screen.findByText(/Truck Stop/)).toBeOnTheScreen();
  await openTab('Reports');
  expect(await screen.findByLabelText('Business distance, 2 trips, 130.0 km')).toBeOnTheScreen();

  await openTab('Settings');
  await pressButton(/^Vehicles/);
  await pressButton(/^Van/);
  await pressButton('Delete vehicle');
  await pressButton('Delete');
  act(() => router.back());

  await openTab('Trips');
  expect(await screen.findByText(/Acme Ltd/)).toBeOnTheScreen();
  expect(screen.queryByText(/Depot/)).toBeNull();
  await openTab('Expenses');
  expect(await screen.findByText(/Main St Fuel/)).toBeOnTheScreen();
  expect(screen.queryByText(/Truck Stop/)).toBeNull();
  await openTab('Reports');
  expect(await screen.findByLabelText('Business distance, 1 trip, 100.0 km')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Fuel bought, .* €60.00$/)).toBeOnTheScreen();
});
