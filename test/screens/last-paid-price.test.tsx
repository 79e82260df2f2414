import { screen } from '@testing-library/react-native';
import { DEFAULT_POSITION } from '../../dev/fakes/locations';
import { buildFillUp } from '../support/expenses';
import { renderApp } from '../support/render-app';
import { createTestApp } from '../support/test-app';
import { advanceUiTime } from '../support/user-actions';

async function renderStationWithPrices(prices) {
  const app = await createTestApp({ expenses: [buildFillUp('2026-03-10', null, 40, { station: 'Shell' })] });
  const station = { id: 'station-1', name: 'Corner Garage', brand: null, location: DEFAULT_POSITION, prices };
  app.ports.backend.endpoints['/stations'] = () => ({
    stations: [station],
    hasCoverage: true,
    attribution: '',
  });
  await renderApp(app, '/fuel-finder');
  await screen.findByRole('radio', { name: /Corner Garage/ });
  await advanceUiTime();
}

test('shows the last paid price where no station has a price', async () => {
  await renderStationWithPrices([]);

  expect(screen.getByText('You last paid €1.500/L at Shell on 10 Mar 2026')).toBeOnTheScreen();
});

test('omits the last paid price where a station has a price', async () => {
  await renderStationWithPrices([
    { grade: 'regular', price: '1.6', currency: 'EUR', updatedAt: '2026-03-18T09:00:00Z' },
  ]);

  expect(screen.queryByText(/You last paid/)).toBeNull();
});
