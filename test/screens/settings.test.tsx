import { screen } from '@testing-library/react-native';
import { buildTrip } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { chooseOption, fillField, openTab, pressButton, toggleSwitch } from '../support/user-actions';

const PRICED_TRIP = { prices: { regular: '1.5' }, trips: [buildTrip()] };

test('changing units changes only the display', async () => {
  await renderScreen('/settings', PRICED_TRIP);

  await pressButton(/^Units/);
  await chooseOption(/^Miles, litres/);
  await openTab('Trips');

  expect(await screen.findByRole('button', { name: /62\.1 mi/ })).toHaveTextContent(/€12\.00/);
});

test('changing currency does not relabel old amounts', async () => {
  await renderScreen('/settings', PRICED_TRIP);

  await pressButton(/^Currency/);
  await fillField('Search', 'gbp');
  await chooseOption(/^GBP/);
  await openTab('Trips');

  expect(await screen.findByRole('button', { name: /100\.0 km/ })).toHaveTextContent(/€12\.00/);
});

test('switches crash reports off', async () => {
  const { ports } = await renderScreen('/settings');
  expect(ports.crashReporter.isEnabled).toBe(true);

  await toggleSwitch('Send crash reports');

  expect(ports.crashReporter.isEnabled).toBe(false);
});

test('shares the store text and link', async () => {
  const { ports } = await renderScreen('/settings');
  ports.device.storeUrl = 'https://store.example/app';

  await pressButton('Share app');

  expect(ports.sharing.sharedTexts).toEqual([
    expect.stringMatching(/^Fuel Route Planner .* https:\/\/store\.example\/app$/),
  ]);
});

test('the privacy statement names the device backup on iOS', async () => {
  await renderScreen('/settings');

  await pressButton('Privacy');

  expect(screen.getByText('Your iPhone backup')).toBeOnTheScreen();
});

test.each([/Natural Resources Canada/, /OpenStreetMap contributors/])(
  'the data credits name %s',
  async (expectedCredit) => {
    await renderScreen('/settings');

    await pressButton('Data credits');

    expect(screen.getByText(expectedCredit)).toBeOnTheScreen();
  },
);
