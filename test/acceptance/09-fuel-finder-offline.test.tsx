import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildTrip } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { openTab, pressButton } from '../support/user-actions';

test('in airplane mode, Fuel Finder shows the offline message and Trips still opens', async () => {
  const { ports } = await renderScreen('/', { trips: [buildTrip()] });
  await act(async () => ports.connectivity.setOnline(false));

  await pressButton('Find fuel');
  expect(await screen.findByText('Fuel search needs a connection')).toBeOnTheScreen();

  await act(async () => router.back());
  await openTab('Trips');
  expect(await screen.findByText(/100\.0 km/)).toBeOnTheScreen();
});
