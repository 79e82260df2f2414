import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderApp } from '../support/render-app';
import { createEmptyApp } from '../support/test-app';
import { fillField, openTab, pressButton } from '../support/user-actions';
import { pickOptions } from '../support/vehicle-form';

test('after first run, Vehicles holds only the added vehicle and Trips and Expenses are empty', async () => {
  const { getPathname } = await renderApp(createEmptyApp());

  await pressButton('Continue');
  await pickOptions({ Year: '2014', Make: 'Ford', Model: 'Fiesta', Trim: '1.25 Duratec 82PS' });
  await fillField('Tank size', '42');
  await pressButton('Save');

  expect(getPathname()).toBe('/vehicles');
  expect(screen.getByRole('button', { name: /L\/100 km/ })).toHaveAccessibleName(
    'Ford Fiesta, 2014 · Petrol · 5.2 L/100 km, Active',
  );

  act(() => router.back());
  await openTab('Trips');
  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  await openTab('Expenses');
  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});
