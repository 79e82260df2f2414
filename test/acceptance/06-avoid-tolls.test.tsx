import { screen } from '@testing-library/react-native';
import { renderScreen } from '../support/render-app';
import { chooseDestination } from '../support/route-planner';
import { toggleSwitch } from '../support/user-actions';

test('with Avoid tolls on, no listed route shows a toll cost', async () => {
  await renderScreen('/route-planner', { prices: { regular: '1.50' } });
  await chooseDestination();
  expect(await screen.findByText('Toll €4.50')).toBeOnTheScreen();

  await toggleSwitch('Avoid tolls');

  expect(await screen.findAllByText('No tolls')).toHaveLength(2);
  expect(screen.queryByText(/^Toll/)).toBeNull();
});
