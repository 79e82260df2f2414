import { screen } from '@testing-library/react-native';
import { renderScreen } from '../support/render-app';
import { pickOptions } from '../support/vehicle-form';

test('picking year 2005 says where the data starts and offers a custom vehicle', async () => {
  await renderScreen('/vehicles/new');

  await pickOptions({ Year: '2005' });

  expect(screen.getByText('Vehicle data starts at model year 2009')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enter a custom vehicle' })).toBeOnTheScreen();
});
