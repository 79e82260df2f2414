import { screen } from '@testing-library/react-native';
import { UK_REGION, US_REGION } from '../support/builders';
import { renderScreen } from '../support/render-app';
import { fillField, pressButton } from '../support/user-actions';

async function addPrice(text: string) {
  await pressButton('Add today’s price');
  await fillField(/^Price per/, text);
  await pressButton('Save');
}

test.each(['1,509', '1.509', ' 1,509 € '])('saves %j with three decimals', async (text) => {
  await renderScreen('/fuel-prices');

  await addPrice(text);

  expect(await screen.findByText('€1.509/L')).toBeOnTheScreen();
});

test('stores a price per gallon as a price per litre', async () => {
  const { services } = await renderScreen('/fuel-prices', { region: US_REGION });

  await addPrice('3.459');

  expect((await services.fuelPrices.getCurrentPrice('regular')).pricePerLitre.toString()).toBe('0.913771');
});

test('says gas and gallon to a US driver', async () => {
  await renderScreen('/fuel-prices', { region: US_REGION });

  await pressButton('Add today’s price');

  expect(screen.getByRole('heading', { name: 'Regular gas price' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per gallon')).toBeOnTheScreen();
});

test('refuses a price typed in pence and gives it in pounds', async () => {
  await renderScreen('/fuel-prices', { region: UK_REGION });

  await addPrice('145.9');

  expect(await screen.findByText('That looks like pence. Enter it as 1.459')).toBeOnTheScreen();
});

test('corrects a mistyped price', async () => {
  await renderScreen('/fuel-prices', { prices: { regular: '15' } });

  await pressButton(/€15.000/);
  await fillField('Price per litre', '1.5');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: '1 Jan 2026, Entered by you, €1.500/L, In use' }),
  ).toBeOnTheScreen();
});

test('keeps the exact price per litre when a price per gallon is saved unchanged', async () => {
  const { services } = await renderScreen('/fuel-prices', { region: US_REGION, prices: { regular: '0.92' } });

  await pressButton(/\$3.483/);
  await pressButton('Save');

  expect((await services.fuelPrices.getCurrentPrice('regular')).pricePerLitre.toString()).toBe('0.92');
});

test('marks only the latest price as in use', async () => {
  await renderScreen('/fuel-prices', { prices: { regular: '1.5' } });

  await addPrice('1.6');

  expect(await screen.findByRole('button', { name: /In use/ })).toHaveTextContent(/€1\.600/);
});

test('deletes a price after confirmation', async () => {
  await renderScreen('/fuel-prices', { prices: { regular: '1.5' } });

  await pressButton(/€1.500/);
  await pressButton('Delete price');
  await pressButton('Delete');

  expect(await screen.findByText('No price yet')).toBeOnTheScreen();
});

test('keeps the typed price and says why when the disk is full', async () => {
  const { ports } = await renderScreen('/fuel-prices');
  const connection = await ports.openSqlite();
  await connection.execute(
    "CREATE TRIGGER full_disk BEFORE INSERT ON fuel_prices BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END",
  );

  await addPrice('1.5');

  expect(await screen.findByText(/storage is full, so nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price per litre')).toHaveDisplayValue('1.5');
});
