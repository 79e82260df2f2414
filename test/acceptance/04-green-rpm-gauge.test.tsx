import { act, screen } from '@testing-library/react-native';
import { LIGHT_THEME } from '../../src/components/theme';
import { PAIRED_VEHICLE } from '../support/recording-app';
import { renderScreen } from '../support/render-app';

test('the reply 41 0C 1A F8 shows 1,726 rpm in green', async () => {
  const { ports } = await renderScreen('/', { vehicles: [PAIRED_VEHICLE] });
  ports.bluetooth.adapter.configure({
    multiPid: 'rejected',
    overrideReply: (command) => (command === '010C' ? '41 0C 1A F8\r\r>' : undefined),
  });

  ports.bluetooth.adapter.setIgnition(true);
  await act(() => ports.clock.advanceTime(3000));

  expect(await screen.findByLabelText('1,726 rpm, Efficient')).toBeOnTheScreen();
  expect(screen.getByText('1,726 rpm')).toHaveStyle({ color: LIGHT_THEME.colors.primary });
});
