import { screen } from '@testing-library/react-native';
import { renderScreen } from '../support/render-app';
import { fillField, pressButton } from '../support/user-actions';

test('feedback that is sent offline shows as queued, and as sent after reconnecting', async () => {
  const { ports } = await renderScreen('/settings');
  ports.connectivity.setOnline(false);
  await pressButton('Send feedback');
  await fillField('Your idea or problem', 'Add a widget');
  await pressButton('Send');
  expect(await screen.findByText('Queued')).toBeOnTheScreen();

  ports.connectivity.setOnline(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});
