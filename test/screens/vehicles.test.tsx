import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  buildExpense,
  buildFleet,
  buildTrip,
  buildVehicle,
  US_REGION,
  VEHICLE_ID,
} from '../support/builders';
import { renderScreen } from '../support/render-app';
import { chooseOption, fillField, pressButton } from '../support/user-actions';
import { pickOptions } from '../support/vehicle-form';

const EDIT_URL = `/vehicles/${VEHICLE_ID}`;
const LIMIT_MESSAGE = 'You can have up to 20 vehicles. Archive or delete one first.';

describe('Add vehicle', () => {
  test('saves a US car in miles per gallon', async () => {
    await renderScreen('/vehicles', { region: US_REGION, vehicles: [] });

    await pressButton('Add vehicle');
    await pickOptions({ Year: '2018', Make: 'Toyota', Model: 'Camry', Trim: 'LE/SE' });
    await fillField('Tank size', '16');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Toyota Camry, 2018 · Gas · 32.0 mpg, Active' }),
    ).toBeOnTheScreen();
  });

  test('saves an older car as a custom vehicle', async () => {
    await renderScreen('/vehicles/new');

    await pickOptions({ Year: '2008' });
    await pressButton('Enter a custom vehicle');
    await fillField('Make', 'Peugeot');
    await fillField('Model', 'Partner');
    await pressButton(/^Fuel/);
    await chooseOption('Diesel');
    await fillField('Rated consumption', '6,4');
    await fillField('Tank size', '55');
    await fillField('Nickname (optional)', 'Old van');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Old van, 2008 Peugeot Partner Diesel · 6.4 L/100 km' }),
    ).toBeOnTheScreen();
  });

  test('leads on to the Map after the first vehicle', async () => {
    const { getPathname } = await renderScreen('/vehicles/new', { region: US_REGION, vehicles: [] });
    await pickOptions({ Year: '2010', Make: 'Toyota', Model: 'Prius' });
    await fillField('Tank size', '11.9');
    await pressButton('Save');

    await pressButton('Go to map');

    expect(getPathname()).toBe('/');
  });

  test('copies a vehicle under a numbered nickname', async () => {
    await renderScreen(EDIT_URL, {
      vehicles: [buildVehicle({ nickname: 'Ford Transit', make: 'Ford', model: 'Transit' })],
    });

    await pressButton('Add another like this');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Ford Transit 2,.*8\.0 L\/100 km/ })).toBeOnTheScreen();
  });

  test('offers next year first', async () => {
    await renderScreen('/vehicles/new');

    await pressButton('Year');

    expect(screen.getAllByRole('radio', { name: /^\d{4}$/ })[0]).toHaveAccessibleName('2027');
  });

  test('switches to the list of another country', async () => {
    await renderScreen('/vehicles/new');

    await chooseOption('US');
    await pickOptions({ Year: '2010', Make: 'Toyota', Model: 'Prius' });

    expect(screen.getByLabelText('Rated consumption')).toHaveDisplayValue('4.7');
  });

  test('names the edition that substitutes for a missing one', async () => {
    await renderScreen('/vehicles/new');

    await pickOptions({ Year: '2021', Make: 'Volkswagen', Model: 'Polo' });

    expect(
      screen.getByText('There are no 2021 figures for this model. Its trims are from the 2019 list.'),
    ).toBeOnTheScreen();
  });

  test('asks only for the next missing choice on Save', async () => {
    await renderScreen('/vehicles/new');

    await pickOptions({ Year: '2009' });
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a make');
  });

  test('asks before it discards a choice', async () => {
    await renderScreen('/vehicles/new');

    await pickOptions({ Year: '2020' });
    act(() => router.back());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('refuses a 21st vehicle before anything is entered', async () => {
    await renderScreen('/vehicles', { vehicles: buildFleet(20) });

    await pressButton('Add vehicle');

    expect(screen.getByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});

describe('Edit vehicle', () => {
  test('shows an edited rating in the list', async () => {
    await renderScreen('/vehicles');

    await pressButton(/^Test car/);
    await fillField('Rated consumption', '9,5');
    await pressButton('Save');

    expect(await screen.findByText(/9\.5 L\/100 km/)).toBeOnTheScreen();
  });

  test('says how many trips and expenses a delete removes', async () => {
    await renderScreen(EDIT_URL, { trips: [buildTrip(), buildTrip()], expenses: [buildExpense()] });

    await pressButton('Delete vehicle');

    expect(await screen.findByText(/^This also deletes its 2 trips and 1 expense,/)).toBeOnTheScreen();
  });

  test('leaves the list empty after deleting the only vehicle', async () => {
    await renderScreen(EDIT_URL);

    await pressButton('Delete vehicle');
    await pressButton('Delete');

    expect(await screen.findByText('Add your vehicle')).toBeOnTheScreen();
    expect(screen.queryByText('Test car')).not.toBeOnTheScreen();
  });

  test('archives instead of deleting', async () => {
    await renderScreen(EDIT_URL, { trips: [buildTrip()] });

    await pressButton('Delete vehicle');
    await pressButton('Archive');

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  });

  test('keeps unsaved changes when the vehicle is archived', async () => {
    await renderScreen(EDIT_URL);

    await fillField('Nickname (optional)', 'Sold in March');
    await pressButton(/^Archive vehicle/);

    expect(await screen.findByRole('button', { name: 'Restore vehicle' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Nickname (optional)')).toHaveDisplayValue('Sold in March');
  });

  test('restores an archived vehicle', async () => {
    await renderScreen(EDIT_URL, { vehicles: [buildVehicle({ isArchived: true })] });

    await pressButton('Restore vehicle');

    expect(await screen.findByRole('button', { name: /^Test car/ })).toBeOnTheScreen();
    expect(screen.queryByText('Archived')).not.toBeOnTheScreen();
  });

  test('refuses to restore a 21st vehicle', async () => {
    await renderScreen('/vehicles/sold', {
      vehicles: [...buildFleet(20), buildVehicle({ id: 'sold', isArchived: true })],
    });

    await pressButton('Restore vehicle');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('says so when a link names a deleted vehicle', async () => {
    await renderScreen('/vehicles/missing');

    expect(screen.getByText('This vehicle was deleted')).toBeOnTheScreen();
  });
});
