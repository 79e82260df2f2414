import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildTrip, buildVehicle, US_REGION } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { chooseOption, fillField, pressButton } from '../support/user-actions';

const PERSONAL_CAR_AND_BUSINESS_VAN = [
  buildVehicle(),
  buildVehicle({ id: 'van', nickname: 'Van', defaultPurpose: 'business' }),
];

test('takes odometer readings in miles', async () => {
  await renderScreen('/trips', { region: US_REGION });

  await pressButton('Add manual trip');
  await fillField('Start odometer', '45,200');
  await fillField('End odometer', '45,242');
  await pressButton('Save');

  expect(await screen.findByText('42.0 mi')).toBeOnTheScreen();
});

test('clears the distance error once both odometer readings are typed', async () => {
  await renderScreen('/trip/new');
  await pressButton('Save');
  await screen.findByText('Enter the distance, or both odometer readings');

  await fillField('Start odometer', '100');
  await fillField('End odometer', '142');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('takes the default purpose of the chosen vehicle', async () => {
  await renderScreen('/trip/new', { vehicles: PERSONAL_CAR_AND_BUSINESS_VAN });

  await pressButton(/^Vehicle,/);
  await chooseOption('Van');

  expect(screen.getByRole('radio', { name: 'Business' })).toBeChecked();
});

test('keeps a chosen purpose when the vehicle changes', async () => {
  await renderScreen('/trip/new', { vehicles: PERSONAL_CAR_AND_BUSINESS_VAN });
  await chooseOption('Personal');

  await pressButton(/^Vehicle,/);
  await chooseOption('Van');

  expect(screen.getByRole('radio', { name: 'Personal' })).toBeChecked();
});

test('closes without a confirmation while nothing is typed', async () => {
  const { getPathname } = await renderScreen('/trips');
  await pressButton('Add manual trip');

  act(() => router.back());

  expect(getPathname()).toBe('/trips');
});

test.each([
  ['Don’t add', 1],
  ['Add anyway', 2],
])('asks before it repeats a recorded trip, and "%s" leaves %d', async (buttonLabel, expectedTripCount) => {
  const { services } = await renderScreen('/trip/new', { trips: [buildTrip({ date: '2026-03-18' })] });
  await fillField('Distance', '98');
  await pressButton('Save');

  await pressButton(buttonLabel);

  expect(await services.trips.listTrips({ kind: 'all' }, null)).toHaveLength(expectedTripCount);
});
