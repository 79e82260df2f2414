import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { createEmptyApp } from '../support/test-app';
import { createTestPorts } from '../support/test-ports';
import { chooseOption, fillField, pressButton } from '../support/user-actions';

function renderFirstRun(country) {
  const app = createEmptyApp();
  app.ports.device.locale.country = country;
  return renderApp(app);
}

test.each([
  ['US', { units: 'us', currency: 'USD' }],
  ['GB', { units: 'uk', currency: 'GBP' }],
  ['FR', { units: 'metric', currency: 'EUR' }],
])('takes its defaults from the device region %s', async (country, expectedSettings) => {
  const { services } = await renderFirstRun(country);

  await pressButton('Continue');

  expect(await services.settings.getSettings()).toMatchObject({ country, ...expectedSettings });
});

test('follows a chosen country with its currency', async () => {
  await renderFirstRun('US');

  await pressButton(/^Home country/);
  await fillField('Search', 'CANAD');
  await chooseOption('Canada');

  expect(screen.getByRole('button', { name: 'Currency, CAD' })).toBeOnTheScreen();
});

test('says that nothing was lost when the database cannot be opened, and offers a retry', async () => {
  const ports = createTestPorts();
  const openSqlite = jest.fn().mockRejectedValue(new Error('database or disk is full'));
  await renderApp(createEmptyApp({ ...ports, openSqlite }));
  expect(screen.getByText(/^Nothing was changed or lost. Your phone’s storage is full/)).toBeOnTheScreen();

  openSqlite.mockImplementation(ports.openSqlite);
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
