import { screen } from '@testing-library/react-native';
import { renderScreen } from '../support/render-app';
import { pressButton } from '../support/user-actions';

const ROW_NAME = 'Diagnostics — coming soon';

test('the Diagnostics row reads "coming soon" and does nothing when tapped', async () => {
  const { getPathname } = await renderScreen('/adapter-settings');

  await pressButton(ROW_NAME);

  expect(screen.getByRole('button', { name: ROW_NAME })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
  expect(getPathname()).toBe('/adapter-settings');
});
