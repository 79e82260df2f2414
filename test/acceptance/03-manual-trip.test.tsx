import { screen } from '@testing-library/react-native';
import { renderScreen } from '../support/render-app';
import { fillField, pressButton } from '../support/user-actions';

test('a manual 100 km trip at 8 L/100 km and 1.50 a litre costs 12.00, saves 0.00 and emits 18.48 kg', async () => {
  await renderScreen('/trips', { prices: { regular: '1.50' } });

  await pressButton('Add manual trip');
  await fillField('Distance', '100');
  await pressButton('Save');
  await pressButton(/100\.0 km/);

  expect(await screen.findByLabelText('Fuel cost: €12.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Savings: €0.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('CO₂: 18.48 kg')).toBeOnTheScreen();
});
